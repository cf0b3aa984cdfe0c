import type { DeepLinks } from '../../src/platform/device';
import { createEmitter } from './createEmitter';

export interface FakeDeepLinks extends DeepLinks {
  setInitialUrl(url: string | null): void;
  openUrl(url: string): void;
}

export function createFakeDeepLinks(): FakeDeepLinks {
  const urls = createEmitter<string>();
  let initialUrl: string | null = null;
  return {
    getInitialUrl: async () => initialUrl,
    subscribe: urls.subscribe,
    openUrl: urls.emit,
    setInitialUrl(url) {
      initialUrl = url;
    },
  };
}
