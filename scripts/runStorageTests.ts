import { runJest } from './jest/runJest';
import { runScript, ScriptError } from './runScript';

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
  process.env.STORAGE_BUCKET_URL = bucketUrl;
  return runJest('jest.storage.config.js', ['--runInBand', ...jestArgs]);
});
