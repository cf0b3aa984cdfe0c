import { getServerTimeContract } from '../../../domain/clock/contracts';
import { definePublicCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';

export const clockFeature: ServerFeature = {
  callables: [
    definePublicCallable(getServerTimeContract, async ({ now }) => ({
      timeMs: now.getTime(),
    })),
  ],
};
