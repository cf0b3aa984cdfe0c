import {
  StackActions,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { AppRouteParams } from '../navigation/AppRouteParams';

type ReplaceScreen = <Name extends keyof AppRouteParams>(
  name: Name,
  params: AppRouteParams[Name],
) => void;

/**
 * Returns a function that replaces this screen, or does nothing if it has been removed.
 * `navigation.replace` replaces the top screen, which after a slow request can be another one.
 */
export function useReplaceScreen(): ReplaceScreen {
  const navigation = useNavigation();
  const { key } = useRoute();
  return (name, params) => {
    const state = navigation.getState();
    if (state?.routes.some(route => route.key === key)) {
      navigation.dispatch({
        ...StackActions.replace(name, params),
        source: key,
        target: state.key,
      });
    }
  };
}
