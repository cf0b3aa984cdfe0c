import { DAY_MS } from '../../../domain/dateTime';
import type { RateLimit } from '../rateLimits/rateLimit';

/**
 * Counts bookings and reschedules. Each cancellation needs a booking, so the quota also
 * bounds cancellations, although it never refuses one.
 */
export const BOOKING_QUOTA: RateLimit = {
  name: 'bookings',
  maxCount: 20,
  windowMs: DAY_MS,
  reason: 'booking-quota-exceeded',
};
