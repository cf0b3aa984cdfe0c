import { StackActions, useNavigation } from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { AppRouteParams } from '../../navigation/AppRouteParams';

type OpenLinkedScreen = <Name extends 'LostFoundPost' | 'Thread'>(
  name: Name,
  params: AppRouteParams[Name],
) => void;

/**
 * A post and its threads link to each other. The returned function goes back to a screen that
 * is already in the stack, where `navigate` would reorder the stack and reverse the back order.
 */
export function useOpenLinkedScreen(): OpenLinkedScreen {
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
