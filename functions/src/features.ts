import { announcementFeature } from './announcements/announcementFeature';
import { apiKeyFeature } from './apiKeys/apiKeyFeature';
import { appointmentFeature } from './appointments/appointmentFeature';
import { assignmentFeature } from './assignments/assignmentFeature';
import { authFeature } from './auth/authFeature';
import { catalogueFeature } from './catalogue/catalogueFeature';
import { clockFeature } from './clock/clockFeature';
import { complaintFeature } from './complaints/complaintFeature';
import { complaintTaskFeature } from './complaintTasks/complaintTaskFeature';
import { districtFeature } from './districts/districtFeature';
import { duplicateFeature } from './duplicates/duplicateFeature';
import { fieldWorkFeature } from './fieldWork/fieldWorkFeature';
import { followingFeature } from './following/followingFeature';
import { lostFoundFeature } from './lostFound/lostFoundFeature';
import { moderationFeature } from './moderation/moderationFeature';
import { notificationFeature } from './notifications/notificationFeature';
import { officerToolFeature } from './officerTools/officerToolFeature';
import { personalDataFeature } from './personalData/personalDataFeature';
import { receptionFeature } from './reception/receptionFeature';
import { mergeFeatures } from './runtime/serverFeature';
import { settingsFeature } from './settings/settingsFeature';
import { smsFeature } from './sms/smsFeature';
import { statisticsFeature } from './statistics/statisticsFeature';
import { storageFeature } from './storage/storageFeature';
import { supportTicketFeature } from './supportTickets/supportTicketFeature';
import { telephoneFeature } from './telephone/telephoneFeature';
import { threadFeature } from './threads/threadFeature';
import { userFeature } from './users/userFeature';

/** Every callable, trigger and scheduled job. */
export const { callables, triggers, jobs } = mergeFeatures([
  announcementFeature,
  apiKeyFeature,
  appointmentFeature,
  assignmentFeature,
  authFeature,
  catalogueFeature,
  clockFeature,
  complaintFeature,
  complaintTaskFeature,
  districtFeature,
  duplicateFeature,
  followingFeature,
  fieldWorkFeature,
  lostFoundFeature,
  moderationFeature,
  notificationFeature,
  officerToolFeature,
  receptionFeature,
  personalDataFeature,
  settingsFeature,
  smsFeature,
  statisticsFeature,
  storageFeature,
  supportTicketFeature,
  telephoneFeature,
  threadFeature,
  userFeature,
]);
