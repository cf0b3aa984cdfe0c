import { existsSync } from 'node:fs';
import { chromium, type Browser } from 'playwright-core';
import { findExecutable } from './processes/executables';
import { ScriptError } from './runScript';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export async function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(findExecutable).find(Boolean);
  if (!executablePath || !existsSync(executablePath)) {
    throw new ScriptError(
      'Missing prerequisite: Chromium. Add it to PATH or set CHROMIUM_PATH to its executable.',
    );
  }
  return chromium.launch({
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-gpu',
      '--disable-quic',
      '--disable-sync',
      '--no-first-run',
    ],
  });
}
