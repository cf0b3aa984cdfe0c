import {
  parseMobileNumber,
  type MobileNumber,
} from '../../../domain/auth/phoneNumber';
import { RefusalError } from '../../../domain/refusal';
import type { PublicSettings } from '../../../domain/settings/settings';
import type { ServerContext } from '../runtime/context';
import { findPublicSettings } from '../settings/loadSettings';

export function requireMobileNumber(
  phone: string,
  settings: PublicSettings | null,
): MobileNumber {
  const defaultRegion = settings?.defaultPhoneRegion ?? null;
  const mobileNumber = parseMobileNumber(phone, defaultRegion);
  if (!mobileNumber) {
    throw new RefusalError(
      'invalid-phone',
      `phone is not a mobile number for defaultRegion=${defaultRegion}`,
      { field: 'phone' },
    );
  }
  return mobileNumber;
}

/** Reads the settings only if `phone` needs their default region. The app sends the international format. */
export async function resolveMobileNumber(
  context: ServerContext,
  phone: string,
): Promise<MobileNumber> {
  return (
    parseMobileNumber(phone, null) ??
    requireMobileNumber(phone, await findPublicSettings(context))
  );
}
