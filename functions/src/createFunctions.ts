import type { CallableOptions } from 'firebase-functions/https';
import { callables, jobs, triggers } from './features';
import { createLegalPageFunction } from './legal/createLegalPageFunction';
import { createOpen311Function } from './open311/createOpen311Function';
import { createCallableFunctions } from './runtime/callableFunctions';
import { createTriggerFunction } from './runtime/documentTrigger';
import { createJobFunction } from './runtime/scheduledJob';
import type { ServerDependencies } from './runtime/serverDependencies';
import { createShareFunction } from './sharing/createShareFunction';

/** Returns the deployed functions by name. */
export function createFunctions(
  dependencies: ServerDependencies,
  apiOptions: CallableOptions = {},
): Record<string, unknown> {
  const functions: Record<string, unknown> = {
    ...createCallableFunctions(dependencies, callables, apiOptions),
    // Each of these imports its handler at its first request, so that no other function loads it.
    getLegalPage: createLegalPageFunction(dependencies),
    open311: createOpen311Function(dependencies),
    share: createShareFunction(dependencies),
  };
  for (const [name, trigger] of Object.entries(triggers)) {
    functions[name] = createTriggerFunction(dependencies, trigger);
  }
  for (const [name, job] of Object.entries(jobs)) {
    functions[name] = createJobFunction(dependencies, job);
  }
  return functions;
}
