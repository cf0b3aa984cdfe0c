import {
  isReopeningEvent,
  type ComplaintEvent,
} from '../../../domain/complaints/complaintEvent';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { useSignedInUser } from '../../hooks/useSession';
import { formatCalendarDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';

interface ComplaintEventText {
  getTitle(event: ComplaintEvent): string;
  getAuthor(event: ComplaintEvent): string;
}

export function useComplaintEventText(): ComplaintEventText {
  const { t, language } = useLocale();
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
    if (event.correction?.categoryName) {
      return event.correction.previousPin
        ? t('fieldWork.categoryAndPinCorrected')
        : t('fieldWork.categoryCorrected');
    }
    if (event.correction) {
      return t('fieldWork.pinCorrected');
    }
    if (event.dueLocalDate) {
      const date = formatCalendarDate(event.dueLocalDate, 'date', language);
      return event.dueDateCause === 'closure'
        ? t('assignment.dueDateMovedByClosure', { date })
        : t('fieldWork.dueDateRevised', { date });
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
