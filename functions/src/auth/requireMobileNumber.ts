import {
  parseMobileNumber,
  type MobileNumber,
} from '../../../domain/auth/phoneNumber';
import { RefusalError } from '../../../domain/refusal';
import type { PublicSettings } from '../../../domain/settings/settings';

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
