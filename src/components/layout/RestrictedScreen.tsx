import type { ReactNode } from 'react';
import { useAppealAction } from '../../hooks/useAppealAction';
import { useOptionalUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import EmptyState from '../feedback/EmptyState';
import ScreenLayout from './ScreenLayout';

interface RestrictedScreenProps {
  title: string;
  restrictionText: string;
}

/** Replaces a form that the server would refuse. */
export default function RestrictedScreen({
  title,
  restrictionText,
}: RestrictedScreenProps): ReactNode {
  const { t } = useLocale();
  const isSuspended = useOptionalUser()?.suspended;
  const appealAction = useAppealAction();
  return (
    <ScreenLayout title={title}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('validation.restrictedTitle')}
        message={restrictionText}
        action={isSuspended ? appealAction : undefined}
      />
    </ScreenLayout>
  );
}
