import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useHasUnreadThread } from '../hooks/useHasUnreadThread';
import { useLocale } from '../i18n/useLocale';
import MoreScreen from '../screens/account/MoreScreen';
import AppointmentsScreen from '../screens/appointments/AppointmentsScreen';
import ComplaintsScreen from '../screens/complaints/ComplaintsScreen';
import CitizenHomeScreen from '../screens/home/CitizenHomeScreen';
import LostFoundScreen from '../screens/lostFound/LostFoundScreen';
import type { CitizenTabParams } from './AppRouteParams';
import AppTabBar from './AppTabBar';
import { getTabOptions } from './getTabOptions';
import { useSessionKey } from './useSessionKey';

const Tabs = createBottomTabNavigator<CitizenTabParams>();

export default function CitizenTabNavigator(): ReactNode {
  const { t } = useLocale();
  const hasUnreadThread = useHasUnreadThread();
  const sessionKey = useSessionKey();
  return (
    <Tabs.Navigator tabBar={AppTabBar}>
      <Tabs.Group navigationKey={sessionKey}>
        <Tabs.Screen
          name="CitizenHome"
          component={CitizenHomeScreen}
          options={getTabOptions('home', t)}
        />
        <Tabs.Screen
          name="Complaints"
          component={ComplaintsScreen}
          options={getTabOptions('complaints', t)}
        />
        <Tabs.Screen
          name="Appointments"
          component={AppointmentsScreen}
          options={getTabOptions('appointments', t)}
        />
        <Tabs.Screen
          name="LostFound"
          component={LostFoundScreen}
          options={{
            ...getTabOptions('lostFound', t),
            ...(hasUnreadThread && {
              tabBarBadge: '',
              tabBarAccessibilityLabel: t('inbox.titleWithUnreadMessages', {
                title: t('tabs.lostFound'),
              }),
            }),
          }}
        />
        <Tabs.Screen
          name="More"
          component={MoreScreen}
          options={getTabOptions('more', t)}
        />
      </Tabs.Group>
    </Tabs.Navigator>
  );
}
