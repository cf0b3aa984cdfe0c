import {
  countExpiredRecordsContract,
  exportPersonalDataContract,
} from '../../domain/personalData/contracts';
import { createCallableClient } from './createCallableClient';

export const exportPersonalData = createCallableClient(
  exportPersonalDataContract,
);
export const countExpiredRecords = createCallableClient(
  countExpiredRecordsContract,
);
