import {
  DEMO_PROJECT_ID,
  getHandlerProjectId,
  type EmulatorPorts,
} from '../../dev/emulators/emulatorConfig';
import { runWithIsolatedEmulators } from '../emulators/runWithIsolatedEmulators';
import { saveIndexUsage, type EmulatedProject } from '../indexes/indexUsage';
import { startProcess } from '../processes/childProcesses';
import { buildJestCommand, setMaxWorkers } from './jestArguments';
import { planTestRun } from './planTestRun';
import { readTestSelection } from './readTestSelection';

/** With one of these, Jest runs no test. */
const INFORMATION_OPTIONS = [
  '--help',
  '-h',
  '--version',
  '--listTests',
  '--showConfig',
  '--clearCache',
];

/** The projects of the screen and handler tests. The rules tests run queries that the product does not. */
function listProductProjects(
  portsByWorker: EmulatorPorts[],
): EmulatedProject[] {
  return portsByWorker.flatMap((ports, workerIndex) =>
    [DEMO_PROJECT_ID, getHandlerProjectId(workerIndex + 1)].map(projectId => ({
      projectId,
      firestorePort: ports.firestore,
    })),
  );
}

/** Runs Jest with the emulators that the selected tests need. Resolves to its exit code. */
export async function runJest(
  configPath: string,
  args: string[],
): Promise<number> {
  function startJest(
    jestArgs: string[],
    environment: Record<string, string> = {},
  ): Promise<number> {
    return startProcess(
      process.execPath,
      buildJestCommand(configPath, jestArgs),
      {
        env: { ...process.env, ...environment },
      },
    ).exitCode;
  }

  if (args.some(arg => INFORMATION_OPTIONS.includes(arg))) {
    return startJest(args);
  }
  const selection = await readTestSelection(configPath, args);
  const { workerCount, suiteCount, emulatorNames } = planTestRun(selection);
  if (suiteCount === 0) {
    return startJest(args);
  }
  return runWithIsolatedEmulators(suiteCount, emulatorNames, async suites => {
    const suitesByWorker = Array.from(
      { length: workerCount },
      (_, workerIndex) => suites[workerIndex % suiteCount],
    );
    const portsByWorker = suitesByWorker.map(suite => suite.ports);
    const exitCode = await startJest(
      workerCount < selection.maxWorkerCount
        ? setMaxWorkers(args, workerCount)
        : args,
      {
        TEST_EMULATOR_PORTS: JSON.stringify(portsByWorker),
        TEST_FIRESTORE_LOG_PATHS: JSON.stringify(
          suitesByWorker.map(suite => suite.firestoreLogPath),
        ),
      },
    );
    await saveIndexUsage(listProductProjects(portsByWorker));
    return exitCode;
  });
}
