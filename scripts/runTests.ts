import { saveIndexUsage } from './indexes/indexUsage';
import { startProcess } from './processes/childProcesses';
import { runScript } from './runScript';
import { runWithEmulators } from './runWithEmulators';

runScript(() =>
  runWithEmulators(async () => {
    const exitCode = await startProcess(process.execPath, [
      require.resolve('jest/bin/jest'),
      ...process.argv.slice(2),
    ]).exitCode;
    await saveIndexUsage();
    return exitCode;
  }),
);
