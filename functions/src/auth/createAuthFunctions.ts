import {
  requestCodeContract,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import { createPublicCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export function createAuthFunctions(dependencies: ServerDependencies) {
  return {
    requestCode: createPublicCallable(
      dependencies,
      requestCodeContract,
      requestCode,
    ),
    verifyCode: createPublicCallable(
      dependencies,
      verifyCodeContract,
      verifyCode,
    ),
  };
}
