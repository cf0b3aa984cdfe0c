import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/useLocale';
import MoreScreen from '../screens/account/MoreScreen';
import AnnouncementListScreen from '../screens/announcements/AnnouncementListScreen';
import OfficerQueueScreen from '../screens/officer/queue/OfficerQueueScreen';
import OfficerReceptionScreen from '../screens/reception/OfficerReceptionScreen';
import type { OfficerTabParams } from './AppRouteParams';
import AppTabBar, { getTabOptions } from './AppTabBar';

const Tabs = createBottomTabNavigator<OfficerTabParams>();

export default function OfficerTabNavigator(): ReactNode {
  const { t } = useLocale();
  return (
    <Tabs.Navigator tabBar={AppTabBar}>
      <Tabs.Screen
        name="Queue"
        component={OfficerQueueScreen}
        options={getTabOptions(
          t('tabs.complaints'),
          'file-tray-full',
          'file-tray-full-outline',
        )}
      />
      <Tabs.Screen
        name="Day"
        component={OfficerReceptionScreen}
        options={getTabOptions(
          t('tabs.appointments'),
          'calendar',
          'calendar-outline',
        )}
      />
      <Tabs.Screen
        name="Announcements"
        component={AnnouncementListScreen}
        options={getTabOptions(
          t('tabs.announcements'),
          'newspaper',
          'newspaper-outline',
        )}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={getTabOptions(t('tabs.more'), 'grid', 'grid-outline')}
      />
    </Tabs.Navigator>
  );
}
