import { collection, orderBy, query, where } from 'firebase/firestore';
import {
  complaintSchema,
  type Complaint,
} from '../../domain/complaints/complaint';
import {
  listComplaintTokenGroups,
  matchesComplaintSearch,
  parseSuffixToken,
} from '../../domain/complaints/complaintSearch';
import { parseRefNo } from '../../domain/complaints/referenceNumber';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createNarrowestListSource } from './sources/createNarrowestListSource';
import { getEqualityConstraints } from './sources/getEqualityConstraints';
import {
  compareByTime,
  createListSource,
  type ListSource,
} from './sources/listSource';
import { matchesFilters } from './sources/matchesFilters';

/**
 * Searches every status, and linked duplicates, newest first. `searchText` must have a word.
 * A null `departmentId` selects every department, which only an admin can read.
 */
export function createComplaintSearchSource(
  { firestore }: FirebaseClients,
  departmentId: string | null,
  searchText: string,
): ListSource<Complaint> {
  const complaints = query(
    collection(firestore, 'complaints'),
    ...getEqualityConstraints({ departmentId }),
  );
  // Last digits can start like a year.
  const refNo = parseSuffixToken(searchText) ? null : parseRefNo(searchText);
  const queries = refNo
    ? [query(complaints, where('refNo', '==', refNo))]
    : listComplaintTokenGroups(searchText).map(tokens =>
        query(
          complaints,
          where('searchTokens', 'array-contains-any', tokens),
          orderBy('createdAt', 'desc'),
        ),
      );

  function isMatch(complaint: Complaint): boolean {
    return (
      matchesFilters(complaint, { departmentId, refNo }) &&
      (refNo !== null || matchesComplaintSearch(complaint, searchText))
    );
  }

  return {
    ...createNarrowestListSource(queries, selectedQuery =>
      createListSource(
        `complaintSearch/${refNo ?? searchText}`,
        complaintSchema,
        selectedQuery,
        isMatch,
      ),
    ),
    localQuery: { isMatch, compareItems: compareByTime('createdAt', 'desc') },
  };
}
