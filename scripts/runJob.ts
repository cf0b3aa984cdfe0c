import { isValid, parseISO } from 'date-fns';
import { parseArgs } from 'node:util';
import {
  DEMO_PROJECT_ID,
  EMULATOR_PORTS,
} from '../dev/emulators/emulatorConfig';
import { runJobAt } from '../dev/functions/runJobs';
import { createEmulatorContext } from '../dev/seed/createEmulatorContext';
import { jobs } from '../functions/src/features';
import { isPortListening } from './processes/ports';
import { runScript, ScriptError } from './runScript';

const JOB_NAMES = Object.keys(jobs);
const USAGE = `Usage: npm run job -- <name> [--now <ISO 8601>]\nNames: ${JOB_NAMES.join(', ')}`;

runScript(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { now: { type: 'string' } },
  });
  const [jobName] = positionals;
  if (positionals.length !== 1 || !JOB_NAMES.includes(jobName)) {
    throw new ScriptError(USAGE);
  }
  const now = values.now === undefined ? new Date() : parseISO(values.now);
  if (!isValid(now)) {
    throw new ScriptError(`now=${values.now} is not an ISO 8601 time.`);
  }
  if (!(await isPortListening(EMULATOR_PORTS.firestore))) {
    throw new ScriptError('Start the emulators first, with `npm run dev`.');
  }
  createEmulatorContext(DEMO_PROJECT_ID);
  await runJobAt(jobName, now);
  console.log(`Ran job=${jobName} at now=${now.toISOString()}.`);
});
