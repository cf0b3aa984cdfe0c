import { applyBulkActionContract } from '../../../domain/complaints/bulkActions';
import {
  addComplaintReplyContract,
  advanceComplaintStatusContract,
  changeComplaintStatusContract,
  makeComplaintPrivateContract,
  setComplaintSupportContract,
  submitComplaintContract,
  transferComplaintContract,
} from '../../../domain/complaints/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { addComplaintReply, listReplyReads } from './addComplaintReply';
import { applyBulkAction } from './applyBulkAction';
import {
  advanceComplaintStatus,
  changeComplaintStatus,
  listStatusChangeReads,
} from './changeComplaintStatus';
import { closeResolvedComplaints } from './closeResolvedComplaints';
import { makeComplaintPrivate } from './makeComplaintPrivate';
import {
  listComplaintSupportReads,
  setComplaintSupport,
} from './setComplaintSupport';
import { listSubmissionReads, submitComplaint } from './submitComplaint';
import { transferComplaint } from './transferComplaint';

export const complaintFeature: ServerFeature = {
  callables: [
    defineCallable(
      submitComplaintContract,
      submitComplaint,
      listSubmissionReads,
    ),
    defineCallable(
      changeComplaintStatusContract,
      changeComplaintStatus,
      listStatusChangeReads,
    ),
    defineCallable(
      advanceComplaintStatusContract,
      advanceComplaintStatus,
      listStatusChangeReads,
    ),
    defineCallable(
      addComplaintReplyContract,
      addComplaintReply,
      listReplyReads,
    ),
    defineCallable(applyBulkActionContract, applyBulkAction),
    defineCallable(makeComplaintPrivateContract, makeComplaintPrivate),
    defineCallable(transferComplaintContract, transferComplaint),
    defineCallable(
      setComplaintSupportContract,
      setComplaintSupport,
      listComplaintSupportReads,
    ),
  ],
  jobs: {
    closeResolvedComplaints: {
      schedule: 'every 1 hours',
      runJob: closeResolvedComplaints,
    },
  },
};
