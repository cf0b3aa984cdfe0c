import type { Callable } from './callable';
import type { DocumentTrigger } from './documentTrigger';
import { resumeTasks } from './resumeTasks';
import type { ScheduledJob } from './scheduledJob';

/** The server side of one feature. The key of a trigger or job is the name of its deployed function. */
export interface ServerFeature {
  callables?: Callable[];
  triggers?: Record<string, DocumentTrigger>;
  jobs?: Record<string, ScheduledJob>;
}

/** Adds the job `resumeTasks`, which serves the triggers of all `features`. */
export function mergeFeatures(
  features: ServerFeature[],
): Required<ServerFeature> {
  const triggers: Record<string, DocumentTrigger> = Object.assign(
    {},
    ...features.map(feature => feature.triggers),
  );
  const resumeJob: ScheduledJob = {
    schedule: 'every 1 hours',
    runJob: context => resumeTasks(context, Object.values(triggers)),
  };
  return {
    callables: features.flatMap(feature => feature.callables ?? []),
    triggers,
    jobs: Object.assign(
      { resumeTasks: resumeJob },
      ...features.map(feature => feature.jobs),
    ),
  };
}
