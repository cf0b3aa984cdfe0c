import type { ReactNode } from 'react';
import type { ComplaintEvent } from '../../../../domain/complaints/complaintEvent';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ReplyPhotos from '../../../components/complaints/ReplyPhotos';
import MetadataItem from '../../../components/MetadataItem';
import Panel from '../../../components/Panel';
import UserText from '../../../components/UserText';
import { usePagedList } from '../../../hooks/usePagedList';
import { formatInstant } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createComplaintEventListSource } from '../../../services/complaintService';

interface UnansweredReplyProps {
  complaintId: string;
}

function isAnswer({
  authorRole,
  kind,
  text,
  toStatus,
}: ComplaintEvent): boolean {
  return (
    authorRole === 'officer' &&
    (kind === 'reply' ||
      toStatus === 'resolved' ||
      (kind === 'status_change' && text !== null))
  );
}

/** `events` is newest first, and the result oldest first. */
function listUnansweredEvents(events: ComplaintEvent[]): ComplaintEvent[] {
  const answerIndex = events.findIndex(isAnswer);
  return events
    .slice(0, answerIndex === -1 ? undefined : answerIndex)
    .filter(
      ({ authorRole, kind, text }) =>
        authorRole === 'citizen' &&
        (text || kind === 'reply' || kind === 'escalation'),
    )
    .reverse();
}

/** Quotes what the owner has written since the department's last answer. */
export default function UnansweredReply({
  complaintId,
}: UnansweredReplyProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const events = usePagedList(
    createComplaintEventListSource(firebase, complaintId),
  );
  return (
    <Panel color="primarySurface" hasAccentEdge>
      <MetadataItem
        icon="chatbubble"
        color="primaryText"
        text={t('officer.unansweredReply')}
      />
      {listUnansweredEvents(events.value?.items ?? []).map(event => (
        <Column key={event.id} gap="xs" testID="unanswered-reply">
          {event.kind === 'escalation' && (
            <AppText variant="label" color="danger">
              {t('following.escalation.eventTitle')}
            </AppText>
          )}
          {event.text ? <UserText selectable>{event.text}</UserText> : null}
          <ReplyPhotos event={event} />
          <AppText variant="secondary">
            {formatInstant(event.createdAt, 'dateTime', language)}
          </AppText>
        </Column>
      ))}
    </Panel>
  );
}
