import type { ServerContext } from '../runtime/context';
import type { Bucket } from './bucket';

export interface StorageContext extends Pick<
  ServerContext,
  'firestore' | 'now'
> {
  /** Null while no storage is configured. */
  bucket: Bucket | null;
}
