import { execFile, type ExecFileOptions } from 'node:child_process';
import path from 'node:path';
import { PROJECT_ROOT } from '../projectPaths';
import { ScriptError } from '../runScript';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const REACT_NATIVE_CLI_PATH = path.join(
  PROJECT_ROOT,
  'node_modules/react-native/cli.js',
);

/** Resolves to the tool's stdout. Its output is printed only when it fails. */
export function runTool(
  executablePath: string,
  args: string[],
  options: Pick<ExecFileOptions, 'cwd' | 'env'> = {},
): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(
      executablePath,
      args,
      { cwd: PROJECT_ROOT, maxBuffer: MAX_OUTPUT_BYTES, ...options },
      (error, stdout) => {
        if (error) {
          reject(new ScriptError(`${stdout}\n${error.message}`));
        } else {
          resolve(stdout);
        }
      },
    );
  });
}

export function runReactNativeCli(args: string[]): Promise<string> {
  return runTool(process.execPath, [REACT_NATIVE_CLI_PATH, ...args]);
}
