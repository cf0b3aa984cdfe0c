import {
  getComplaintOwnerPhoneContract,
  reviseComplaintDueDateContract,
  updateComplaintDetailsContract,
} from '../../domain/fieldWork/contracts';
import { createCallableClient } from './createCallableClient';

export const updateComplaintDetails = createCallableClient(
  updateComplaintDetailsContract,
);
export const reviseComplaintDueDate = createCallableClient(
  reviseComplaintDueDateContract,
);
export const getComplaintOwnerPhone = createCallableClient(
  getComplaintOwnerPhoneContract,
);
