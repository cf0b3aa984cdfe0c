import { rmSync } from 'node:fs';
import path from 'node:path';
import type { ConsoleMessage } from 'playwright-core';
import type { Language } from '../../domain/language';
import { EMULATOR_PORTS } from '../emulators/emulatorConfig';
import { createScenarioDriver } from './createScenarioDriver';
import type { Preview } from './runWithPreview';
import type { Scenario } from './scenario';

const VIEWPORT_HEIGHT = 844;
const ACTION_TIMEOUT_MS = 8000;
const PREFERENCES_STORAGE_KEY = 'jiwar/v1/preferences';
const SESSION_STORAGE_KEY = 'jiwar/v1/session';

export interface ScenarioOptions extends Preview {
  language: Language;
  width: number;
  outputDirectory: string;
}

/** Chromium logs every 4xx response as an error, but the app handles a callable's refusal. */
function isCallableRefusal(message: ConsoleMessage): boolean {
  return (
    message.location().url.includes(`:${EMULATOR_PORTS.functions}/`) &&
    /status of 4\d\d/.test(message.text())
  );
}

/** Runs `scenario` in a new browser context and returns its error messages. */
export async function runScenario(
  scenario: Scenario,
  { browser, origin, language, width, outputDirectory }: ScenarioOptions,
): Promise<string[]> {
  const preferences = { language, hasOnboarded: scenario.hasOnboarded ?? true };
  const context = await browser.newContext({
    viewport: { width, height: VIEWPORT_HEIGHT },
    timezoneId: 'Asia/Muscat',
    reducedMotion: 'reduce',
    storageState: {
      cookies: [],
      origins: [
        {
          origin,
          localStorage: [
            {
              name: PREFERENCES_STORAGE_KEY,
              value: JSON.stringify(preferences),
            },
          ],
        },
      ],
    },
  });
  const page = await context.newPage();
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.on('console', message => {
    if (message.type() === 'error' && !isCallableRefusal(message)) {
      errors.push(`console.error: ${message.text()}`);
    }
  });

  try {
    await page.goto(`${origin}/app.html?uid=${scenario.uid ?? ''}`);
    if (scenario.uid) {
      // The app shows the guest's screens until it has loaded and stored the profile.
      await page.waitForFunction(
        key => localStorage.getItem(key),
        SESSION_STORAGE_KEY,
      );
    }
    // The navigator subscribes to deep links when its first screen is mounted.
    await page.getByRole('button').first().waitFor();
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
    await scenario.run(createScenarioDriver(page, language, outputDirectory));
  } catch (error) {
    errors.push(String(error));
  }

  const failurePath = path.join(
    outputDirectory,
    'failures',
    `${scenario.name}.png`,
  );
  rmSync(failurePath, { force: true });
  if (errors.length > 0) {
    await page
      .screenshot({ path: failurePath })
      .catch(error => errors.push(String(error)));
  }
  const distinctErrors = [...new Set(errors)];
  await context.close();
  return distinctErrors;
}
