import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { colors } from '../theme/colors';
import type { AppRouteParams } from './AppRouteParams';

export const AppStack = createNativeStackNavigator<AppRouteParams>();

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.surface },
};

export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  // Since iOS 26, the default back gesture starts anywhere and captures map and slider drags.
  fullScreenGestureEnabled: false,
};

/** Gives each document its own screen, so that a link never inherits another document's typed reply. */
export function getRouteId({ params = {} }: { params?: object }): string {
  return JSON.stringify(params);
}
