import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import jestConfig from '../../jest.config';
import { buildJestCommand } from '../../scripts/jest/jestArguments';
import { PROJECT_ROOT } from '../../scripts/projectPaths';

let exitCode;
let results;

beforeAll(() => {
  const config = {
    ...jestConfig.projects.find(project => project.displayName === 'app'),
    rootDir: PROJECT_ROOT,
    testMatch: ['<rootDir>/test/scripts/streamErrorRetry.scenario.ts'],
  };
  const logDirectory = mkdtempSync(path.join(tmpdir(), 'jiwar-log-'));
  const logPath = path.join(logDirectory, 'firestore-debug.log');
  writeFileSync(logPath, '');
  const env = {
    ...process.env,
    TEST_FIRESTORE_LOG_PATHS: JSON.stringify([logPath]),
  };
  const { status, stdout } = spawnSync(
    process.execPath,
    buildJestCommand(JSON.stringify(config), ['--json', '--forceExit']),
    { encoding: 'utf8', env },
  );
  rmSync(logDirectory, { recursive: true });
  exitCode = status;
  results = JSON.parse(stdout).testResults[0].assertionResults;
});

function getResult(title) {
  return results.find(result => result.title === title);
}

test.each([
  ['no failure', 'passed', 1],
  ['a failed assertion', 'failed', 1],
  ['a missing assertion', 'failed', 1],
  ['a failed hook', 'failed', 1],
  ['another gRPC error', 'failed', 1],
  ['a stream error', 'passed', 2],
  ['a reset stream', 'passed', 2],
  ['a stream error, then a failed assertion', 'failed', 2],
  ['three stream errors', 'failed', 3],
  ['a write that the emulator failed', 'passed', 2],
  ['an emulator lock timeout', 'passed', 2],
  ['a denied request', 'failed', 1],
])('a test with %s has %s after %i attempts', (title, status, invocations) => {
  expect(getResult(title)).toMatchObject({ status, invocations });
});

test('a failure that is not retried is reported once, and fails the run', () => {
  expect(getResult('a failed assertion')).toMatchObject({
    failureMessages: [expect.stringContaining('actual')],
    retryReasons: [],
  });
  expect(exitCode).toBe(1);
});
