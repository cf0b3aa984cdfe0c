import { createContext, useContext, useState } from 'react';
import { RefusalError } from '../../domain/refusal';
import { useLocale } from '../i18n/useLocale';
import { useServerAction, type AsyncAction } from './useAsyncAction';
import { useFlashMessage } from './useFlashMessage';
import { useIsMountedRef } from './useIsMountedRef';

/** Only `unsent` input can be discarded. `unconfirmed` input got no result, so it may have been committed. */
export type DeliveryState = 'unsent' | 'sending' | 'unconfirmed';

interface Submission<
  Arguments extends unknown[],
> extends AsyncAction<Arguments> {
  deliveryState: DeliveryState;
  resetDeliveryState(): void;
  markUnconfirmed(): void;
}

/** The enclosing form's `markUnconfirmed`, for a preview or dialog that sends that form's input. */
export const MarkFormUnconfirmedContext = createContext<(() => void) | null>(
  null,
);

/** A server action that sends a user's input. A failure after its component has unmounted goes to a flash message. */
export function useSubmission<Arguments extends unknown[]>(
  sendInput: (...args: Arguments) => Promise<unknown>,
  onError: (errorText: string, error: unknown) => void,
  /** True while `sendInput` waits for uploads, when unmounting still stops the request. */
  isUploading = false,
): Submission<Arguments> {
  const { t } = useLocale();
  const showMessage = useFlashMessage();
  const [settledState, setSettledState] = useState<DeliveryState>('unsent');
  const markFormUnconfirmed = useContext(MarkFormUnconfirmedContext);
  const isMounted = useIsMountedRef();

  async function sendAndRecordState(...args: Arguments): Promise<void> {
    try {
      await sendInput(...args);
    } catch (error) {
      if (!(error instanceof RefusalError)) {
        setSettledState('unconfirmed');
        markFormUnconfirmed?.();
      }
      throw error;
    }
  }

  function handleError(errorText: string, error: unknown): void {
    if (isMounted.current) {
      onError(errorText, error);
    } else if (!(error instanceof RefusalError)) {
      showMessage('info', t('common.deliveryUnconfirmed'));
    } else if (error.details.reason !== 'upload-failed') {
      // `upload-failed` is how discarding a form stops its request.
      showMessage('danger', errorText);
    }
  }

  const action = useServerAction(sendAndRecordState, handleError);
  return {
    ...action,
    deliveryState: action.isPending && !isUploading ? 'sending' : settledState,
    resetDeliveryState: () => setSettledState('unsent'),
    markUnconfirmed: () => setSettledState('unconfirmed'),
  };
}
