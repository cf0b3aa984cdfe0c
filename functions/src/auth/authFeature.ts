import {
  requestCodeContract,
  verifyCodeContract,
} from '../../../domain/auth/contracts';
import { definePublicCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export const authFeature: ServerFeature = {
  callables: [
    definePublicCallable(requestCodeContract, requestCode),
    definePublicCallable(verifyCodeContract, verifyCode),
  ],
};
