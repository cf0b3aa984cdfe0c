import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';
import type { Role, User } from '../../domain/users/user';
import type { SignedInAction } from '../stores/signInPromptStore';
import { useStores } from '../stores/StoresContext';

type ViewerRole = Role | 'guest';

/** Null for a guest. A new account counts as a guest until it has a display name. */
export function useOptionalUser(): User | null {
  return useStore(useStores().sessionStore, ({ user }) =>
    user?.displayName ? user : null,
  );
}

/** For screens that the navigator registers only for signed-in users. */
export function useSignedInUser(): User {
  const user = useOptionalUser();
  if (!user) {
    throw new Error('useSignedInUser requires a signed-in user');
  }
  return user;
}

export function useViewerRole(): ViewerRole {
  return useOptionalUser()?.role ?? 'guest';
}

/** Returns a function that runs an action now, or prompts a guest to sign in and runs it afterwards. */
export function useRequireSignIn(): (action: SignedInAction) => void {
  const { signInPromptStore } = useStores();
  const user = useOptionalUser();
  return action =>
    user
      ? action(user)
      : signInPromptStore.setState({
          isPromptVisible: true,
          pendingAction: action,
        });
}

/** Returns a function that opens sign-in with no action to continue. */
export function useStartSignIn(): () => void {
  const navigation = useNavigation();
  const { signInPromptStore } = useStores();
  return () => {
    signInPromptStore.setState({ pendingAction: null });
    navigation.navigate('PhoneSignIn');
  };
}
