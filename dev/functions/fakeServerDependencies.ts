import { getFirestore } from 'firebase-admin/firestore';
import { RefusalError } from '../../domain/refusal';
import { cloudLogger } from '../../functions/src/runtime/logger';
import type { ServerDependencies } from '../../functions/src/runtime/serverDependencies';
import { EMULATOR_FUNCTIONS_URL } from '../emulators/emulatorConfig';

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
  mediaStorage: {
    async verifyUpload({ url, declaredSizeBytes }) {
      if (!url.startsWith('mem://')) {
        throw new RefusalError(
          'invalid-attachment',
          'url does not have the mem scheme',
        );
      }
      return { sizeBytes: declaredSizeBytes ?? 0 };
    },
    // The files are in the app's memory, so the server has nothing to copy, read or delete.
    copyUpload: async url => url,
    readPhoto: async () => null,
    async deleteObject() {},
  },
  findBucket: () => null,
  logger: cloudLogger,
  getCurrentTime: () => new Date(),
  getFunctionsUrl: () => EMULATOR_FUNCTIONS_URL,
  getSignInCodeKey: () => 'emulator-sign-in-code-key',
};
