import {
  CommonActions,
  useNavigation,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import type { User } from '../../domain/users/user';
import { useOptionalUser } from '../hooks/useSession';
import { useDependencies } from '../platform/DependenciesContext';
import { useStores } from '../stores/StoresContext';

function buildTabInsertion({ routes }: NavigationState): NavigationAction {
  return CommonActions.reset({
    index: routes.length,
    routes: [
      { name: 'CitizenTabs' },
      ...routes.map(({ key, name, params }) => ({ key, name, params })),
    ],
  });
}

/** Runs the steps after the code: the display name, the notification permission and the guest's pending action. */
export function useSignInCompletion(): void {
  const navigation = useNavigation();
  const { permissions } = useDependencies();
  const { preferencesStore, sessionStore, signInPromptStore, reportError } =
    useStores();
  const unnamedUserId = useStore(sessionStore, state =>
    state.user?.displayName === '' ? state.user.id : null,
  );
  const user = useOptionalUser();
  const previousUserId = useRef(user?.id);

  useEffect(() => {
    if (unnamedUserId) {
      navigation.navigate('DisplayName', { userId: unnamedUserId });
    }
  }, [navigation, unnamedUserId]);

  useEffect(() => {
    const isNewSession = user !== null && user.id !== previousUserId.current;
    previousUserId.current = user?.id;
    if (!isNewSession) {
      return;
    }
    const { pendingAction } = signInPromptStore.getState();
    signInPromptStore.setState({ isPromptVisible: false, pendingAction: null });
    preferencesStore.getState().updatePreferences({ hasOnboarded: true });

    function resumeGuestActivity(citizen: User): void {
      // A link can open a screen above onboarding, whose removal leaves nothing to go back to.
      const firstRoute = navigation.getState()?.routes[0];
      if (firstRoute && firstRoute.name !== 'CitizenTabs') {
        navigation.dispatch(buildTabInsertion);
      }
      pendingAction?.(citizen);
    }

    permissions
      .requestPermission('notifications')
      // A guest's actions are those of a citizen; staff have no routes for them.
      .then(() => user.role === 'citizen' && resumeGuestActivity(user))
      .catch(reportError);
  }, [
    user,
    navigation,
    permissions,
    preferencesStore,
    signInPromptStore,
    reportError,
  ]);
}
