import {
  markThreadReadContract,
  setUserBlockedContract,
  unblockUserContract,
} from '../../../domain/threads/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { markThreadRead } from './markThreadRead';
import { setUserBlocked } from './setUserBlocked';
import { unblockUser } from './unblockUser';

export const threadFeature: ServerFeature = {
  callables: [
    defineCallable(markThreadReadContract, markThreadRead),
    defineCallable(setUserBlockedContract, setUserBlocked),
    defineCallable(unblockUserContract, unblockUser),
  ],
};
