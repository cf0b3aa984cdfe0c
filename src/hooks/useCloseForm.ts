import {
  CommonActions,
  useNavigation,
  useRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { shallow } from 'zustand/shallow';
import type { AppRouteParams } from '../navigation/AppRouteParams';
import { useFlashMessage } from './useFlashMessage';

/** True for the back button, the back gesture and `navigate` to a screen below, as opposed to a screen that closes itself. */
export function isBackAction({ type }: NavigationAction): boolean {
  return type === 'GO_BACK' || type === 'POP' || type === 'NAVIGATE';
}

function buildRemoveAction(
  state: NavigationState,
  routeKey: string,
): NavigationAction {
  const routes = state.routes.filter(route => route.key !== routeKey);
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}

/** Returns a function that reports success and removes this screen, even if the user has left it meanwhile. */
export function useCloseForm(): (successText: string) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const showMessage = useFlashMessage();
  return successText => {
    showMessage('success', successText);
    navigation.dispatch(state => buildRemoveAction(state, key));
  };
}

/**
 * Returns a function that removes the screen `detailName` that has this form's params.
 * It shows a deleted document once the form's input has been saved as a new one.
 */
export function useCloseDetailScreen(
  detailName: keyof AppRouteParams,
): () => void {
  const navigation = useNavigation();
  const { params } = useRoute();
  return () => {
    const detailRoute = navigation
      .getState()
      ?.routes.find(
        route => route.name === detailName && shallow(route.params, params),
      );
    if (detailRoute) {
      navigation.dispatch(state => buildRemoveAction(state, detailRoute.key));
    }
  };
}
