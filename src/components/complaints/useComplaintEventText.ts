import {
  isReopeningEvent,
  type ComplaintEvent,
} from '../../../domain/complaints/complaintEvent';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';

interface ComplaintEventText {
  getTitle(event: ComplaintEvent): string;
  getAuthor(event: ComplaintEvent): string;
}

export function useComplaintEventText(): ComplaintEventText {
  const { t } = useLocale();
  const user = useSignedInUser();
  const { getDepartmentNameAt } = useCatalogueNames();

  function getTitle(event: ComplaintEvent): string {
    const { kind, toStatus, toDepartmentId, createdAt } = event;
    if (kind === 'unknown') {
      return t('complaints.unknownEvent');
    }
    if (kind === 'escalation') {
      return t('following.escalation.eventTitle');
    }
    if (kind === 'unpublished') {
      return t('following.unpublishedEventTitle');
    }
    if (kind === 'transfer') {
      return t('complaints.transferredTo', {
        department: getDepartmentNameAt(toDepartmentId, createdAt),
      });
    }
    if (isReopeningEvent(event)) {
      return t('complaints.reopened');
    }
    return toStatus
      ? t(`complaints.status.${toStatus}`)
      : t('complaints.reply');
  }

  function getAuthor({
    authorId,
    authorRole,
    departmentId,
    createdAt,
  }: ComplaintEvent): string {
    if (authorRole === 'officer') {
      return getDepartmentNameAt(departmentId, createdAt);
    }
    return authorId === user.id
      ? t('common.you')
      : t(`complaints.author.${authorRole}`);
  }

  return { getTitle, getAuthor };
}
