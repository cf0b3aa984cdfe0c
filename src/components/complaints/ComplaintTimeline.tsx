import type { ReactNode } from 'react';
import {
  isReopeningEvent,
  type ComplaintEvent,
} from '../../../domain/complaints/complaintEvent';
import { useCatalogueNames } from '../../hooks/useGovernorate';
import { usePagedList } from '../../hooks/usePagedList';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintEventListSource } from '../../services/complaintService';
import PagedTimeline from '../list/PagedTimeline';
import ProofOfFix from './ProofOfFix';

interface ComplaintTimelineProps {
  complaintId: string;
}

export default function ComplaintTimeline({
  complaintId,
}: ComplaintTimelineProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const user = useSignedInUser();
  const { getDepartmentNameAt } = useCatalogueNames();
  const events = usePagedList(
    createComplaintEventListSource(firebase, complaintId),
  );

  function getTitle(event: ComplaintEvent): string {
    const { kind, toStatus, toDepartmentId, createdAt } = event;
    if (kind === 'unknown') {
      return t('complaints.unknownEvent');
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

  /** The screen shows the current resolution above the timeline. */
  function renderEarlierResolution(event: ComplaintEvent): ReactNode {
    const lastReopening = events.value?.items.find(isReopeningEvent);
    const isEarlier =
      lastReopening && event.createdAt <= lastReopening.createdAt;
    return isEarlier && (event.resolutionNote || event.resolutionPhoto) ? (
      <ProofOfFix resolution={event} attachments={[]} />
    ) : null;
  }

  return (
    <PagedTimeline
      list={events}
      getEntry={event => ({
        ...event,
        title: getTitle(event),
        author: getAuthor(event),
        details: renderEarlierResolution(event),
      })}
    />
  );
}
