import type { RouteProp } from '@react-navigation/native';
import type { NotificationTarget } from '../../domain/notifications/notification';
import type { AppRouteParams } from './AppRouteParams';

export type AppRoute = {
  [Name in keyof AppRouteParams]: RouteProp<AppRouteParams, Name>;
}[keyof AppRouteParams];

/** Returns the notification target that `route` shows. It is the inverse of `useOpenTarget`. */
export function getRouteTarget(route: AppRoute): NotificationTarget | null {
  switch (route.name) {
    case 'ComplaintDetail':
    case 'StaffComplaint':
      return { targetType: 'complaint', targetId: route.params.complaintId };
    case 'PublicComplaint':
      return {
        targetType: 'publicComplaint',
        targetId: route.params.complaintId,
      };
    case 'OverdueSummary':
      return { targetType: 'overdueSummary', targetId: route.params.summaryId };
    case 'AppointmentDetail':
      return {
        targetType: 'appointment',
        targetId: route.params.appointmentId,
      };
    case 'Announcement':
      return {
        targetType: 'announcement',
        targetId: route.params.announcementId,
      };
    case 'LostFoundPost':
      return { targetType: 'lostFoundPost', targetId: route.params.postId };
    case 'Thread':
      return { targetType: 'thread', targetId: route.params.threadId };
    case 'SupportTicket':
      return { targetType: 'supportTicket', targetId: route.params.ticketId };
    case 'Settings':
      return { targetType: 'settings', targetId: 'settings' };
    case 'StaffForm':
      return route.params.userId
        ? { targetType: 'staffAccount', targetId: route.params.userId }
        : null;
    default:
      return null;
  }
}
