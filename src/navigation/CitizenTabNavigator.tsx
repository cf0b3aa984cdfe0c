import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useLocale } from '../i18n/useLocale';
import MoreScreen from '../screens/account/MoreScreen';
import AppointmentsScreen from '../screens/appointments/AppointmentsScreen';
import ComplaintsScreen from '../screens/complaints/ComplaintsScreen';
import CitizenHomeScreen from '../screens/home/CitizenHomeScreen';
import LostFoundScreen from '../screens/lostFound/LostFoundScreen';
import type { CitizenTabParams } from './AppRouteParams';
import AppTabBar, { getTabOptions } from './AppTabBar';

const Tabs = createBottomTabNavigator<CitizenTabParams>();

export default function CitizenTabNavigator(): ReactNode {
  const { t } = useLocale();
  return (
    <Tabs.Navigator tabBar={AppTabBar}>
      <Tabs.Screen
        name="CitizenHome"
        component={CitizenHomeScreen}
        options={getTabOptions(t('tabs.home'), 'home', 'home-outline')}
      />
      <Tabs.Screen
        name="Complaints"
        component={ComplaintsScreen}
        options={getTabOptions(
          t('tabs.complaints'),
          'megaphone',
          'megaphone-outline',
        )}
      />
      <Tabs.Screen
        name="Appointments"
        component={AppointmentsScreen}
        options={getTabOptions(
          t('tabs.appointments'),
          'calendar',
          'calendar-outline',
        )}
      />
      <Tabs.Screen
        name="LostFound"
        component={LostFoundScreen}
        options={getTabOptions(t('tabs.lostFound'), 'search', 'search-outline')}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={getTabOptions(t('tabs.more'), 'grid', 'grid-outline')}
      />
    </Tabs.Navigator>
  );
}
