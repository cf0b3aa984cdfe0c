import { runTool } from './runTool';

/** Runs npm on the package in `directory`, which is outside the workspace. */
export function runNpm(directory: string, args: string[]): Promise<string> {
  return runTool(
    'npm',
    [
      ...args,
      `--prefix=${directory}`,
      '--engine-strict',
      '--ignore-scripts',
      '--no-audit',
      '--no-fund',
      '--prefer-offline',
    ],
    { cwd: directory },
  );
}
