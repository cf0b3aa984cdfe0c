import {
  cpSync,
  mkdtempSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  EMULATOR_HOST,
  type EmulatorName,
  type EmulatorPorts,
} from '../../dev/emulators/emulatorConfig';
import devConfig from '../../firebase.dev.json';
import type { ManagedProcess } from '../processes/childProcesses';
import { allocatePort } from '../processes/ports';
import { PROJECT_ROOT } from '../projectPaths';
import { EMULATOR_CONFIG_FILE_NAME, startEmulators } from './startEmulators';

/** Bounds the Firestore emulator's heap, and omits the optimising compiler, which costs a test run more CPU time than it saves. */
const JAVA_OPTIONS = '-Xmx768m -XX:TieredStopAtLevel=1';

interface EmulatorSuite {
  ports: EmulatorPorts;
  firestoreLogPath: string;
  server: ManagedProcess;
}

/** Copies what the emulators read to a directory that is removed when this process exits. */
function createProjectDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'jiwar-'));
  process.once('exit', () =>
    rmSync(directory, { recursive: true, force: true }),
  );
  for (const relativePath of [
    devConfig.firestore.rules,
    devConfig.firestore.indexes,
    devConfig.functions.source,
  ]) {
    cpSync(
      path.join(PROJECT_ROOT, relativePath),
      path.join(directory, relativePath),
      { recursive: true },
    );
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  return directory;
}

async function allocateAddress(): Promise<{ host: string; port: number }> {
  return { host: EMULATOR_HOST, port: await allocatePort() };
}

async function startSuite(
  name: string,
  emulatorNames: EmulatorName[],
): Promise<EmulatorSuite> {
  const emulators = {
    ...devConfig.emulators,
    auth: await allocateAddress(),
    firestore: {
      ...(await allocateAddress()),
      websocketPort: await allocatePort(),
    },
    functions: await allocateAddress(),
    // The CLI starts these implicitly.
    eventarc: await allocateAddress(),
    hub: await allocateAddress(),
    logging: await allocateAddress(),
    tasks: await allocateAddress(),
  };
  const projectDirectory = createProjectDirectory();
  writeFileSync(
    path.join(projectDirectory, EMULATOR_CONFIG_FILE_NAME),
    JSON.stringify({ ...devConfig, emulators }),
  );
  const server = await startEmulators({
    name,
    emulatorNames,
    projectDirectory,
    environment: {
      // The hub's locator file is in TMPDIR, and named only by the project id.
      TMPDIR: projectDirectory,
      JAVA_TOOL_OPTIONS: `${JAVA_OPTIONS} ${process.env.JAVA_TOOL_OPTIONS ?? ''}`,
    },
  });
  const ports = {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
  };
  const firestoreLogPath = path.join(projectDirectory, 'firestore-debug.log');
  return { ports, firestoreLogPath, server };
}

/**
 * Starts `suiteCount` emulator suites, runs `task` and stops them. They share no
 * port or file with each other or with `npm run dev`.
 */
export async function runWithIsolatedEmulators<Result>(
  suiteCount: number,
  emulatorNames: EmulatorName[],
  task: (suites: EmulatorSuite[]) => Promise<Result>,
): Promise<Result> {
  console.log(
    `Starting the Firebase emulators (${suiteCount} × ${emulatorNames.join(', ')})...`,
  );
  const pendingSuites = Array.from({ length: suiteCount }, (_, index) =>
    startSuite(`test-emulators-${index + 1}`, emulatorNames),
  );
  try {
    return await task(await Promise.all(pendingSuites));
  } finally {
    await Promise.allSettled(
      pendingSuites.map(async suite => (await suite).server.stop()),
    );
  }
}
