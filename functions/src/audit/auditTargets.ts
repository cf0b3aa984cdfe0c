import type { Announcement } from '../../../domain/announcements/announcement';
import type { AuditEntry } from '../../../domain/audit/auditEntry';
import type { BilingualName } from '../../../domain/language';
import type { LostFoundPost } from '../../../domain/lostFound/lostFoundPost';
import type { User } from '../../../domain/users/user';

type AuditTarget = Pick<
  AuditEntry,
  'targetType' | 'targetId' | 'targetName' | 'targetOwnerId'
>;

export function buildUntranslatedName(text: string): BilingualName {
  return { nameAr: text, nameEn: text };
}

/** Returns null for a citizen, whose name the log never stores. */
export function findStaffName(user: User | null): string | null {
  return user?.displayName && user.role !== 'citizen' ? user.displayName : null;
}

export function describeUserTarget(user: User): AuditTarget {
  const name = findStaffName(user);
  return {
    targetType: 'user',
    targetId: user.id,
    targetName: name === null ? null : buildUntranslatedName(name),
    targetOwnerId: user.id,
  };
}

export function describePostTarget({
  id,
  title,
  userId,
}: Pick<LostFoundPost, 'id' | 'title' | 'userId'>): AuditTarget {
  return {
    targetType: 'lostFoundPost',
    targetId: id,
    targetName: buildUntranslatedName(title),
    targetOwnerId: userId,
  };
}

export function describeAnnouncementTarget({
  id,
  titleAr,
  titleEn,
}: Pick<Announcement, 'id' | 'titleAr' | 'titleEn'>): AuditTarget {
  return {
    targetType: 'announcement',
    targetId: id,
    targetName: { nameAr: titleAr, nameEn: titleEn ?? titleAr },
    targetOwnerId: null,
  };
}
