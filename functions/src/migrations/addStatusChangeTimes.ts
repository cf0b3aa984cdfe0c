import {
  getStatusChangeTime,
  publicComplaintSchema,
} from '../../../domain/complaints/publicComplaint';
import { parseDocument } from '../database/documents';
import type { Migration } from './migration';

/** A keyless Open311 request with `updated_after` filters on this field. */
export const addStatusChangeTimes: Migration = {
  number: 16,
  description: 'Add the time of the last status change to public complaints',
  collectionId: 'publicComplaints',
  computeFields: snapshot => ({
    statusChangedAt: getStatusChangeTime(
      parseDocument(publicComplaintSchema, snapshot),
    ),
  }),
};
