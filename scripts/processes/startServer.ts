import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { OUTPUT_DIRECTORY, PROJECT_ROOT } from '../projectPaths';
import { ScriptError } from '../runScript';
import { startProcess, type ManagedProcess } from './childProcesses';

const START_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

interface ServerOptions {
  /** Identifies the server in error messages and names its log file. */
  name: string;
  command: string;
  args: string[];
  environment?: Record<string, string>;
  workingDirectory?: string;
  isReady(log: string): boolean | Promise<boolean>;
}

/** Starts a server with its output in a log file, and resolves when it is ready. */
export async function startServer({
  name,
  command,
  args,
  environment,
  workingDirectory = PROJECT_ROOT,
  isReady,
}: ServerOptions): Promise<ManagedProcess> {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const logPath = path.join(OUTPUT_DIRECTORY, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  const server = startProcess(command, args, {
    cwd: workingDirectory,
    env: { ...process.env, ...environment },
    stdio: ['ignore', logDescriptor, logDescriptor],
  });
  closeSync(logDescriptor);

  const deadline = Date.now() + START_TIMEOUT_MS;
  try {
    while (!(await isReady(readFileSync(logPath, 'utf8')))) {
      if (!server.isRunning() || Date.now() > deadline) {
        throw new ScriptError(`Failed to start ${name}. See ${logPath}.`);
      }
      await sleep(POLL_INTERVAL_MS);
    }
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
