import { parseArgs } from 'node:util';
import { finishRestore } from '../functions/src/restore/finishRestore';
import { createMediaStorage } from '../functions/src/storage/createMediaStorage';
import { connectToProject } from './connectToProject';
import { runScript, ScriptError } from './runScript';

runScript(async () => {
  const { project } = parseArgs({
    options: { project: { type: 'string' } },
  }).values;
  if (!project) {
    throw new ScriptError(
      'Usage: npm run finish-restore -- --project <project id>',
    );
  }
  const { auth, firestore, now } = await connectToProject(project);
  // Without a bucket, a deletion only marks the upload, and `deleteOrphanedUploads` deletes its objects.
  const mediaStorage = createMediaStorage(
    () => null,
    () => now,
  );

  await finishRestore({ auth, firestore, mediaStorage, now });
  console.log(
    'Removed content is out of public view. Deleted accounts are erased when accountDeletions is empty.',
  );
});
