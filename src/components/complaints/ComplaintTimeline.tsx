import type { ReactNode } from 'react';
import {
  isReopeningEvent,
  type ComplaintEvent,
} from '../../../domain/complaints/complaintEvent';
import { usePagedList } from '../../hooks/usePagedList';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintEventListSource } from '../../services/complaintService';
import PagedTimeline from '../list/PagedTimeline';
import ProofOfFix from './ProofOfFix';
import { useComplaintEventText } from './useComplaintEventText';

interface ComplaintTimelineProps {
  complaintId: string;
}

export default function ComplaintTimeline({
  complaintId,
}: ComplaintTimelineProps): ReactNode {
  const { firebase } = useDependencies();
  const { getTitle, getAuthor } = useComplaintEventText();
  const events = usePagedList(
    createComplaintEventListSource(firebase, complaintId),
  );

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
