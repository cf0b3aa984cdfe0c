import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import {
  DEMO_PROJECT_ID,
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
} from '../dev/emulators/emulatorConfig';
import { MIGRATIONS } from '../functions/src/migrations/migrations';
import { runMigrations } from '../functions/src/migrations/runMigrations';
import { isPortListening } from './processes/ports';
import { runScript, ScriptError } from './runScript';

async function selectEmulators(): Promise<void> {
  if (!(await isPortListening(EMULATOR_PORTS.firestore))) {
    throw new ScriptError(
      `project=${DEMO_PROJECT_ID} needs the emulators that \`npm run dev\` starts.`,
    );
  }
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
}

runScript(async () => {
  const { project } = parseArgs({
    options: { project: { type: 'string' } },
  }).values;
  if (!project) {
    throw new ScriptError('Usage: npm run migrate -- --project <project id>');
  }
  if (project === DEMO_PROJECT_ID) {
    await selectEmulators();
  }
  initializeApp({ projectId: project });

  const failures = await runMigrations(getFirestore(), MIGRATIONS, console.log);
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
