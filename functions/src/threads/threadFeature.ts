import {
  markThreadReadContract,
  setUserBlockedContract,
} from '../../../domain/threads/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { markThreadRead } from './markThreadRead';
import { setUserBlocked } from './setUserBlocked';

export const threadFeature: ServerFeature = {
  callables: [
    defineCallable(markThreadReadContract, markThreadRead),
    defineCallable(setUserBlockedContract, setUserBlocked),
  ],
};
