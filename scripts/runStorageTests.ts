import { startProcess } from './processes/childProcesses';
import { runScript, ScriptError } from './runScript';
import { runWithEmulators } from './runWithEmulators';

const USAGE =
  'Usage: STORAGE_ACCESS_KEY_ID=<id> STORAGE_SECRET_ACCESS_KEY=<key> [STORAGE_REGION=<region>] npm run test:storage -- <bucket URL> [Jest arguments]';

runScript(async () => {
  const [bucketUrl = '', ...jestArgs] = process.argv.slice(2);
  const { STORAGE_ACCESS_KEY_ID, STORAGE_SECRET_ACCESS_KEY } = process.env;
  if (
    !URL.canParse(bucketUrl) ||
    !STORAGE_ACCESS_KEY_ID ||
    !STORAGE_SECRET_ACCESS_KEY
  ) {
    throw new ScriptError(USAGE);
  }
  return runWithEmulators(
    () =>
      startProcess(
        process.execPath,
        [
          require.resolve('jest/bin/jest'),
          '--config=jest.storage.config.js',
          '--runInBand',
          ...jestArgs,
        ],
        { env: { ...process.env, STORAGE_BUCKET_URL: bucketUrl } },
      ).exitCode,
  );
});
