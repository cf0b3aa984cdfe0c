import { doc } from 'firebase/firestore';
import {
  deleteDistrictContract,
  importDistrictsContract,
  saveDistrictContract,
} from '../../domain/districts/contracts';
import {
  DISTRICT_BOUNDARIES_PATH,
  DISTRICT_INDEX_PATH,
  districtIndexSchema,
  storedBoundariesSchema,
  type DistrictIndex,
  type StoredBoundaries,
} from '../../domain/districts/district';
import {
  districtBackfillSchema,
  type DistrictBackfill,
} from '../../domain/districts/districtBackfill';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { createDocumentSource, type ValueSource } from './sources/valueSource';

export const saveDistrict = createCallableClient(saveDistrictContract);
export const deleteDistrict = createCallableClient(deleteDistrictContract);
export const importDistricts = createCallableClient(importDistrictsContract);

export function createDistrictIndexSource({
  firestore,
}: FirebaseClients): ValueSource<DistrictIndex | null> {
  return {
    ...createDocumentSource(
      doc(firestore, DISTRICT_INDEX_PATH),
      districtIndexSchema,
    ),
    isSharedAcrossAccounts: true,
  };
}

export function createDistrictBoundariesSource({
  firestore,
}: FirebaseClients): ValueSource<StoredBoundaries | null> {
  return {
    ...createDocumentSource(
      doc(firestore, DISTRICT_BOUNDARIES_PATH),
      storedBoundariesSchema,
    ),
    isSharedAcrossAccounts: true,
  };
}

export function createDistrictBackfillSource(
  { firestore }: FirebaseClients,
  backfillId: string,
): ValueSource<DistrictBackfill | null> {
  return {
    ...createDocumentSource(
      doc(firestore, 'districtBackfills', backfillId),
      districtBackfillSchema,
    ),
    isPersisted: false,
  };
}
