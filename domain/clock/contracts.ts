import * as z from 'zod';
import {
  emptyInputSchema,
  type PublicCallableContract,
} from '../callableContract';

export const getServerTimeContract = {
  name: 'getServerTime',
  allowedRoles: 'everyone',
  inputSchema: emptyInputSchema,
  resultSchema: z.object({ timeMs: z.number() }),
} satisfies PublicCallableContract;
