import assert from 'node:assert/strict';
import path from 'node:path';
import { runScenario } from '../../dev/screenshots/runScenario';
import {
  COMPLAINT_TEXTS,
  SUBMISSION_SCENARIO,
} from '../../dev/screenshots/scenarios/wizardScenarios';
import { launchChromium } from '../../scripts/chromium';
import { PREVIEW_PORT } from '../../scripts/devServerPorts';
import { startServer } from '../../scripts/processes/startServer';
import { OUTPUT_DIRECTORY } from '../../scripts/projectPaths';
import { runScript } from '../../scripts/runScript';

const REPLY_TEXT = 'A crew will repair it on Sunday.';

const officerAnswersScenario = {
  name: 'officer-answers',
  uid: 'officer-roads',
  async run({ pressControl, fill, waitForText }) {
    await pressControl('Filter and sort');
    await pressControl('Newest first');
    await pressControl('Show complaints');
    await pressControl(COMPLAINT_TEXTS.en.title);
    await pressControl('Mark received');
    await waitForText('Start work');
    await pressControl('Reply');
    await fill('Write a reply', REPLY_TEXT);
    await pressControl('Send');
    await waitForText('Reply sent');
  },
};

const citizenReadsScenario = {
  name: 'citizen-reads',
  uid: SUBMISSION_SCENARIO.uid,
  async run({ pressControl, waitForText }) {
    await pressControl('Complaints');
    await pressControl(COMPLAINT_TEXTS.en.title);
    await waitForText(REPLY_TEXT);
  },
};

async function runScenarios() {
  const browser = await launchChromium();
  const options = {
    browser,
    origin: `http://127.0.0.1:${PREVIEW_PORT}`,
    language: 'en',
    width: 390,
    outputDirectory: path.join(OUTPUT_DIRECTORY, 'smoke-test'),
  };
  try {
    for (const scenario of [
      SUBMISSION_SCENARIO,
      officerAnswersScenario,
      citizenReadsScenario,
    ]) {
      assert.deepEqual(await runScenario(scenario, options), []);
    }
  } finally {
    await browser.close();
  }
}

runScript(async () => {
  const devEnvironment = await startServer({
    name: 'dev',
    command: process.execPath,
    args: ['--import', 'tsx', 'scripts/startDevEnvironment.ts'],
    isReady: log => log.includes('Press Ctrl-C'),
  });
  try {
    await runScenarios();
    console.log(
      'A citizen filed a complaint and an officer answered it, with no console error.',
    );
  } finally {
    await devEnvironment.stop();
  }
});
