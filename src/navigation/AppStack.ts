import {
  DefaultTheme,
  type NavigationAction,
  type NavigationState,
  type Router,
  type Theme,
} from '@react-navigation/native';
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

/**
 * Makes `navigate` go back to a screen with a `getId` that is already in the stack.
 * The default router moves that screen to the top, which reverses the back order.
 */
export function overrideStackRouter<
  State extends NavigationState,
  Action extends NavigationAction,
>(router: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction(state, action, options) {
      const payload: { name?: string } = action.payload ?? {};
      const shouldPop =
        action.type === 'NAVIGATE' &&
        payload.name !== undefined &&
        options.routeGetIdList[payload.name] !== undefined;
      return router.getStateForAction(
        state,
        shouldPop ? { ...action, payload: { ...payload, pop: true } } : action,
        options,
      );
    },
  };
}
