import {
  getComplaintOwnerPhoneContract,
  reviseComplaintDueDateContract,
  updateComplaintDetailsContract,
} from '../../../domain/fieldWork/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { getComplaintOwnerPhone } from './getComplaintOwnerPhone';
import { reviseComplaintDueDate } from './reviseComplaintDueDate';
import { updateComplaintDetails } from './updateComplaintDetails';

export const fieldWorkFeature: ServerFeature = {
  callables: [
    defineCallable(updateComplaintDetailsContract, updateComplaintDetails),
    defineCallable(reviseComplaintDueDateContract, reviseComplaintDueDate),
    defineCallable(getComplaintOwnerPhoneContract, getComplaintOwnerPhone),
  ],
};
