import { StackActions, useNavigation } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { AppRouteParams } from '../navigation/AppRouteParams';

type OpenScreen = <Name extends keyof AppRouteParams>(
  name: Name,
  params: AppRouteParams[Name],
) => void;

/**
 * Returns a function that pushes a screen, or goes back to it if it is already in the stack.
 * `navigate` would move that screen to the top, which reverses the back order.
 */
export function useOpenScreen(): OpenScreen {
  const navigation = useNavigation();
  return (name, params) =>
    navigation.dispatch(({ routes, index }) => {
      const targetIndex = routes.findIndex(
        route => route.name === name && shallow(route.params, params),
      );
      return targetIndex === -1
        ? StackActions.push(name, params)
        : StackActions.pop(index - targetIndex);
    });
}
