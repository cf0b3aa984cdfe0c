import type { ReactNode } from 'react';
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
  return (
    <ScreenLayout title={title}>
      <EmptyState
        icon="lock-closed-outline"
        title={t('validation.restrictedTitle')}
        message={restrictionText}
      />
    </ScreenLayout>
  );
}
