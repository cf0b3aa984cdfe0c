import {
  collection,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  where,
  type Query,
} from 'firebase/firestore';
import * as z from 'zod';
import type { FirebaseClients } from '../platform/AppDependencies';
import { fetchColleagues } from './assignmentService';
import { fetchQueueCount } from './complaintQueueService';
import { awaitResponse } from './errors';
import { queryCases } from './moderationService';
import { buildQueueQuery } from './queueQuery';
import { fetchCount } from './sources/fetchQuery';
import { repeatOnChange } from './sources/repeatOnChange';
import { createRequestSource, type ValueSource } from './sources/valueSource';

const queueSizesSchema = z.object({
  openComplaints: z.number(),
  openReports: z.number(),
  openTickets: z.number(),
});

/** `notSignedIn` means that none of the department's officers has ever signed in. A suspended officer does not count. */
const staffingSchema = z.enum(['unstaffed', 'notSignedIn', 'staffed']);
type Staffing = z.infer<typeof staffingSchema>;
export type StaffingByDepartmentId = Record<string, Staffing>;

function queryLatestUpdate(
  { firestore }: FirebaseClients,
  collectionId: string,
): Query {
  return query(
    collection(firestore, collectionId),
    orderBy('updatedAt', 'desc'),
    limit(1),
  );
}

export function createQueueSizesSource(
  firebase: FirebaseClients,
): ValueSource<z.infer<typeof queueSizesSchema>> {
  const source = createRequestSource(
    'queueSizes',
    queueSizesSchema,
    async () => {
      const [openComplaints, openReports, openTickets] = await Promise.all([
        fetchQueueCount(firebase, buildQueueQuery({})),
        fetchCount(queryCases(firebase, 'open')),
        fetchCount(
          query(
            collection(firebase.firestore, 'supportTickets'),
            where('status', '==', 'open'),
          ),
        ),
      ]);
      return { openComplaints, openReports, openTickets };
    },
  );
  return repeatOnChange(source, [
    queryLatestUpdate(firebase, 'complaints'),
    queryLatestUpdate(firebase, 'supportTickets'),
    query(queryCases(firebase, 'open'), orderBy('openedAt', 'desc'), limit(1)),
    query(
      queryCases(firebase, 'closed'),
      orderBy('closedAt', 'desc'),
      limit(1),
    ),
  ]);
}

async function fetchStaffing(
  { firestore }: FirebaseClients,
  departmentId: string,
): Promise<Staffing> {
  const { docs } = await awaitResponse(
    getDocsFromServer(
      query(
        collection(firestore, 'users'),
        where('departmentId', '==', departmentId),
        where('suspended', '==', false),
        // `displayName` is empty until the first sign-in, so those accounts sort last.
        orderBy('displayName', 'desc'),
        limit(1),
      ),
    ),
  );
  if (docs.length === 0) {
    return 'unstaffed';
  }
  return docs[0].get('displayName') ? 'staffed' : 'notSignedIn';
}

export function createStaffingSource(
  firebase: FirebaseClients,
  departmentIds: string[],
): ValueSource<StaffingByDepartmentId> {
  return createRequestSource(
    `staffing/${departmentIds.join()}`,
    z.record(z.string(), staffingSchema),
    async () =>
      Object.fromEntries(
        await Promise.all(
          departmentIds.map(async id => [
            id,
            await fetchStaffing(firebase, id),
          ]),
        ),
      ),
  );
}

/** The size of each department's open queue, by `departmentId`. */
export function createOpenCountsSource(
  firebase: FirebaseClients,
  departmentIds: string[],
): ValueSource<Record<string, number>> {
  const source = createRequestSource(
    `openCounts/${departmentIds.join()}`,
    z.record(z.string(), z.number()),
    async () =>
      Object.fromEntries(
        await Promise.all(
          departmentIds.map(async departmentId => [
            departmentId,
            await fetchQueueCount(firebase, buildQueueQuery({ departmentId })),
          ]),
        ),
      ),
  );
  return repeatOnChange(source, [queryLatestUpdate(firebase, 'complaints')]);
}

const departmentLoadSchema = z.object({
  openCount: z.number(),
  /** The officers who have signed in and are not suspended. */
  officerIds: z.array(z.string()),
});

export function createDepartmentLoadSource(
  firebase: FirebaseClients,
  departmentId: string,
): ValueSource<z.infer<typeof departmentLoadSchema>> {
  return {
    ...createRequestSource(
      `departmentLoad/${departmentId}`,
      departmentLoadSchema,
      async () => {
        const [openCount, officers] = await Promise.all([
          fetchQueueCount(firebase, buildQueueQuery({ departmentId })),
          fetchColleagues(firebase, departmentId),
        ]);
        return {
          openCount,
          officerIds: officers
            .filter(({ displayName }) => displayName !== '')
            .map(({ id }) => id),
        };
      },
    ),
    isPersisted: false,
  };
}
