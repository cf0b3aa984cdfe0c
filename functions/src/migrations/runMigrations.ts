import { FieldPath, type Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import { processQueryInPages } from '../database/processQueryInPages';
import { migrateDocument } from './migrateDocument';
import type { Migration } from './migration';

/** `migrations/{number}`, readable only by the server. */
const migrationProgressSchema = z.object({
  /** Every document up to this path is migrated. Null before the first page and after the last. */
  checkpointPath: z.string().nullable().default(null),
  isComplete: z.boolean().default(false),
});

interface MigrationFailure {
  migrationNumber: number;
  path: string;
  error: unknown;
}

async function runMigration(
  firestore: Firestore,
  migration: Migration,
  earlierFailedPaths: Set<string>,
  logProgress: (message: string) => void,
): Promise<MigrationFailure[]> {
  const progressReference = firestore.doc(`migrations/${migration.number}`);
  const { checkpointPath, isComplete } = migrationProgressSchema.parse(
    (await progressReference.get()).data() ?? {},
  );
  if (isComplete) {
    return [];
  }

  const failures: MigrationFailure[] = [];
  let scannedCount = 0;
  let changedCount = 0;

  async function processDocument(path: string): Promise<void> {
    try {
      if (earlierFailedPaths.has(path)) {
        throw new Error('an earlier migration failed for this document');
      }
      if (await migrateDocument(migration, firestore.doc(path))) {
        changedCount += 1;
      }
    } catch (error) {
      failures.push({ migrationNumber: migration.number, path, error });
    }
  }

  async function processPage(paths: string[]): Promise<void> {
    await Promise.all(paths.map(processDocument));
    // The checkpoint stays before the first failure, so that the next run retries it.
    if (failures.length === 0) {
      await progressReference.set({ checkpointPath: paths.at(-1) });
    }
    scannedCount += paths.length;
    logProgress(
      `  scannedCount=${scannedCount} changedCount=${changedCount} failureCount=${failures.length}`,
    );
  }

  logProgress(`Migration ${migration.number}: ${migration.description}`);
  const pathQuery = firestore
    .collectionGroup(migration.collectionId)
    .orderBy(FieldPath.documentId())
    .select();
  await processQueryInPages(
    checkpointPath ? pathQuery.startAfter(checkpointPath) : pathQuery,
    snapshots => processPage(snapshots.map(snapshot => snapshot.ref.path)),
  );
  if (failures.length === 0) {
    await progressReference.set({ isComplete: true });
  }
  return failures;
}

/** Applies the incomplete migrations in order. Resolves to the documents that it could not migrate. */
export async function runMigrations(
  firestore: Firestore,
  migrations: Migration[],
  logProgress: (message: string) => void = () => {},
): Promise<MigrationFailure[]> {
  let failures: MigrationFailure[] = [];
  for (const migration of migrations) {
    const failedPaths = new Set(failures.map(failure => failure.path));
    failures = failures.concat(
      await runMigration(firestore, migration, failedPaths, logProgress),
    );
  }
  return failures;
}
