import { spawn, type SpawnOptions } from 'node:child_process';
import { constants } from 'node:os';
import { PROJECT_ROOT } from '../projectPaths';

const STOP_TIMEOUT_MS = 20_000;
const TERMINATION_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

export interface ManagedProcess {
  exitCode: Promise<number>;
  isRunning(): boolean;
  stop(): Promise<void>;
}

const managedProcesses: ManagedProcess[] = [];
let isTerminating = false;

async function stopProcessesAndExit(signal: NodeJS.Signals): Promise<void> {
  isTerminating = true;
  await Promise.all(managedProcesses.map(managed => managed.stop()));
  process.exit(128 + constants.signals[signal]);
}

/** Starts a child process that is stopped when this process receives a termination signal. */
export function startProcess(
  command: string,
  args: string[],
  options: SpawnOptions = {},
): ManagedProcess {
  if (managedProcesses.length === 0) {
    TERMINATION_SIGNALS.forEach(signal =>
      process.on(signal, stopProcessesAndExit),
    );
  }
  const child = spawn(command, args, {
    cwd: PROJECT_ROOT,
    stdio: 'inherit',
    ...options,
  });
  const exit = new Promise<number>((resolve, reject) => {
    child.once('error', reject);
    child.once('exit', code => resolve(code ?? 1));
  });
  let hasExited = false;
  const managed: ManagedProcess = {
    // An exit caused by a termination signal is not reported, so callers do not treat it as a crash.
    exitCode: exit.then(code => {
      hasExited = !isTerminating;
      return hasExited ? code : new Promise<never>(() => {});
    }),
    isRunning: () => !hasExited,
    async stop() {
      // Not SIGINT, and only once: after Ctrl-C, a repeated signal makes the
      // Firebase CLI exit without stopping the Firestore emulator.
      if (!child.killed) {
        child.kill('SIGTERM');
      }
      const killTimer = setTimeout(
        () => child.kill('SIGKILL'),
        STOP_TIMEOUT_MS,
      );
      await exit;
      clearTimeout(killTimer);
    },
  };
  managedProcesses.push(managed);
  return managed;
}
