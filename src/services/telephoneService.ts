import {
  attachComplaintOwnerContract,
  detachComplaintOwnerContract,
  submitComplaintForCitizenContract,
} from '../../domain/telephone/contracts';
import { createCallableClient } from './createCallableClient';

export const submitComplaintForCitizen = createCallableClient(
  submitComplaintForCitizenContract,
);
export const detachComplaintOwner = createCallableClient(
  detachComplaintOwnerContract,
);
export const attachComplaintOwner = createCallableClient(
  attachComplaintOwnerContract,
);
