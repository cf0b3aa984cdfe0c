import {
  attachComplaintOwnerContract,
  detachComplaintOwnerContract,
  submitComplaintForCitizenContract,
} from '../../../domain/telephone/contracts';
import { defineCallable } from '../runtime/callable';
import type { ServerFeature } from '../runtime/serverFeature';
import { attachComplaintOwner } from './attachComplaintOwner';
import { detachComplaintOwner } from './detachComplaintOwner';
import { submitComplaintForCitizen } from './submitComplaintForCitizen';

export const telephoneFeature: ServerFeature = {
  callables: [
    defineCallable(
      submitComplaintForCitizenContract,
      submitComplaintForCitizen,
    ),
    defineCallable(detachComplaintOwnerContract, detachComplaintOwner),
    defineCallable(attachComplaintOwnerContract, attachComplaintOwner),
  ],
};
