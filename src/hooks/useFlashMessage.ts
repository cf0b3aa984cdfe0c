import { useStore } from 'zustand';
import type { FlashMessageTone } from '../stores/flashMessageStore';
import { useStores } from '../stores/StoresContext';

export function useFlashMessage(): (
  tone: FlashMessageTone,
  text: string,
) => void {
  return useStore(useStores().flashMessageStore, state => state.showMessage);
}
