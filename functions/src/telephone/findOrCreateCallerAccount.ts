import type { Query } from 'firebase-admin/firestore';
import { parseMobileNumber } from '../../../domain/auth/phoneNumber';
import { DEFAULT_LANGUAGE } from '../../../domain/language';
import type { PublicSettings } from '../../../domain/settings/settings';
import type { User } from '../../../domain/users/user';
import { requireMobileNumber } from '../auth/requireMobileNumber';
import { readQuery } from '../database/prefetch';
import type { ServerContext } from '../runtime/context';
import { findOrCreateUser } from '../users/accounts';
import { parseActiveUser } from '../users/findActiveUser';

/** Enough to own a document and receive an SMS. No other field of the account may reach staff. */
export type CallerAccount = Pick<User, 'id' | 'phone' | 'language'>;

function buildAccountQuery({ firestore }: ServerContext, e164: string): Query {
  return firestore.collection('users').where('phone', '==', e164).limit(2);
}

/** The app sends the international format. Any other needs the settings, so it cannot be prefetched. */
export function listCallerAccountReads(
  context: ServerContext,
  typedPhone: string | null | undefined,
): Query[] {
  const mobileNumber = typedPhone && parseMobileNumber(typedPhone, null);
  return mobileNumber ? [buildAccountQuery(context, mobileNumber.e164)] : [];
}

/**
 * Makes no request to Auth, and resolves to null unless exactly one account has `typedPhone`.
 * A number has several after a loss of the auth users. Refuses with `invalid-phone`.
 */
export async function findCallerAccount(
  context: ServerContext,
  typedPhone: string,
  settings: PublicSettings,
): Promise<CallerAccount | null> {
  const { e164 } = requireMobileNumber(typedPhone, settings);
  const { docs } = await readQuery(context, buildAccountQuery(context, e164));
  return docs.length === 1 ? parseActiveUser(docs[0]) : null;
}

/** Resolves to the account of `typedPhone`, which its holder gets at their first sign-in. Refuses with `invalid-phone`. */
export async function findOrCreateCallerAccount(
  context: ServerContext,
  typedPhone: string,
  settings: PublicSettings,
): Promise<CallerAccount> {
  const account = await findCallerAccount(context, typedPhone, settings);
  if (account) {
    return account;
  }
  const { e164 } = requireMobileNumber(typedPhone, settings);
  return findOrCreateUser(context, e164, DEFAULT_LANGUAGE);
}
