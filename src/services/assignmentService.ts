import * as z from 'zod';
import {
  colleagueSchema,
  type Colleague,
} from '../../domain/assignments/colleague';
import {
  assignComplaintContract,
  listColleaguesContract,
} from '../../domain/assignments/contracts';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createRequestSource, type ValueSource } from './sources/valueSource';

export const assignComplaint = createCallableClient(assignComplaintContract);
const listColleagues = createCallableClient(listColleaguesContract);

/** Sorted by name. */
export async function fetchColleagues(
  firebase: FirebaseClients,
  departmentId: string,
): Promise<Colleague[]> {
  const { colleagues } = await listColleagues(firebase, { departmentId });
  return colleagues.sort((first, second) =>
    first.displayName.localeCompare(second.displayName),
  );
}

export function createColleaguesSource(
  firebase: FirebaseClients,
  departmentId: string,
): ValueSource<Colleague[]> {
  return createRequestSource(
    `colleagues/${departmentId}`,
    z.array(colleagueSchema),
    () => fetchColleagues(firebase, departmentId),
  );
}
