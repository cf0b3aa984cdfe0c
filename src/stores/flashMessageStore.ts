import { createStore, type StoreApi } from 'zustand';

export type FlashMessageTone = 'success' | 'danger' | 'info';

interface FlashMessageState {
  /** A queue. The first message is visible. */
  messages: { tone: FlashMessageTone; text: string }[];
  /** The total height of the focused screen's `FlashMessageInset` views. */
  bottomInset: number;
  /** Ignores a `text` that is already in the queue. */
  showMessage(tone: FlashMessageTone, text: string): void;
  dismissMessage(): void;
  clearMessages(): void;
  /** Returns a function that removes the inset. */
  addBottomInset(height: number): () => void;
}

export type FlashMessageStore = StoreApi<FlashMessageState>;

export function createFlashMessageStore(): FlashMessageStore {
  return createStore<FlashMessageState>((set, get) => ({
    messages: [],
    bottomInset: 0,
    showMessage(tone, text) {
      const { messages } = get();
      if (messages.every(message => message.text !== text)) {
        set({ messages: [...messages, { tone, text }] });
      }
    },
    dismissMessage: () => set({ messages: get().messages.slice(1) }),
    clearMessages: () => set({ messages: [] }),
    addBottomInset(height) {
      set({ bottomInset: get().bottomInset + height });
      return () => set({ bottomInset: get().bottomInset - height });
    },
  }));
}
