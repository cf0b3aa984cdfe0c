import { useState, type ReactNode } from 'react';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { formatSuspensionReason } from '../../i18n/formatSuspensionReason';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createUserSource } from '../../services/userService';
import InlineNotice from '../feedback/InlineNotice';
import LiftSuspensionDialog from './LiftSuspensionDialog';

interface AccountSuspensionNoticeProps {
  userId: string;
  /** The case whose history records the lifting. */
  caseId?: string;
}

/** Shows an admin why an account is suspended, and lifts the suspension. Empty for any other account. */
export default function AccountSuspensionNotice({
  userId,
  caseId,
}: AccountSuspensionNoticeProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const account = useRemoteValue(createUserSource(firebase, userId)).value;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      {account?.suspended && (
        <InlineNotice
          tone="danger"
          icon="ban-outline"
          text={t('moderation.accountSuspendedNotice', {
            reason: formatSuspensionReason(account, t),
          })}
          actions={[
            {
              label: t('staff.liftSuspension'),
              onPress: () => setIsConfirming(true),
            },
          ]}
        />
      )}
      {account && isConfirming && (
        <LiftSuspensionDialog
          account={account}
          caseId={caseId}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
