import * as z from 'zod';
import {
  colleagueSchema,
  type Colleague,
} from '../../domain/assignments/colleague';
import type { FirebaseClients } from '../platform/AppDependencies';
import { fetchColleagues } from './assignmentService';
import { fetchQueueCount } from './complaintQueueService';
import { buildQueueQuery, type QueueRouteParams } from './queueQuery';
import { createRequestSource, type ValueSource } from './sources/valueSource';

const colleagueWorkloadSchema = colleagueSchema.extend({
  openCount: z.number(),
  overdueCount: z.number(),
});

export type ColleagueWorkload = z.infer<typeof colleagueWorkloadSchema>;

const teamWorkloadSchema = z.object({
  colleagues: z.array(colleagueWorkloadSchema),
  countByView: z.object({
    open: z.number(),
    unassigned: z.number(),
    overdue: z.number(),
  }),
});

export type TeamWorkload = z.infer<typeof teamWorkloadSchema>;

async function fetchTeamWorkload(
  firebase: FirebaseClients,
  departmentId: string,
): Promise<TeamWorkload> {
  function fetchViewCount(params: QueueRouteParams): Promise<number> {
    return fetchQueueCount(
      firebase,
      buildQueueQuery({ ...params, departmentId }),
    );
  }

  async function addCounts(colleague: Colleague): Promise<ColleagueWorkload> {
    const [openCount, overdueCount] = await Promise.all([
      fetchViewCount({ view: 'open', assigneeId: colleague.id }),
      fetchViewCount({ view: 'overdue', assigneeId: colleague.id }),
    ]);
    return { ...colleague, openCount, overdueCount };
  }

  const [colleagues, open, unassigned, overdue] = await Promise.all([
    fetchColleagues(firebase, departmentId),
    fetchViewCount({ view: 'open' }),
    fetchViewCount({ view: 'unassigned' }),
    fetchViewCount({ view: 'overdue' }),
  ]);
  return {
    colleagues: await Promise.all(colleagues.map(addCounts)),
    countByView: { open, unassigned, overdue },
  };
}

/** Each count uses the query of the queue view that it opens. */
export function createTeamWorkloadSource(
  firebase: FirebaseClients,
  departmentId: string,
): ValueSource<TeamWorkload> {
  return createRequestSource(
    `teamWorkload/${departmentId}`,
    teamWorkloadSchema,
    () => fetchTeamWorkload(firebase, departmentId),
  );
}
