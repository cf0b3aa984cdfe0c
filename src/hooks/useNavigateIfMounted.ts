import { CommonActions, useNavigation } from '@react-navigation/native';
import type { AppRouteParams } from '../navigation/AppRouteParams';
import { useIsMountedRef } from './useIsMountedRef';

type Navigate = <Name extends keyof AppRouteParams>(
  name: Name,
  params: AppRouteParams[Name],
) => void;

/** For the screen that follows a request, whose response can arrive after the user has left the form. */
export function useNavigateIfMounted(): Navigate {
  const navigation = useNavigation();
  const isMounted = useIsMountedRef();
  return (name, params) => {
    if (isMounted.current) {
      navigation.dispatch(CommonActions.navigate(name, params));
    }
  };
}
