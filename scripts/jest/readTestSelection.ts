import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { PROJECT_ROOT } from '../projectPaths';
import { ScriptError } from '../runScript';
import { buildJestCommand } from './jestArguments';
import type { TestSelection } from './planTestRun';

const APP_FIXTURE_PATH = 'test/fixtures/testApp.tsx';
const SERVER_FIXTURE_PATH = 'test/fixtures/testServer.ts';

/** Options that would change a query's output or keep it from exiting. */
const OUTPUT_OPTIONS = ['--json', '--watch', '--watchAll'];

/** Asks Jest which files `args` selects, and which fixtures they import, directly or not. */
export async function readTestSelection(
  configPath: string,
  args: string[],
): Promise<TestSelection> {
  async function queryJest(...queryArgs: string[]): Promise<string> {
    try {
      const { stdout } = await promisify(execFile)(
        process.execPath,
        buildJestCommand(configPath, queryArgs),
        { cwd: PROJECT_ROOT },
      );
      return stdout;
    } catch (error) {
      throw new ScriptError((error as Error).message);
    }
  }

  async function listTests(...queryArgs: string[]): Promise<string[]> {
    const output = await queryJest(...queryArgs, '--listTests');
    return output.split('\n').filter(line => line !== '');
  }

  const selectionArgs = args.filter(arg => !OUTPUT_OPTIONS.includes(arg));
  const [configJson, selectedPaths, appTestPaths, serverTestPaths] =
    await Promise.all([
      queryJest(...selectionArgs, '--showConfig'),
      listTests(...selectionArgs),
      listTests('--findRelatedTests', APP_FIXTURE_PATH),
      listTests('--findRelatedTests', SERVER_FIXTURE_PATH),
    ]);
  const { globalConfig } = JSON.parse(configJson) as {
    globalConfig: { maxWorkers: number };
  };
  const countSelected = (testPaths: string[]): number =>
    testPaths.filter(testPath => selectedPaths.includes(testPath)).length;
  return {
    appFileCount: countSelected(appTestPaths),
    serverFileCount: countSelected(serverTestPaths),
    maxWorkerCount: globalConfig.maxWorkers,
  };
}
