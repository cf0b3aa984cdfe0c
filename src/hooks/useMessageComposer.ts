import { useRef, useState } from 'react';
import type { Control } from 'react-hook-form';
import * as z from 'zod';
import { createStore, useStore } from 'zustand';
import { createUniqueId } from '../utils/createUniqueId';
import { useSubmission, type DeliveryState } from './useSubmission';
import { useValidatedForm } from './useValidatedForm';

interface ComposedMessage {
  requestId: string;
  text: string;
}

export interface MessageComposerState {
  control: Control<{ text: string }>;
  /** Pending or failed, oldest first. */
  queuedMessages: ComposedMessage[];
  /** True while the field or the queue holds text. */
  hasUnsentText: boolean;
  deliveryState: DeliveryState;
  errorText: string | null;
  /** Moves the field's text to the queue, and sends the queue. */
  sendMessages(): void;
  /** Sends what failed, without a message that is still being typed. */
  retryMessages(): void;
  handleFieldCleared(): void;
  getFieldText(): string;
  clearField(): void;
}

/**
 * The state of a `MessageComposer`. The screen holds it, so that the text outlives the
 * conversation's closure. Each message keeps its `requestId` until it is edited.
 */
export function useMessageComposer(
  textSchema: z.ZodType<string, string>,
  sendMessage: (message: ComposedMessage) => Promise<unknown>,
): MessageComposerState {
  const form = useValidatedForm(z.object({ text: textSchema }), { text: '' });
  // A store, because a failure is handled by the render that started the request.
  const [queueStore] = useState(() =>
    createStore(() => ({ messages: [] as ComposedMessage[] })),
  );
  const queuedMessages = useStore(queueStore, state => state.messages);
  const restoredMessage = useRef<ComposedMessage | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);

  function listMessages(): ComposedMessage[] {
    return queueStore.getState().messages;
  }

  function isFieldEmpty(): boolean {
    return form.getValues('text').trim() === '';
  }

  async function flushQueue(): Promise<void> {
    setErrorText(null);
    while (listMessages().length > 0) {
      await sendMessage(listMessages()[0]);
      queueStore.setState({ messages: listMessages().slice(1) });
      submission.resetDeliveryState();
    }
  }

  /** A single failed message returns to the field, unless the user has typed another there. */
  function handleFailure(failureText: string): void {
    setErrorText(failureText);
    if (listMessages().length === 1 && isFieldEmpty()) {
      const [message] = listMessages();
      restoredMessage.current = message;
      form.setValue('text', message.text, { shouldDirty: true });
      queueStore.setState({ messages: [] });
    }
  }

  const submission = useSubmission(flushQueue, handleFailure);

  function enqueueAndSend({ text }: { text: string }): void {
    // Validation is asynchronous, so both taps of a double tap can pass it.
    if (isFieldEmpty()) {
      return;
    }
    const message =
      restoredMessage.current?.text === text
        ? restoredMessage.current
        : { requestId: createUniqueId(), text };
    restoredMessage.current = null;
    queueStore.setState({ messages: [...listMessages(), message] });
    form.reset();
    submission.execute();
  }

  function retryMessages(): void {
    if (listMessages().length > 0) {
      submission.execute();
    } else {
      form.handleSubmit(enqueueAndSend)();
    }
  }

  function sendMessages(): void {
    if (isFieldEmpty()) {
      retryMessages();
    } else {
      form.handleSubmit(enqueueAndSend)();
    }
  }

  /** Abandons a restored message. It may have been delivered, so its `requestId` is not reused. */
  function handleFieldCleared(): void {
    if (restoredMessage.current) {
      restoredMessage.current = null;
      setErrorText(null);
      submission.resetDeliveryState();
    }
  }

  return {
    control: form.control,
    queuedMessages,
    hasUnsentText: form.formState.isDirty || queuedMessages.length > 0,
    deliveryState: submission.deliveryState,
    errorText,
    sendMessages,
    retryMessages,
    handleFieldCleared,
    getFieldText: () => form.getValues('text'),
    clearField() {
      form.reset();
      handleFieldCleared();
    },
  };
}
