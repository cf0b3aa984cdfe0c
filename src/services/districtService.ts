import { doc } from 'firebase/firestore';
import {
  DISTRICT_BOUNDARIES_PATH,
  DISTRICT_INDEX_PATH,
  districtIndexSchema,
  storedBoundariesSchema,
  type DistrictIndex,
  type StoredBoundaries,
} from '../../domain/districts/district';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createDocumentSource, type ValueSource } from './sources/valueSource';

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
