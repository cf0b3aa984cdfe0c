import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/useLocale';
import MoreScreen from '../screens/account/MoreScreen';
import ModerationScreen from '../screens/admin/moderation/ModerationScreen';
import AdminOverviewScreen from '../screens/admin/overview/AdminOverviewScreen';
import TicketQueueScreen from '../screens/admin/TicketQueueScreen';
import AnnouncementListScreen from '../screens/announcements/AnnouncementListScreen';
import type { AdminTabParams } from './AppRouteParams';
import AppTabBar from './AppTabBar';
import { getTabOptions } from './getTabOptions';

const Tabs = createBottomTabNavigator<AdminTabParams>();

export default function AdminTabNavigator(): ReactNode {
  const { t } = useLocale();
  return (
    <Tabs.Navigator tabBar={AppTabBar}>
      <Tabs.Screen
        name="Overview"
        component={AdminOverviewScreen}
        options={getTabOptions('overview', t)}
      />
      <Tabs.Screen
        name="Moderation"
        component={ModerationScreen}
        options={getTabOptions('moderation', t)}
      />
      <Tabs.Screen
        name="Tickets"
        component={TicketQueueScreen}
        options={getTabOptions('tickets', t)}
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
