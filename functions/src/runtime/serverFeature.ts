import type { Callable } from './callable';
import type { DocumentTrigger } from './documentTrigger';
import type { ScheduledJob } from './scheduledJob';

/** The server side of one feature. The key of a trigger or job is the name of its deployed function. */
export interface ServerFeature {
  callables?: Callable[];
  triggers?: Record<string, DocumentTrigger>;
  jobs?: Record<string, ScheduledJob>;
}

export function mergeFeatures(
  features: ServerFeature[],
): Required<ServerFeature> {
  return {
    callables: features.flatMap(feature => feature.callables ?? []),
    triggers: Object.assign({}, ...features.map(feature => feature.triggers)),
    jobs: Object.assign({}, ...features.map(feature => feature.jobs)),
  };
}
