import { complaintEventSchema } from '../../../domain/complaints/complaintEvent';
import {
  addComplaintReplyContract,
  changeComplaintStatusContract,
  makeComplaintPrivateContract,
  setComplaintSupportContract,
  submitComplaintContract,
  transferComplaintContract,
} from '../../../domain/complaints/contracts';
import { createCallable } from '../runtime/createCallable';
import { createDocumentTrigger } from '../runtime/createDocumentTrigger';
import { createScheduledJob } from '../runtime/createScheduledJob';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { addComplaintReply } from './addComplaintReply';
import { changeComplaintStatus } from './changeComplaintStatus';
import { closeResolvedComplaints } from './closeResolvedComplaints';
import { makeComplaintPrivate } from './makeComplaintPrivate';
import { notifyComplaintSupporters } from './notifyComplaintSupporters';
import { setComplaintSupport } from './setComplaintSupport';
import { submitComplaint } from './submitComplaint';
import { transferComplaint } from './transferComplaint';

export function createComplaintFunctions(dependencies: ServerDependencies) {
  return {
    submitComplaint: createCallable(
      dependencies,
      submitComplaintContract,
      submitComplaint,
    ),
    changeComplaintStatus: createCallable(
      dependencies,
      changeComplaintStatusContract,
      changeComplaintStatus,
    ),
    addComplaintReply: createCallable(
      dependencies,
      addComplaintReplyContract,
      addComplaintReply,
    ),
    makeComplaintPrivate: createCallable(
      dependencies,
      makeComplaintPrivateContract,
      makeComplaintPrivate,
    ),
    transferComplaint: createCallable(
      dependencies,
      transferComplaintContract,
      transferComplaint,
    ),
    setComplaintSupport: createCallable(
      dependencies,
      setComplaintSupportContract,
      setComplaintSupport,
    ),
    notifyComplaintSupporters: createDocumentTrigger(
      dependencies,
      'complaints/{complaintId}/events/{eventId}',
      complaintEventSchema,
      notifyComplaintSupporters,
    ),
    closeResolvedComplaints: createScheduledJob(
      dependencies,
      'every 1 hours',
      closeResolvedComplaints,
    ),
  };
}
