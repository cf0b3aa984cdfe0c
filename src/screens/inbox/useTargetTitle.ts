import { getLocalisedName } from '../../../domain/language';
import type { InboxNotification } from '../../../domain/notifications/notification';
import { useAccountName } from '../../hooks/useAccountName';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createPublicComplaintSource } from '../../services/publicComplaintService';

/** Returns the name of the item or person that `notification` is about, or an empty string. */
export function useTargetTitle(notification: InboxNotification): string {
  const { targetType, targetId, targetTitle } = notification;
  const { language } = useLocale();
  const { firebase } = useDependencies();
  const accountName = useAccountName(
    targetType === 'staffAccount' ? targetId : null,
  );
  // A supporter's notification holds no title, which would outlast the complaint's public visibility.
  const publicComplaint = useRemoteValue(
    targetType === 'publicComplaint'
      ? createPublicComplaintSource(firebase, targetId)
      : null,
  ).value;
  if (targetTitle === null) {
    return publicComplaint?.title ?? accountName;
  }
  return typeof targetTitle === 'string'
    ? targetTitle
    : getLocalisedName(targetTitle, language);
}
