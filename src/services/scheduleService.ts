import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import * as z from 'zod';
import {
  bulkCancellationSchema,
  type BulkCancellation,
} from '../../domain/appointments/bulkCancellation';
import {
  officeClosureSchema,
  type OfficeClosure,
} from '../../domain/appointments/officeClosure';
import {
  deleteOfficeClosureContract,
  deleteServiceContract,
  saveOfficeClosureContract,
  saveOpeningHoursContract,
  saveServiceContract,
} from '../../domain/appointments/scheduleContracts';
import { serviceSchema, type Service } from '../../domain/appointments/service';
import {
  slotTemplateSchema,
  type SlotTemplate,
} from '../../domain/appointments/slotTemplate';
import type { FirebaseClients } from '../platform/AppDependencies';
import { createCallableClient } from './createCallableClient';
import { fetchCount } from './sources/fetchQuery';
import { createListSource, type ListSource } from './sources/listSource';
import { repeatOnChange } from './sources/repeatOnChange';
import {
  createDocumentSource,
  createQuerySource,
  createRequestSource,
  type ValueSource,
} from './sources/valueSource';

export const saveService = createCallableClient(saveServiceContract);
export const deleteService = createCallableClient(deleteServiceContract);
export const saveOpeningHours = createCallableClient(saveOpeningHoursContract);
export const saveOfficeClosure = createCallableClient(
  saveOfficeClosureContract,
);
export const deleteOfficeClosure = createCallableClient(
  deleteOfficeClosureContract,
);

export function createServicesSource({
  firestore,
}: FirebaseClients): ValueSource<Service[]> {
  return createQuerySource(
    'serviceList',
    serviceSchema,
    collection(firestore, 'services'),
  );
}

export function createServiceSource(
  { firestore }: FirebaseClients,
  serviceId: string,
): ValueSource<Service | null> {
  return createDocumentSource(
    doc(firestore, 'services', serviceId),
    serviceSchema,
  );
}

export function createSlotTemplatesSource(
  { firestore }: FirebaseClients,
  serviceId: string,
): ValueSource<SlotTemplate[]> {
  return createQuerySource(
    `openingHours/${serviceId}`,
    slotTemplateSchema,
    query(
      collection(firestore, 'slotTemplates'),
      where('serviceId', '==', serviceId),
    ),
  );
}

export function createClosureListSource({
  firestore,
}: FirebaseClients): ListSource<OfficeClosure> {
  return createListSource(
    'closureList',
    officeClosureSchema,
    query(
      collection(firestore, 'officeClosures'),
      orderBy('startDate', 'desc'),
    ),
  );
}

export function createClosureSource(
  { firestore }: FirebaseClients,
  closureId: string,
): ValueSource<OfficeClosure | null> {
  return createDocumentSource(
    doc(firestore, 'officeClosures', closureId),
    officeClosureSchema,
  );
}

export function createBulkCancellationListSource({
  firestore,
}: FirebaseClients): ListSource<BulkCancellation> {
  return createListSource(
    'bulkCancellationList',
    bulkCancellationSchema,
    query(
      collection(firestore, 'bulkCancellations'),
      orderBy('createdAt', 'desc'),
    ),
  );
}

export function createFailedSmsCountSource(
  { firestore }: FirebaseClients,
  causeId: string,
): ValueSource<number> {
  const failedSms = query(
    collection(firestore, 'queuedSms'),
    where('causeId', '==', causeId),
    where('status', '==', 'failed'),
  );
  return repeatOnChange(
    createRequestSource(`failedSmsCount/${causeId}`, z.number(), () =>
      fetchCount(failedSms),
    ),
    [query(failedSms, limit(1))],
  );
}
