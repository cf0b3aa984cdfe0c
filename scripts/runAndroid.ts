import { execFileSync } from 'node:child_process';
import { EMULATOR_PORTS } from '../dev/emulators/emulatorConfig';
import { METRO_PORT } from './devServerPorts';
import { startProcess } from './processes/childProcesses';
import { requireExecutable } from './processes/executables';
import { runScript } from './runScript';

function listDeviceSerials(): string[] {
  const output = execFileSync('adb', ['devices'], { encoding: 'utf8' });
  return [...output.matchAll(/^(\S+)\tdevice\s*$/gm)].map(match => match[1]);
}

/** Makes 127.0.0.1 on each connected device reach Metro and the Firebase emulators. */
function reversePorts(): void {
  for (const serial of listDeviceSerials()) {
    for (const port of [METRO_PORT, ...Object.values(EMULATOR_PORTS)]) {
      execFileSync('adb', [
        '-s',
        serial,
        'reverse',
        `tcp:${port}`,
        `tcp:${port}`,
      ]);
    }
  }
}

runScript(async () => {
  requireExecutable('adb', 'the Android SDK platform tools');
  reversePorts();
  const exitCode = await startProcess('react-native', [
    'run-android',
    '--no-packager',
    ...process.argv.slice(2),
  ]).exitCode;
  // run-android boots an Android emulator when no device was connected.
  reversePorts();
  return exitCode;
});
