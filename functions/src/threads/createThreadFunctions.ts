import {
  markThreadReadContract,
  setUserBlockedContract,
} from '../../../domain/threads/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { markThreadRead } from './markThreadRead';
import { setUserBlocked } from './setUserBlocked';

export function createThreadFunctions(dependencies: ServerDependencies) {
  return {
    markThreadRead: createCallable(
      dependencies,
      markThreadReadContract,
      markThreadRead,
    ),
    setUserBlocked: createCallable(
      dependencies,
      setUserBlockedContract,
      setUserBlocked,
    ),
  };
}
