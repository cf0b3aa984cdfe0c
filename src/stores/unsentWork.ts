import type { User } from '../../domain/users/user';
import {
  canSubmitDraft,
  hasDraftContent,
  type ComplaintDraft,
} from './drafts/complaintDraft';
import {
  hasResolutionContent,
  type ResolutionDraft,
} from './resolutions/resolutionDraft';

/** Input that exists only on this phone. */
export interface UnsentWork {
  drafts: ComplaintDraft[];
  resolutions: ResolutionDraft[];
}

export function countUnsentWork({ drafts, resolutions }: UnsentWork): number {
  return drafts.length + resolutions.length;
}

/** Includes the drafts that no list shows, and omits empty ones. */
export function selectUserWork(
  { drafts, resolutions }: UnsentWork,
  userId: string,
): UnsentWork {
  return {
    drafts: drafts.filter(
      draft => draft.userId === userId && hasDraftContent(draft),
    ),
    resolutions: resolutions.filter(
      draft => draft.userId === userId && hasResolutionContent(draft),
    ),
  };
}

/** Returns what `user` began in another role, and cannot send in the current one. */
export function selectFormerRoleWork(work: UnsentWork, user: User): UnsentWork {
  const { drafts, resolutions } = selectUserWork(work, user.id);
  return {
    drafts: drafts.filter(draft => !canSubmitDraft(draft, user)),
    resolutions: user.role === 'officer' ? [] : resolutions,
  };
}
