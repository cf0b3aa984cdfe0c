import type { Clipboard } from '../../src/platform/device';

export interface FakeClipboard extends Clipboard {
  copiedTexts: string[];
}

export function createFakeClipboard(): FakeClipboard {
  const copiedTexts: string[] = [];
  return {
    copiedTexts,
    copyText(text) {
      copiedTexts.push(text);
    },
  };
}
