import { useRef, useState } from 'react';
import { NetworkError } from '../services/errors';
import { useStores } from '../stores/StoresContext';
import { useErrorText } from './useErrorText';
import { useFlashMessage } from './useFlashMessage';

export interface AsyncAction<Arguments extends unknown[] = []> {
  /** Ignores a call while the previous one is pending. Never rejects. */
  execute(...args: Arguments): Promise<void>;
  isPending: boolean;
}

type ErrorHandler = (errorText: string, error: unknown) => void;

/** Runs a user's action. A failure goes to `onError`, or by default to a flash message. */
export function useAsyncAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
  onError?: ErrorHandler,
): AsyncAction<Arguments> {
  const { reportError } = useStores();
  const { describeError } = useErrorText();
  const showMessage = useFlashMessage();
  const [isPending, setIsPending] = useState(false);
  // State changes on the next render, which is too late for a double tap.
  const isPendingRef = useRef(false);

  async function executeAction(...args: Arguments): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await performAction(...args);
    } catch (error) {
      reportError(error);
      if (onError) {
        onError(describeError(error), error);
      } else {
        showMessage('danger', describeError(error));
      }
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { execute: executeAction, isPending };
}

/** Like `useAsyncAction`, for an action that needs a connection. Offline, it fails at once. */
export function useServerAction<Arguments extends unknown[]>(
  performAction: (...args: Arguments) => Promise<unknown>,
  onError?: ErrorHandler,
): AsyncAction<Arguments> {
  const { networkStore } = useStores();
  return useAsyncAction(async (...args: Arguments) => {
    if (!networkStore.getState().isOnline) {
      throw new NetworkError('the device is offline');
    }
    await performAction(...args);
  }, onError);
}
