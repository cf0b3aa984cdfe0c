import { RefusalError, type ServiceAreaDefect } from '../refusal';

export function createDefectError(defect: ServiceAreaDefect): RefusalError {
  return new RefusalError(
    'invalid-service-area',
    `the boundary has defect=${defect}`,
    { field: 'serviceArea', defect },
  );
}
