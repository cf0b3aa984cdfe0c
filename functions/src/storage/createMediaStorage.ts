import { getFirestore } from 'firebase-admin/firestore';
import type { MediaStorage } from '../runtime/serverDependencies';
import type { FindBucket } from './bucket';
import { copyUpload } from './copyUpload';
import { deleteUpload } from './deleteUpload';
import { readPhoto } from './readPhoto';
import type { StorageContext } from './storageContext';
import { verifyUpload } from './verifyUpload';

export function createMediaStorage(
  findBucket: FindBucket,
  getCurrentTime: () => Date,
): MediaStorage {
  function createContext(): StorageContext {
    return {
      firestore: getFirestore(),
      bucket: findBucket(),
      now: getCurrentTime(),
    };
  }

  return {
    verifyUpload: claim => verifyUpload(createContext(), claim),
    copyUpload: (url, owner, uploaderId) =>
      copyUpload(createContext(), url, owner, uploaderId),
    readPhoto: url => readPhoto(createContext(), url),
    deleteObject: url => deleteUpload(createContext(), url),
  };
}
