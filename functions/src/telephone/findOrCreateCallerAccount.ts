import { DEFAULT_LANGUAGE } from '../../../domain/language';
import type { PublicSettings } from '../../../domain/settings/settings';
import type { User } from '../../../domain/users/user';
import { requireMobileNumber } from '../auth/requireMobileNumber';
import type { ServerContext } from '../runtime/context';
import { findOrCreateUser } from '../users/accounts';

/** Enough to own a document and receive an SMS. No other field of the account may reach staff. */
export type CallerAccount = Pick<User, 'id' | 'phone' | 'language'>;

/** Resolves to the account of `typedPhone`, which its holder gets at their first sign-in. Refuses with `invalid-phone`. */
export async function findOrCreateCallerAccount(
  context: ServerContext,
  typedPhone: string,
  settings: PublicSettings,
): Promise<CallerAccount> {
  const { e164 } = requireMobileNumber(typedPhone, settings);
  return findOrCreateUser(context, e164, DEFAULT_LANGUAGE);
}
