import { complaintSchema } from '../../../domain/complaints/complaint';
import { buildComplaintSearchTokens } from '../../../domain/complaints/complaintSearch';
import { parseDocument } from '../database/documents';
import type { Migration } from './migration';

export const addComplaintSearchTokens: Migration = {
  number: 11,
  description: 'Add search tokens to complaints',
  collectionId: 'complaints',
  computeFields: snapshot => ({
    searchTokens: buildComplaintSearchTokens(
      parseDocument(complaintSchema, snapshot),
    ),
  }),
};
