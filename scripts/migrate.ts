import { parseArgs } from 'node:util';
import { MIGRATIONS } from '../functions/src/migrations/migrations';
import { runMigrations } from '../functions/src/migrations/runMigrations';
import { connectToProject } from './connectToProject';
import { runScript, ScriptError } from './runScript';

runScript(async () => {
  const { project } = parseArgs({
    options: { project: { type: 'string' } },
  }).values;
  if (!project) {
    throw new ScriptError('Usage: npm run migrate -- --project <project id>');
  }
  const { firestore } = await connectToProject(project);

  const failures = await runMigrations(firestore, MIGRATIONS, console.log);
  for (const { migrationNumber, path, error } of failures) {
    console.error(`migration=${migrationNumber} path=${path}: ${error}`);
  }
  if (failures.length > 0) {
    throw new ScriptError(
      `failureCount=${failures.length}. Repair or delete those documents, and run the command again.`,
    );
  }
  console.log(`project=${project} is up to date.`);
});
