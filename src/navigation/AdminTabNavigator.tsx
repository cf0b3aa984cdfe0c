import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/useLocale';
import MoreScreen from '../screens/account/MoreScreen';
import ModerationScreen from '../screens/admin/moderation/ModerationScreen';
import AdminOverviewScreen from '../screens/admin/overview/AdminOverviewScreen';
import TicketQueueScreen from '../screens/admin/TicketQueueScreen';
import AnnouncementListScreen from '../screens/announcements/AnnouncementListScreen';
import type { AdminTabParams } from './AppRouteParams';
import AppTabBar, { getTabOptions } from './AppTabBar';

const Tabs = createBottomTabNavigator<AdminTabParams>();

export default function AdminTabNavigator(): ReactNode {
  const { t } = useLocale();
  return (
    <Tabs.Navigator tabBar={AppTabBar}>
      <Tabs.Screen
        name="Overview"
        component={AdminOverviewScreen}
        options={getTabOptions(
          t('tabs.overview'),
          'speedometer',
          'speedometer-outline',
        )}
      />
      <Tabs.Screen
        name="Moderation"
        component={ModerationScreen}
        options={getTabOptions(
          t('tabs.moderation'),
          'shield-checkmark',
          'shield-checkmark-outline',
        )}
      />
      <Tabs.Screen
        name="Tickets"
        component={TicketQueueScreen}
        options={getTabOptions(t('tabs.tickets'), 'headset', 'headset-outline')}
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
