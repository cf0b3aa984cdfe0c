import {
  DEMO_PROJECT_ID,
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
} from '../dev/emulators/emulatorConfig';
import { buildFunctions } from './functionsBundle';
import type { ManagedProcess } from './processes/childProcesses';
import { requireExecutable } from './processes/executables';
import { requireFreePorts } from './processes/ports';
import { startServer } from './processes/startServer';
import { ScriptError } from './runScript';

function areEmulatorsReady(log: string): boolean {
  const isReady = log.includes('All emulators ready');
  // The CLI also reports readiness when the functions bundle throws on load.
  if (isReady && !log.includes('Loaded functions definitions')) {
    throw new ScriptError(
      'The dev functions failed to load. See .firebase/emulators.log.',
    );
  }
  return isReady;
}

function startEmulators(): Promise<ManagedProcess> {
  return startServer({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--config=firebase.dev.json',
      `--project=${DEMO_PROJECT_ID}`,
      '--only=auth,firestore,functions',
      // Runs all functions in one process instead of one process per request.
      '--inspect-functions',
    ],
    environment: {
      METADATA_SERVER_DETECTION: EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION,
      // In seconds. The default of 10 is too short on a loaded machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Skips the CLI's check for a newer firebase-functions.
      npm_config_offline: 'true',
    },
    isReady: areEmulatorsReady,
  });
}

/**
 * Starts empty emulators, runs `task` and stops them. `task` and its child
 * processes have `EMULATOR_ENVIRONMENT` in their environment.
 */
export async function runWithEmulators<Result>(
  task: (emulators: ManagedProcess) => Promise<Result>,
): Promise<Result> {
  requireExecutable('java', 'Java 17 or later');
  requireExecutable('firebase', 'the Firebase CLI');
  await requireFreePorts(EMULATOR_PORTS);
  console.log('Starting the Firebase emulators...');
  await buildFunctions('dev');
  const emulators = await startEmulators();
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  try {
    return await task(emulators);
  } finally {
    await emulators.stop();
  }
}
