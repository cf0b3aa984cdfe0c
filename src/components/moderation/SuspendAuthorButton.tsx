import { useState, type ReactNode } from 'react';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createUserSource } from '../../services/userService';
import AppButton from '../AppButton';
import SuspensionSheet, { type SuspensionCaseProps } from './SuspensionSheet';

interface SuspendAuthorButtonProps extends SuspensionCaseProps {
  userId: string;
}

export default function SuspendAuthorButton({
  userId,
  ...caseProps
}: SuspendAuthorButtonProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const account = useRemoteValue(createUserSource(firebase, userId)).value;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!account) {
    return null;
  }
  // Suspending an account again removes the end date of an inherited suspension.
  const isSuspended = account.suspended && account.suspensionEndsAt === null;
  return (
    <>
      {!account.deleted && account.role !== 'admin' && (
        <AppButton
          isCompact
          variant="secondary"
          icon="ban-outline"
          label={t(
            isSuspended
              ? 'moderation.authorSuspended'
              : 'moderation.suspendAuthor',
          )}
          isDisabled={isSuspended}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && (
        <SuspensionSheet
          account={account}
          {...caseProps}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
