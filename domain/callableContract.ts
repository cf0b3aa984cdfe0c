import * as z from 'zod';
import type { Role } from './users/user';

/** The part of a callable that the app and the server share. */
export interface CallableContract {
  name: string;
  inputSchema: z.ZodType;
  resultSchema: z.ZodType;
}

/** A callable that guests can also call. */
export interface PublicCallableContract extends CallableContract {
  allowedRoles: 'everyone';
}

export interface AuthenticatedCallableContract extends CallableContract {
  allowedRoles: readonly Role[];
  /** Suspended accounts are refused unless this is true. */
  isAllowedWhenSuspended?: true;
  /** Required if a transaction of the handler can write the caller's own `users` document. */
  canChangeCaller?: true;
}

/** The input as the app sends it. */
export type CallableRequest<Contract extends CallableContract> = z.input<
  Contract['inputSchema']
>;

/** The input after validation and normalisation, as the handler receives it. */
export type CallableInput<Contract extends CallableContract> = z.output<
  Contract['inputSchema']
>;

export type CallableResult<Contract extends CallableContract> = z.output<
  Contract['resultSchema']
>;

/** The callable protocol sends an absent input as null. */
export const emptyInputSchema = z.object({}).nullish();

/** The callable protocol sends an absent result as null. */
export const emptyResultSchema = z.unknown().transform((): void => undefined);

const OWN_FUNCTION_CALLABLE_NAMES = ['requestCode', 'verifyCode'];

/** Every other callable is served by the function `api`. */
export function hasOwnFunction({
  name,
}: Pick<CallableContract, 'name'>): boolean {
  return OWN_FUNCTION_CALLABLE_NAMES.includes(name);
}

/** Returns the name to pass to `httpsCallable`. */
export function getCallablePath(
  contract: Pick<CallableContract, 'name'>,
): string {
  return hasOwnFunction(contract) ? contract.name : `api/${contract.name}`;
}
