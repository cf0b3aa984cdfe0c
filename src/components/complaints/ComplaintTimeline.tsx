import type { ReactNode } from 'react';
import {
  isReopeningEvent,
  type ComplaintEvent,
} from '../../../domain/complaints/complaintEvent';
import { usePagedList, type PagedListState } from '../../hooks/usePagedList';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintEventListSource } from '../../services/complaintService';
import { mapPagedList, mergeTimelines } from '../list/mergeTimelines';
import PagedTimeline from '../list/PagedTimeline';
import type { TimelineEntry } from '../Timeline';
import ComplaintResolution from './ComplaintResolution';
import CorrectionDetails from './CorrectionDetails';
import ReplyPhotos from './ReplyPhotos';
import { useComplaintEventText } from './useComplaintEventText';

interface ComplaintTimelineProps {
  complaintId: string;
  /** Newest first. They are interleaved with the events. */
  extraEntries?: PagedListState<TimelineEntry>;
  /** `roleText` is the author as the owner sees them. */
  formatAuthor?(event: ComplaintEvent, roleText: string): string;
}

export default function ComplaintTimeline({
  complaintId,
  extraEntries,
  formatAuthor = (_event, roleText) => roleText,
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
      <ComplaintResolution resolution={event} attachments={[]} />
    ) : null;
  }

  function renderDetails(event: ComplaintEvent): ReactNode {
    if (event.photos.length > 0) {
      return <ReplyPhotos event={event} />;
    }
    return event.correction ? (
      <CorrectionDetails correction={event.correction} />
    ) : (
      renderEarlierResolution(event)
    );
  }

  const entries = mapPagedList(events, event => ({
    ...event,
    title: getTitle(event),
    author: formatAuthor(event, getAuthor(event)),
    details: renderDetails(event),
  }));

  return (
    <PagedTimeline
      list={extraEntries ? mergeTimelines(entries, extraEntries) : entries}
      getEntry={entry => entry}
    />
  );
}
