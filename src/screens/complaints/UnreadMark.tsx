import type { ReactNode } from 'react';
import StatusChip from '../../components/StatusChip';
import { useHasUnreadNotification } from '../../hooks/useHasUnreadNotification';
import { useLocale } from '../../i18n/useLocale';

interface UnreadMarkProps {
  complaintId: string;
}

export default function UnreadMark({
  complaintId,
}: UnreadMarkProps): ReactNode {
  const { t } = useLocale();
  return (
    useHasUnreadNotification(complaintId) && (
      <StatusChip
        tone="info"
        icon="notifications"
        label={t('following.unreadMark')}
      />
    )
  );
}
