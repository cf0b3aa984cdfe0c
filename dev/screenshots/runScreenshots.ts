import path from 'node:path';
import { LANGUAGES } from '../../domain/language';
import { isPortListening } from '../../scripts/processes/ports';
import { PROJECT_ROOT } from '../../scripts/projectPaths';
import { runScript, ScriptError } from '../../scripts/runScript';
import { runWithEmulators } from '../../scripts/runWithEmulators';
import {
  EMULATOR_ENVIRONMENT,
  EMULATOR_PORTS,
} from '../emulators/emulatorConfig';
import { DATA_SETS } from './dataSets';
import {
  parseScreenshotOptions,
  type ScreenshotOptions,
} from './parseScreenshotOptions';
import { runScenario, type ScenarioOptions } from './runScenario';
import { runWithPreview } from './runWithPreview';
import type { Scenario } from './scenario';

/** Runs scenarios from a queue that workers share, and returns this worker's failure count. */
async function drainQueue(
  queue: Scenario[],
  options: ScenarioOptions,
): Promise<number> {
  let failureCount = 0;
  for (let scenario = queue.shift(); scenario; scenario = queue.shift()) {
    const errors = await runScenario(scenario, options);
    const hasFailed = errors.length > 0;
    console.log(
      `${hasFailed ? 'FAIL' : 'ok  '} ${options.language} ${scenario.name}`,
    );
    errors.forEach(error => console.log(error.replace(/^/gm, '     ')));
    failureCount += hasFailed ? 1 : 0;
  }
  return failureCount;
}

function captureScenarios(
  scenarios: Scenario[],
  options: ScreenshotOptions,
): Promise<void> {
  const { concurrency, data, width } = options;
  return runWithPreview(async preview => {
    let failureCount = 0;
    for (const language of options.language ? [options.language] : LANGUAGES) {
      await DATA_SETS[data].seedData();
      const outputDirectory = path.join(
        PROJECT_ROOT,
        'screenshots',
        `${language}-${width}`,
        data === 'demo' ? '' : data,
      );
      const queue = [...scenarios];
      const workers = Array.from({ length: concurrency }, () =>
        drainQueue(queue, { ...preview, language, width, outputDirectory }),
      );
      for (const workerFailureCount of await Promise.all(workers)) {
        failureCount += workerFailureCount;
      }
    }
    if (failureCount > 0) {
      throw new ScriptError(
        `Failed scenarios: ${failureCount}. See screenshots/*/failures/.`,
      );
    }
  });
}

runScript(async () => {
  const options = parseScreenshotOptions(process.argv.slice(2));
  const substrings = options.only.split(',');
  const scenarios = DATA_SETS[options.data].scenarios.filter(({ name }) =>
    substrings.some(substring => name.includes(substring)),
  );
  if (scenarios.length === 0) {
    throw new ScriptError(`No scenario name matches --only=${options.only}.`);
  }
  if (!options.attach) {
    return runWithEmulators(() => captureScenarios(scenarios, options));
  }
  if (!(await isPortListening(EMULATOR_PORTS.firestore))) {
    throw new ScriptError(
      '--attach requires running emulators. Start npm run dev.',
    );
  }
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  return captureScenarios(scenarios, options);
});
