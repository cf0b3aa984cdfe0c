import type {
  DocumentData,
  DocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';

/** A backfill of one collection. */
export interface Migration {
  /** Identifies the migration's recorded progress, so it never changes. */
  number: number;
  description: string;
  /** The last segment of the collection's path, such as `complaints` or `events`. */
  collectionId: string;
  /**
   * Returns the values that the document's fields must have; those that differ are written.
   * It must be idempotent. It reads and writes any other document through `transaction`.
   */
  computeFields(
    snapshot: DocumentSnapshot,
    transaction: Transaction,
  ): DocumentData | Promise<DocumentData>;
}
