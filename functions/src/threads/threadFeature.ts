import {
  markThreadReadContract,
  setUserBlockedContract,
  unblockUserContract,
} from '../../../domain/threads/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { markThreadRead } from './markThreadRead';
import { setUserBlocked, unblockUser } from './userBlocks';

export const threadFeature: ServerFeature = {
  callables: [
    defineCallable(markThreadReadContract, markThreadRead),
    defineCallable(setUserBlockedContract, setUserBlocked),
    defineCallable(unblockUserContract, unblockUser),
  ],
};
