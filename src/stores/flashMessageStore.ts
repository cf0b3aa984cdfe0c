import { createStore, type StoreApi } from 'zustand';

export type FlashMessageTone = 'success' | 'danger' | 'info';

interface FlashMessageState {
  message: { tone: FlashMessageTone; text: string } | null;
  showMessage(tone: FlashMessageTone, text: string): void;
  dismissMessage(): void;
}

export type FlashMessageStore = StoreApi<FlashMessageState>;

export function createFlashMessageStore(): FlashMessageStore {
  return createStore<FlashMessageState>(set => ({
    message: null,
    showMessage: (tone, text) => set({ message: { tone, text } }),
    dismissMessage: () => set({ message: null }),
  }));
}
