import { defineInt, defineSecret, projectID } from 'firebase-functions/params';
import { buildFunctionsUrl } from '../../domain/functionsRegion';
import { createFunctions } from './createFunctions';
import { initialiseRuntime } from './runtime/initialiseRuntime';
import { cloudLogger } from './runtime/logger';
import type { ServerDependencies } from './runtime/serverDependencies';
import { createSmsGateway } from './sms/createSmsGateway';
import { createMediaStorage } from './storage/createMediaStorage';
import {
  findConfiguredBucket,
  STORAGE_SECRET_ACCESS_KEY,
} from './storage/storageParameters';

const API_MIN_INSTANCES = defineInt('API_MIN_INSTANCES', { default: 1 });
const SIGN_IN_CODE_KEY = defineSecret('SIGN_IN_CODE_KEY');
const SMS_GATEWAY = defineSecret('SMS_GATEWAY');

initialiseRuntime([SIGN_IN_CODE_KEY, SMS_GATEWAY, STORAGE_SECRET_ACCESS_KEY]);

const getCurrentTime = (): Date => new Date();

const dependencies: ServerDependencies = {
  smsGateway: createSmsGateway(() => SMS_GATEWAY.value(), cloudLogger),
  // There is no push vendor: the running app raises alerts from its inbox listener.
  pushSender: { sendPush: () => Promise.resolve() },
  mediaStorage: createMediaStorage(findConfiguredBucket, getCurrentTime),
  findBucket: findConfiguredBucket,
  logger: cloudLogger,
  getCurrentTime,
  getFunctionsUrl: () => buildFunctionsUrl(projectID.value()),
  getSignInCodeKey: () => SIGN_IN_CODE_KEY.value(),
};

export default createFunctions(dependencies, {
  minInstances: API_MIN_INSTANCES,
  maxInstances: 30,
  memory: '512MiB',
});
