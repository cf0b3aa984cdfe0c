import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { TFunction } from 'i18next';
import AppIcon from '../components/AppIcon';

const ICON_BY_TAB_NAME = {
  announcements: 'newspaper',
  appointments: 'calendar',
  complaints: 'megaphone',
  home: 'home',
  lostFound: 'search',
  moderation: 'shield-checkmark',
  more: 'grid',
  overview: 'speedometer',
  queue: 'file-tray-full',
  tickets: 'headset',
} as const;

export function getTabOptions(
  tabName: keyof typeof ICON_BY_TAB_NAME,
  t: TFunction,
): BottomTabNavigationOptions {
  const icon = ICON_BY_TAB_NAME[tabName];
  return {
    title: t(tabName === 'queue' ? 'tabs.complaints' : `tabs.${tabName}`),
    headerShown: false,
    tabBarIcon: ({ focused, size }) => (
      <AppIcon
        name={focused ? icon : `${icon}-outline`}
        size={size}
        color={focused ? 'primaryText' : 'textMuted'}
      />
    ),
  };
}
