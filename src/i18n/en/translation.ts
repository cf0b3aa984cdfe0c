import type { RefusalReason } from '../../../domain/refusal';
import { account } from './account';
import { admin } from './admin';
import { announcements } from './announcements';
import { apiKeys } from './apiKeys';
import { appointments } from './appointments';
import { appUpdate } from './appUpdate';
import { assignment } from './assignment';
import { audit } from './audit';
import { auditFields } from './auditFields';
import { auth } from './auth';
import { boundaries } from './boundaries';
import { catalogue } from './catalogue';
import { categoryForm } from './categoryForm';
import { common } from './common';
import { complaints } from './complaints';
import { districts } from './districts';
import { drafts } from './drafts';
import { duplicates } from './duplicates';
import { editConflict } from './editConflict';
import { fieldWork } from './fieldWork';
import { following } from './following';
import { home } from './home';
import { inbox } from './inbox';
import { location } from './location';
import { lostFound } from './lostFound';
import { media } from './media';
import { moderation } from './moderation';
import { officer } from './officer';
import { openingHours } from './openingHours';
import { oversight } from './oversight';
import { personalData } from './personalData';
import { personalItems } from './personalItems';
import { publicComplaints } from './publicComplaints';
import { queue } from './queue';
import { reception } from './reception';
import { schedule } from './schedule';
import { settings } from './settings';
import { staff } from './staff';
import { statistics } from './statistics';
import { supportTickets } from './supportTickets';
import { tabs } from './tabs';
import { telephone } from './telephone';
import { threads } from './threads';
import { validation } from './validation';
import { visit } from './visit';
import { wizard } from './wizard';

export const englishTranslation = {
  account,
  admin,
  announcements,
  apiKeys,
  appointments,
  appUpdate,
  assignment,
  audit,
  auditFields,
  auth,
  boundaries,
  catalogue,
  categoryForm,
  common,
  complaints,
  districts,
  drafts,
  duplicates,
  editConflict,
  following,
  fieldWork,
  home,
  inbox,
  location,
  lostFound,
  media,
  moderation,
  officer,
  oversight,
  personalData,
  personalItems,
  publicComplaints,
  queue,
  reception,
  schedule,
  openingHours,
  visit,
  settings,
  staff,
  statistics,
  supportTickets,
  tabs,
  telephone,
  threads,
  validation,
  wizard,
  refusals: {
    ...announcements.refusals,
    ...appointments.refusals,
    ...appUpdate.refusals,
    ...assignment.refusals,
    ...auth.refusals,
    ...catalogue.refusals,
    ...common.refusals,
    ...complaints.refusals,
    ...duplicates.refusals,
    ...districts.refusals,
    ...editConflict.refusals,
    ...fieldWork.refusals,
    ...following.refusals,
    ...lostFound.refusals,
    ...moderation.refusals,
    ...officer.refusals,
    ...reception.refusals,
    ...schedule.refusals,
    ...settings.refusals,
    ...staff.refusals,
    ...supportTickets.refusals,
    ...telephone.refusals,
    ...threads.refusals,
  } satisfies Record<RefusalReason, string>,
};
