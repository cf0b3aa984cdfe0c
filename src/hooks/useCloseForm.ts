import {
  CommonActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';
import { useFlashMessage } from './useFlashMessage';

/** True for the back button and the back gesture, as opposed to a screen that closes itself. */
export function isBackAction({ type }: NavigationAction): boolean {
  return type === 'GO_BACK' || type === 'POP';
}

/** Returns a function that reports success and removes this screen, even if the user has left it meanwhile. */
export function useCloseForm(): (successText: string) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  const showMessage = useFlashMessage();
  return successText => {
    showMessage('success', successText);
    navigation.dispatch(state => {
      const routes = state.routes.filter(route => route.key !== key);
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  };
}
