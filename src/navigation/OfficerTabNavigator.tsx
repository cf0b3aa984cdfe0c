import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/useLocale';
import MoreScreen from '../screens/account/MoreScreen';
import AnnouncementListScreen from '../screens/announcements/AnnouncementListScreen';
import OfficerQueueScreen from '../screens/officer/queue/OfficerQueueScreen';
import OfficerReceptionScreen from '../screens/reception/OfficerReceptionScreen';
import type { OfficerTabParams } from './AppRouteParams';
import AppTabBar from './AppTabBar';
import { getTabOptions } from './getTabOptions';

const Tabs = createBottomTabNavigator<OfficerTabParams>();

export default function OfficerTabNavigator(): ReactNode {
  const { t } = useLocale();
  return (
    <Tabs.Navigator tabBar={AppTabBar}>
      <Tabs.Screen
        name="Queue"
        component={OfficerQueueScreen}
        options={getTabOptions('queue', t)}
      />
      <Tabs.Screen
        name="Day"
        component={OfficerReceptionScreen}
        options={getTabOptions('appointments', t)}
      />
      <Tabs.Screen
        name="Announcements"
        component={AnnouncementListScreen}
        options={getTabOptions('announcements', t)}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={getTabOptions('more', t)}
      />
    </Tabs.Navigator>
  );
}
