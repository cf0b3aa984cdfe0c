import * as z from 'zod';
import { announcementSchema } from '../../../domain/announcements/announcement';
import { appointmentSchema } from '../../../domain/appointments/appointment';
import { officeClosureSchema } from '../../../domain/appointments/officeClosure';
import { serviceSchema } from '../../../domain/appointments/service';
import { slotSchema } from '../../../domain/appointments/slot';
import { slotTemplateSchema } from '../../../domain/appointments/slotTemplate';
import { staffNameSchema } from '../../../domain/assignments/staffHistory';
import { auditEntrySchema } from '../../../domain/audit/auditEntry';
import {
  categorySchema,
  departmentSchema,
} from '../../../domain/catalogue/catalogue';
import { complaintSchema } from '../../../domain/complaints/complaint';
import { complaintEventSchema } from '../../../domain/complaints/complaintEvent';
import { complaintSupportSchema } from '../../../domain/complaints/complaintSupport';
import { publicComplaintSchema } from '../../../domain/complaints/publicComplaint';
import { dateTimeSchema } from '../../../domain/dateTime';
import { lostFoundPostSchema } from '../../../domain/lostFound/lostFoundPost';
import { abuseReportSchema } from '../../../domain/moderation/abuseReport';
import { inboxNotificationSchema } from '../../../domain/notifications/notification';
import {
  internalNoteSchema,
  replyTemplateSchema,
} from '../../../domain/officerTools/officerTools';
import { usageSchema } from '../../../domain/rateLimit';
import {
  privateSettingsSchema,
  publicSettingsSchema,
} from '../../../domain/settings/settings';
import { supportTicketSchema } from '../../../domain/supportTickets/supportTicket';
import { messageSchema } from '../../../domain/threads/message';
import { threadSchema } from '../../../domain/threads/thread';
import { userBlockSchema } from '../../../domain/threads/userBlock';
import { userSchema } from '../../../domain/users/user';
import { bookingCountsSchema } from '../../../functions/src/appointments/bookingCounts';
import { signInCodeRecordSchema } from '../../../functions/src/auth/signInCodeRecord';
import { uploadRecordSchema } from '../../../functions/src/storage/uploadRecord';

/** Documents whose schema differs from the others in their collection. */
const SCHEMA_BY_PATH_PREFIX = {
  'settings/private': privateSettingsSchema,
  'rateLimits/sms-': z.object({
    sentCount: z.number(),
    expiresAt: dateTimeSchema,
  }),
};

const SCHEMA_BY_COLLECTION_ID = {
  abuseReports: abuseReportSchema,
  announcements: announcementSchema,
  appointments: appointmentSchema,
  auditLog: auditEntrySchema,
  bookingCounts: bookingCountsSchema.extend({ expiresAt: dateTimeSchema }),
  categories: categorySchema,
  complaints: complaintSchema.extend({ searchTokens: z.array(z.string()) }),
  complaintSupports: complaintSupportSchema,
  departments: departmentSchema,
  // Derived data of version 0.1.0, which nothing reads.
  departmentStatistics: z.looseObject({ computedAt: dateTimeSchema }),
  events: complaintEventSchema,
  internalNotes: internalNoteSchema,
  lostFoundPosts: lostFoundPostSchema,
  mediaUploads: uploadRecordSchema,
  messages: messageSchema,
  notifications: inboxNotificationSchema,
  officeClosures: officeClosureSchema,
  publicComplaints: publicComplaintSchema,
  rateLimits: usageSchema,
  replyTemplates: replyTemplateSchema,
  services: serviceSchema,
  settings: publicSettingsSchema,
  signInCodes: signInCodeRecordSchema,
  slots: slotSchema,
  slotTemplates: slotTemplateSchema,
  staffNames: staffNameSchema,
  supportTickets: supportTicketSchema,
  threads: threadSchema,
  userBlocks: userBlockSchema,
  users: userSchema,
  // The server has no schema for these, and uses the listed fields directly.
  accountDeletions: z.object({ requestedAt: dateTimeSchema }),
  bookingCodes: z.object({ expiresAt: dateTimeSchema }),
  counters: z.object({ lastSequenceNumber: z.number() }),
};

export function getDocumentSchema(path) {
  const pathPrefix = Object.keys(SCHEMA_BY_PATH_PREFIX).find(prefix =>
    path.startsWith(prefix),
  );
  return pathPrefix
    ? SCHEMA_BY_PATH_PREFIX[pathPrefix]
    : SCHEMA_BY_COLLECTION_ID[path.split('/').at(-2)];
}
