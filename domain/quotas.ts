import { DAY_MS } from './dateTime';
import type { RateLimit } from './rateLimit';

export const COMPLAINT_QUOTA: RateLimit = {
  name: 'complaints',
  maxCount: 10,
  windowMs: DAY_MS,
  reason: 'complaint-quota-exceeded',
};

/** Counts what one staff member files for callers. The callers' own quotas are unaffected. */
export const STAFF_COMPLAINT_QUOTA: RateLimit = {
  name: 'staffComplaints',
  maxCount: 100,
  windowMs: DAY_MS,
  reason: 'staff-complaint-quota-exceeded',
};

export const COMPLAINT_SUPPORT_QUOTA: RateLimit = {
  name: 'complaintSupports',
  maxCount: 50,
  windowMs: DAY_MS,
  reason: 'complaint-support-quota-exceeded',
};

export const OWNER_REPLY_QUOTA: RateLimit = {
  name: 'complaintReplies',
  maxCount: 100,
  windowMs: DAY_MS,
  reason: 'rate-limited',
};

/** Bounds the phone numbers that one officer's account can collect. */
export const OWNER_PHONE_QUOTA: RateLimit = {
  name: 'ownerPhones',
  maxCount: 100,
  windowMs: DAY_MS,
  reason: 'rate-limited',
};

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

/** Counts what one staff member books for visitors. The visitors' own quotas are unaffected. */
export const STAFF_BOOKING_QUOTA: RateLimit = {
  name: 'staffBookings',
  maxCount: 300,
  windowMs: DAY_MS,
  reason: 'rate-limited',
};

export const POST_QUOTA: RateLimit = {
  name: 'lostFoundPosts',
  maxCount: 5,
  windowMs: DAY_MS,
  reason: 'post-quota-exceeded',
};

export const MESSAGE_QUOTA: RateLimit = {
  name: 'messages',
  maxCount: 200,
  windowMs: DAY_MS,
  reason: 'message-quota-exceeded',
};

export const TICKET_QUOTA: RateLimit = {
  name: 'supportTickets',
  maxCount: 5,
  windowMs: DAY_MS,
  reason: 'ticket-quota-exceeded',
};

export const REPORT_QUOTA: RateLimit = {
  name: 'abuseReports',
  maxCount: 20,
  windowMs: DAY_MS,
  reason: 'report-quota-exceeded',
};

export const DATA_EXPORT_QUOTA: RateLimit = {
  name: 'dataExports',
  maxCount: 10,
  windowMs: DAY_MS,
  reason: 'rate-limited',
};

/** Counts the pages after an export's first, so that calls with a cursor are limited too. */
export const DATA_EXPORT_PAGE_QUOTA: RateLimit = {
  name: 'dataExportPages',
  maxCount: 500,
  windowMs: DAY_MS,
  reason: 'rate-limited',
};
