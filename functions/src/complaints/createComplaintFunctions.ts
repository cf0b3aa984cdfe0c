import { submitComplaintContract } from '../../../domain/complaints/contracts';
import { createCallable } from '../runtime/createCallable';
import type { ServerDependencies } from '../runtime/serverDependencies';
import { submitComplaint } from './submitComplaint';

export function createComplaintFunctions(dependencies: ServerDependencies) {
  return {
    submitComplaint: createCallable(
      dependencies,
      submitComplaintContract,
      submitComplaint,
    ),
  };
}
