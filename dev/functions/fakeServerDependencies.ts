import { getFirestore } from 'firebase-admin/firestore';
import { cloudLogger } from '../../functions/src/runtime/logger';
import type { ServerDependencies } from '../../functions/src/runtime/serverDependencies';
import { EMULATOR_FUNCTIONS_URL } from '../emulators/emulatorConfig';
import { fakeMediaStorage } from './fakeMediaStorage';

/** Senders that write to outbox collections, and storage that accepts the fake MediaStore's URLs. */
export const fakeServerDependencies: ServerDependencies = {
  smsGateway: {
    async sendSms(phone, text) {
      await getFirestore()
        .doc(`devSmsOutbox/${phone}`)
        .set({ text, sentAt: new Date() });
    },
  },
  pushSender: {
    async sendPush(token, message) {
      await getFirestore()
        .collection('devPushOutbox')
        .add({ token, message, sentAt: new Date() });
    },
  },
  mediaStorage: fakeMediaStorage,
  findBucket: () => null,
  logger: cloudLogger,
  getCurrentTime: () => new Date(),
  getFunctionsUrl: () => EMULATOR_FUNCTIONS_URL,
  getSignInCodeKey: () => 'emulator-sign-in-code-key',
};
