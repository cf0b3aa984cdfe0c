import {
  getPublicModificationTime,
  publicComplaintSchema,
} from '../../../domain/complaints/publicComplaint';
import { parseDocument } from '../database/documents';
import type { Migration } from './migration';

/** A keyless Open311 request with `updated_after` filters on this field. */
export const addPublicModificationTimes: Migration = {
  number: 16,
  description: 'Add the time of the last change to public complaints',
  collectionId: 'publicComplaints',
  computeFields: snapshot => ({
    publicModifiedAt: getPublicModificationTime(
      parseDocument(publicComplaintSchema, snapshot),
    ),
  }),
};

/** A keyed Open311 request with `updated_after` filters on this field. */
export const addModificationTimes: Migration = {
  number: 22,
  description: 'Add the time of the last change to complaints',
  collectionId: 'complaints',
  computeFields: snapshot => ({
    modifiedAt: snapshot.get('modifiedAt') ?? snapshot.get('updatedAt'),
  }),
};
