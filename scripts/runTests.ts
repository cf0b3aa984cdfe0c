import { saveIndexUsage } from './indexes/indexUsage';
import { startProcess } from './processes/childProcesses';
import { runScript } from './runScript';
import { runWithEmulators } from './runWithEmulators';

runScript(() =>
  runWithEmulators(async () => {
    const jestArgs = ['--runInBand', ...process.argv.slice(2)];
    const exitCode = await startProcess(process.execPath, [
      require.resolve('jest/bin/jest'),
      ...jestArgs,
    ]).exitCode;
    await saveIndexUsage();
    return exitCode;
  }),
);
