import { useEffect, type ReactNode } from 'react';
import {
  findLatestDepartmentUpdate,
  isDepartmentMessage,
} from '../../../domain/complaints/progress';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import ReplyPhotos from '../../components/complaints/ReplyPhotos';
import { useComplaintEventText } from '../../components/complaints/useComplaintEventText';
import Panel from '../../components/Panel';
import UserText from '../../components/UserText';
import { usePagedList } from '../../hooks/usePagedList';
import { formatElapsedTime } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createComplaintEventListSource } from '../../services/complaintService';

interface LatestDepartmentMessageProps {
  complaintId: string;
}

export default function LatestDepartmentMessage({
  complaintId,
}: LatestDepartmentMessageProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { getTitle, getAuthor } = useComplaintEventText();
  // The timeline has the same query, and the SDK shares their listener.
  const { value: events, loadNextPage } = usePagedList(
    createComplaintEventListSource(firebase, complaintId),
  );
  const event = findLatestDepartmentUpdate(events?.items ?? []);

  useEffect(() => {
    if (!event && events?.hasMore) {
      loadNextPage();
    }
  }, [event, events, loadNextPage]);

  if (!event || !isDepartmentMessage(event)) {
    return null;
  }
  return (
    <Panel color="primarySurface" hasAccentEdge>
      <Column accessible gap="xs" testID="latest-department-message">
        <AppText variant="label" color="primaryText">
          {event.kind === 'reply'
            ? t('following.latestReply')
            : getTitle(event)}
        </AppText>
        {event.text ? <UserText selectable>{event.text}</UserText> : null}
        <AppText variant="secondary">
          {`${getAuthor(event)} · ${formatElapsedTime(event.createdAt, t)}`}
        </AppText>
      </Column>
      <ReplyPhotos event={event} />
    </Panel>
  );
}
