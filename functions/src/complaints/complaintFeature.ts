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
import { addComplaintReply } from './addComplaintReply';
import { applyBulkAction } from './applyBulkAction';
import {
  advanceComplaintStatus,
  changeComplaintStatus,
} from './changeComplaintStatus';
import { closeResolvedComplaints } from './closeResolvedComplaints';
import { makeComplaintPrivate } from './makeComplaintPrivate';
import { setComplaintSupport } from './setComplaintSupport';
import { submitComplaint } from './submitComplaint';
import { transferComplaint } from './transferComplaint';

export const complaintFeature: ServerFeature = {
  callables: [
    defineCallable(submitComplaintContract, submitComplaint),
    defineCallable(changeComplaintStatusContract, changeComplaintStatus),
    defineCallable(advanceComplaintStatusContract, advanceComplaintStatus),
    defineCallable(addComplaintReplyContract, addComplaintReply),
    defineCallable(applyBulkActionContract, applyBulkAction),
    defineCallable(makeComplaintPrivateContract, makeComplaintPrivate),
    defineCallable(transferComplaintContract, transferComplaint),
    defineCallable(setComplaintSupportContract, setComplaintSupport),
  ],
  jobs: {
    closeResolvedComplaints: {
      schedule: 'every 1 hours',
      runJob: closeResolvedComplaints,
    },
  },
};
