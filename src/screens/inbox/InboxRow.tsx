import type { ReactNode } from 'react';
import {
  isNotificationKind,
  type InboxNotification,
  type NotificationKind,
  type NotificationTargetType,
} from '../../../domain/notifications/notification';
import { formatNotificationText } from '../../../domain/notifications/notificationText';
import AppText from '../../components/AppText';
import type { ListItemProps } from '../../components/list/PagedList';
import type { ChipAppearance } from '../../components/StatusChip';
import UnreadRow from '../../components/UnreadRow';
import UserText from '../../components/UserText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenTarget } from '../../hooks/useOpenTarget';
import { formatInstant } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { markNotificationRead } from '../../services/notificationService';
import { useStores } from '../../stores/StoresContext';
import { useTargetTitle } from './useTargetTitle';

const APPEARANCE_BY_TARGET_TYPE: Record<
  NotificationTargetType,
  ChipAppearance
> = {
  complaint: { icon: 'megaphone-outline', tone: 'info' },
  publicComplaint: { icon: 'thumbs-up-outline', tone: 'success' },
  overdueSummary: { icon: 'alarm-outline', tone: 'danger' },
  appointment: { icon: 'calendar-outline', tone: 'info' },
  announcement: { icon: 'warning-outline', tone: 'primary' },
  lostFoundPost: { icon: 'search-outline', tone: 'accent' },
  thread: { icon: 'chatbubbles-outline', tone: 'accent' },
  supportTicket: { icon: 'headset-outline', tone: 'success' },
  settings: { icon: 'speedometer-outline', tone: 'danger' },
  staffAccount: { icon: 'phone-portrait-outline', tone: 'accent' },
  unknown: { icon: 'notifications-outline', tone: 'neutral' },
};

/** These need action before the other notifications of their target type. */
const APPEARANCE_BY_KIND: Partial<Record<NotificationKind, ChipAppearance>> = {
  complaint_urgent: { icon: 'flash-outline', tone: 'danger' },
  complaint_escalated: { icon: 'arrow-up-circle-outline', tone: 'danger' },
};

/** Their body only restates their title, so a row that names its target omits it. */
const KINDS_WITH_REDUNDANT_BODY: string[] = [
  'service_notice_published',
  'service_notice_updated',
  'lost_found_message',
  'support_ticket_opened',
] satisfies NotificationKind[];

export default function InboxRow({
  item: notification,
}: ListItemProps<InboxNotification>): ReactNode {
  const { language } = useLocale();
  const { firebase } = useDependencies();
  const { reportError } = useStores();
  const isOnline = useIsOnline();
  const openTarget = useOpenTarget();
  const { id, kind, parameters, read, targetType } = notification;
  const targetTitle = useTargetTitle(notification);
  const reason = parameters?.reasonByLanguage?.[language] ?? parameters?.reason;
  // `targetTitle` already names the service.
  const { title, body } =
    isNotificationKind(kind) && parameters
      ? formatNotificationText(
          kind,
          { ...parameters, serviceName: undefined },
          language,
        )
      : notification;
  const hasBody = !targetTitle || !KINDS_WITH_REDUNDANT_BODY.includes(kind);

  function openNotification(): void {
    // Offline, `useOfflineViews` decides, because a queued write would also cover later follow-ups.
    if (!read && isOnline) {
      markNotificationRead(firebase, id).catch(reportError);
    }
    openTarget(notification);
  }

  return (
    <UnreadRow
      {...APPEARANCE_BY_TARGET_TYPE[targetType]}
      {...(isNotificationKind(kind) && APPEARANCE_BY_KIND[kind])}
      title={title}
      timeText={formatInstant(notification.createdAt, 'time', language)}
      isUnread={!read}
      onPress={openNotification}
    >
      {targetTitle ? (
        <UserText numberOfLines={2}>{targetTitle}</UserText>
      ) : null}
      {hasBody && <AppText variant="secondary">{body}</AppText>}
      {reason ? <UserText variant="secondary">{reason}</UserText> : null}
    </UnreadRow>
  );
}
