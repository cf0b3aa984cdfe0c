import type { ReactNode } from 'react';
import { useStartSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import type { ButtonAction } from '../AppButton';
import EmptyState from './EmptyState';

interface GuestStateProps {
  message: string;
  /** Replaces the Sign in button. */
  action?: ButtonAction;
}

/** Shown to a guest in place of a list of their own items. */
export default function GuestState({
  message,
  action,
}: GuestStateProps): ReactNode {
  const { t } = useLocale();
  const startSignIn = useStartSignIn();
  return (
    <EmptyState
      icon="person-circle-outline"
      title={t('auth.guestTitle')}
      message={message}
      action={action ?? { label: t('auth.signIn'), onPress: startSignIn }}
    />
  );
}
