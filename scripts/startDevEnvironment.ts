import { TEST_ACCOUNTS } from '../dev/testAccounts';
import { METRO_PORT, PREVIEW_PORT } from './devServerPorts';
import { startProcess, type ManagedProcess } from './processes/childProcesses';
import { isPortListening, requireFreePorts } from './processes/ports';
import { startServer } from './processes/startServer';
import { runScript, ScriptError } from './runScript';
import { runWithEmulators } from './runWithEmulators';

/** A long trigger or job must not block the app's calls. */
const CONCURRENT_INVOCATIONS = { FUNCTIONS_EMULATOR_PARALLEL: '4' };

async function seedEmulators(): Promise<void> {
  const exitCode = await startProcess('tsx', ['dev/seed/runSeed.ts']).exitCode;
  if (exitCode !== 0) {
    throw new ScriptError(`The seed failed with exitCode=${exitCode}.`);
  }
}

function startMetro(): Promise<ManagedProcess> {
  return startServer({
    name: 'metro',
    command: 'react-native',
    args: ['start', `--port=${METRO_PORT}`, '--no-interactive'],
    isReady: () => isPortListening(METRO_PORT),
  });
}

function startPreview(): Promise<ManagedProcess> {
  return startServer({
    name: 'preview',
    command: 'vite',
    args: [
      'dev/preview',
      '--host=127.0.0.1',
      `--port=${PREVIEW_PORT}`,
      '--strictPort',
    ],
    isReady: () => isPortListening(PREVIEW_PORT),
  });
}

function printSummary(): void {
  console.log(`\nPreview:  http://127.0.0.1:${PREVIEW_PORT}`);
  console.log('Phone:    npm run android, or npm run ios, in another terminal');
  console.log('Logs:     .firebase/*.log');
  console.log('\nTest accounts (the dev toolbar shows the SMS code):');
  for (const { phone, uid } of TEST_ACCOUNTS) {
    console.log(`  ${phone}  ${uid}`);
  }
  console.log('\nPress Ctrl-C to stop.');
}

runScript(async () => {
  await requireFreePorts({ Metro: METRO_PORT, preview: PREVIEW_PORT });
  await runWithEmulators(async emulators => {
    const servers = [emulators];
    try {
      await seedEmulators();
      servers.push(await startMetro());
      servers.push(await startPreview());
      printSummary();
      const exitCode = await Promise.race(
        servers.map(server => server.exitCode),
      );
      throw new ScriptError(
        `A server stopped with exitCode=${exitCode}. See .firebase/*.log.`,
      );
    } finally {
      await Promise.all(servers.map(server => server.stop()));
    }
  }, CONCURRENT_INVOCATIONS);
});
