import {
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
} from '../dev/emulators/emulatorConfig';
import { startEmulators } from './emulators/startEmulators';
import type { ManagedProcess } from './processes/childProcesses';
import { requireFreePorts } from './processes/ports';
import { PROJECT_ROOT } from './projectPaths';

/**
 * Starts empty emulators on the dev ports, runs `task` and stops them. `task` and
 * its child processes have `EMULATOR_ENVIRONMENT` in their environment.
 */
export async function runWithEmulators<Result>(
  task: (emulators: ManagedProcess) => Promise<Result>,
  environment: Record<string, string> = {},
): Promise<Result> {
  await requireFreePorts(EMULATOR_PORTS);
  console.log('Starting the Firebase emulators...');
  const emulators = await startEmulators({
    name: 'emulators',
    emulatorNames: ['auth', 'firestore', 'functions'],
    projectDirectory: PROJECT_ROOT,
    environment,
  });
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  try {
    return await task(emulators);
  } finally {
    await emulators.stop();
  }
}
