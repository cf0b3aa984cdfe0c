import {
  attachComplaintOwnerContract,
  detachComplaintOwnerContract,
  submitComplaintForCitizenContract,
} from '../../../domain/telephone/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import {
  attachComplaintOwner,
  listOwnerAttachmentReads,
} from './attachComplaintOwner';
import { detachComplaintOwner } from './detachComplaintOwner';
import {
  listStaffSubmissionReads,
  submitComplaintForCitizen,
} from './submitComplaintForCitizen';

export const telephoneFeature: ServerFeature = {
  callables: [
    defineCallable(
      submitComplaintForCitizenContract,
      submitComplaintForCitizen,
      listStaffSubmissionReads,
    ),
    defineCallable(detachComplaintOwnerContract, detachComplaintOwner),
    defineCallable(
      attachComplaintOwnerContract,
      attachComplaintOwner,
      listOwnerAttachmentReads,
    ),
  ],
};
