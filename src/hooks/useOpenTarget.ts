import { useNavigation } from '@react-navigation/native';
import type {
  NotificationTarget,
  NotificationTargetType,
} from '../../domain/notifications/notification';
import { useLocale } from '../i18n/useLocale';
import { useFlashMessage } from './useFlashMessage';
import { useRequireSignIn, useViewerRole } from './useSession';

const ADMIN_TARGET_TYPES: NotificationTargetType[] = [
  'settings',
  'staffAccount',
];

/** Returns a function that opens the screen of a notification or link. A guest signs in first for a private one. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const { t } = useLocale();
  const navigation = useNavigation();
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
        return navigation.navigate('PublicComplaint', {
          complaintId: targetId,
        });
      case 'announcement':
        return navigation.navigate('Announcement', {
          announcementId: targetId,
        });
      case 'lostFoundPost':
        return navigation.navigate('LostFoundPost', { postId: targetId });
      case 'complaint':
        return requireSignIn(() =>
          navigation.navigate(isStaff ? 'StaffComplaint' : 'ComplaintDetail', {
            complaintId: targetId,
          }),
        );
      case 'appointment':
        return requireSignIn(() =>
          navigation.navigate('AppointmentDetail', { appointmentId: targetId }),
        );
      case 'thread':
        return requireSignIn(() =>
          navigation.navigate('Thread', { threadId: targetId }),
        );
      case 'supportTicket':
        return requireSignIn(() =>
          navigation.navigate('SupportTicket', { ticketId: targetId }),
        );
      case 'overdueSummary':
        return navigation.navigate('OverdueSummary', { summaryId: targetId });
      case 'settings':
        return navigation.navigate('Settings');
      case 'staffAccount':
        return navigation.navigate('StaffForm', { userId: targetId });
      case 'unknown':
        return showMessage('info', t('inbox.unknownTarget'));
    }
  };
}
