import { useNavigation } from '@react-navigation/native';
import type { NotificationTarget } from '../../domain/notifications/notification';
import { useLocale } from '../i18n/useLocale';
import { useFlashMessage } from './useFlashMessage';
import { useRequireSignIn, useViewerRole } from './useSession';

/** Returns a function that opens the screen of a notification or link. A guest signs in first for a private one. */
export function useOpenTarget(): (target: NotificationTarget) => void {
  const { t } = useLocale();
  const navigation = useNavigation();
  const role = useViewerRole();
  const requireSignIn = useRequireSignIn();
  const showMessage = useFlashMessage();
  const isStaff = role === 'officer' || role === 'admin';

  return ({ targetType, targetId }) => {
    // A staff member can have notifications from their time as a citizen.
    if (
      isStaff &&
      (targetType === 'publicComplaint' ||
        targetType === 'appointment' ||
        targetType === 'thread')
    ) {
      showMessage('info', t('common.missingMessage'));
      return;
    }
    switch (targetType) {
      case 'publicComplaint':
        return navigation.navigate('PublicComplaint', {
          complaintId: targetId,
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
    }
  };
}
