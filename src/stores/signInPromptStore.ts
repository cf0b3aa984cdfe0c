import { createStore, type StoreApi } from 'zustand';
import type { User } from '../../domain/users/user';

export type SignedInAction = (user: User) => void;

interface SignInPromptState {
  isPromptVisible: boolean;
  /** The action that a guest attempted. It runs after they sign in. */
  pendingAction: SignedInAction | null;
}

export type SignInPromptStore = StoreApi<SignInPromptState>;

export function createSignInPromptStore(): SignInPromptStore {
  return createStore<SignInPromptState>(() => ({
    isPromptVisible: false,
    pendingAction: null,
  }));
}
