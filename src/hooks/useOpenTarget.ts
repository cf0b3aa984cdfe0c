import type {
  NotificationTarget,
  NotificationTargetType,
} from '../../domain/notifications/notification';
import { useLocale } from '../i18n/useLocale';
import { useFlashMessage } from './useFlashMessage';
import { useOpenScreen } from './useOpenScreen';
import { useRequireSignIn, useViewerRole } from './useSession';

const ADMIN_TARGET_TYPES: NotificationTargetType[] = [
  'settings',
  'staffAccount',
];

/** Returns a function that opens the screen of a notification or link. A guest signs in first for a private one. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const { t } = useLocale();
  const openScreen = useOpenScreen();
  const role = useViewerRole();
  const requireSignIn = useRequireSignIn();
  const showMessage = useFlashMessage();
  const isStaff = role === 'officer' || role === 'admin';

  return ({ targetType, targetId }) => {
    // An account can have notifications from its time in another role.
    if (
      (isStaff && targetType === 'thread') ||
      (!isStaff && targetType === 'overdueSummary') ||
      (role !== 'admin' && ADMIN_TARGET_TYPES.includes(targetType))
    ) {
      showMessage('info', t('common.missingMessage'));
      return;
    }
    switch (targetType) {
      case 'publicComplaint':
        return openScreen('PublicComplaint', {
          complaintId: targetId,
        });
      case 'announcement':
        return openScreen('Announcement', { announcementId: targetId });
      case 'lostFoundPost':
        return openScreen('LostFoundPost', { postId: targetId });
      case 'complaint':
        return requireSignIn(() =>
          openScreen(isStaff ? 'StaffComplaint' : 'ComplaintDetail', {
            complaintId: targetId,
          }),
        );
      case 'appointment':
        return requireSignIn(() =>
          openScreen('AppointmentDetail', { appointmentId: targetId }),
        );
      case 'thread':
        return requireSignIn(() =>
          openScreen('Thread', { threadId: targetId }),
        );
      case 'supportTicket':
        return requireSignIn(() =>
          openScreen('SupportTicket', { ticketId: targetId }),
        );
      case 'overdueSummary':
        return openScreen('OverdueSummary', { summaryId: targetId });
      case 'settings':
        return openScreen('Settings', undefined);
      case 'staffAccount':
        return openScreen('StaffForm', { userId: targetId });
      case 'unknown':
        return showMessage('info', t('inbox.unknownTarget'));
    }
  };
}
