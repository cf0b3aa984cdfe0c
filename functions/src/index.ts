import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';
import { createLegalFunctions } from './legal/createLegalFunctions';
import { initialiseRuntime } from './runtime/initialiseRuntime';
import type { ServerDependencies } from './runtime/serverDependencies';
import { createSmsGateway } from './sms/createSmsGateway';
import {
  findSmsConfiguration,
  SMS_GATEWAY_AUTHORIZATION,
} from './sms/smsParameters';
import { createMediaStorage } from './storage/createMediaStorage';
import { createStorageFunctions } from './storage/createStorageFunctions';
import {
  findConfiguredBucket,
  STORAGE_SECRET_ACCESS_KEY,
} from './storage/storageParameters';

const SIGN_IN_CODE_KEY = defineSecret('SIGN_IN_CODE_KEY');

initialiseRuntime([
  SIGN_IN_CODE_KEY,
  SMS_GATEWAY_AUTHORIZATION,
  STORAGE_SECRET_ACCESS_KEY,
]);

const dependencies: ServerDependencies = {
  smsGateway: createSmsGateway(findSmsConfiguration),
  // There is no push vendor: the running app raises alerts from its inbox listener.
  pushSender: { sendPush: () => Promise.resolve() },
  mediaStorage: createMediaStorage(findConfiguredBucket),
  getSignInCodeKey: () => SIGN_IN_CODE_KEY.value(),
};

module.exports = {
  ...createFunctions(dependencies),
  ...createLegalFunctions(dependencies),
  ...createStorageFunctions(dependencies, findConfiguredBucket),
};
