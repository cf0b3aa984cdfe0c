import {
  DEMO_PROJECT_ID,
  EMULATOR_ENVIRONMENT,
  type EmulatorName,
} from '../../dev/emulators/emulatorConfig';
import { buildFunctions } from '../functionsBundle';
import type { ManagedProcess } from '../processes/childProcesses';
import { requireExecutable } from '../processes/executables';
import { startServer } from '../processes/startServer';
import { ScriptError } from '../runScript';

export const EMULATOR_CONFIG_FILE_NAME = 'firebase.dev.json';

interface EmulatorOptions {
  /** Names the log file. */
  name: string;
  emulatorNames: EmulatorName[];
  /** Holds the configuration and the files that it names, and receives the functions bundle. */
  projectDirectory: string;
  environment?: Record<string, string>;
}

/** Starts one Firebase CLI process, and resolves when its emulators are ready. */
export async function startEmulators({
  name,
  emulatorNames,
  projectDirectory,
  environment,
}: EmulatorOptions): Promise<ManagedProcess> {
  requireExecutable('java', 'Java 17 or later');
  requireExecutable('firebase', 'the Firebase CLI');
  const hasFunctions = emulatorNames.includes('functions');
  if (hasFunctions) {
    await buildFunctions('dev', projectDirectory);
  }

  function isReady(log: string): boolean {
    if (!log.includes('All emulators ready')) {
      return false;
    }
    // The CLI also reports readiness when the functions bundle throws on load.
    if (hasFunctions && !log.includes('Loaded functions definitions')) {
      throw new ScriptError(
        `The dev functions failed to load. See .firebase/${name}.log.`,
      );
    }
    return true;
  }

  return startServer({
    name,
    command: 'firebase',
    args: [
      'emulators:start',
      `--config=${EMULATOR_CONFIG_FILE_NAME}`,
      `--project=${DEMO_PROJECT_ID}`,
      `--only=${emulatorNames.join(',')}`,
    ],
    workingDirectory: projectDirectory,
    environment: {
      METADATA_SERVER_DETECTION: EMULATOR_ENVIRONMENT.METADATA_SERVER_DETECTION,
      // Each concurrent invocation would take a process of about 130 MB. Tests and
      // benchmarks also rely on invocations finishing in their order of arrival.
      FUNCTIONS_EMULATOR_PARALLEL: '1',
      // In seconds. The default of 10 is too short on a loaded machine.
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Discovery uses a file instead of a port, which two CLI processes could both select.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      // Skips the CLI's check for a newer firebase-functions.
      npm_config_offline: 'true',
      ...environment,
    },
    isReady,
  });
}
