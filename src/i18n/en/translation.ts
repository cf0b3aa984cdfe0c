import type { RefusalReason } from '../../../domain/refusal';
import { account } from './account';
import { auth } from './auth';
import { common } from './common';
import { complaints } from './complaints';
import { drafts } from './drafts';
import { home } from './home';
import { location } from './location';
import { media } from './media';
import { tabs } from './tabs';
import { validation } from './validation';
import { wizard } from './wizard';

export const englishTranslation = {
  account,
  auth,
  common,
  complaints,
  drafts,
  home,
  location,
  media,
  tabs,
  validation,
  wizard,
  refusals: {
    ...auth.refusals,
    ...common.refusals,
    ...complaints.refusals,
  } satisfies Record<RefusalReason, string>,
};
