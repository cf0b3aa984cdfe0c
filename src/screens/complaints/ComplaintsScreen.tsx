import type { ReactNode } from 'react';
import EmptyState from '../../components/feedback/EmptyState';
import ScreenLayout from '../../components/layout/ScreenLayout';
import { useOptionalUser, useStartSignIn } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import OwnComplaintList from './OwnComplaintList';

export default function ComplaintsScreen(): ReactNode {
  const { t } = useLocale();
  const user = useOptionalUser();
  const startSignIn = useStartSignIn();
  return (
    <ScreenLayout title={t('tabs.complaints')} color="background">
      {user ? (
        <OwnComplaintList />
      ) : (
        <EmptyState
          icon="person-circle-outline"
          title={t('auth.promptTitle')}
          message={t('complaints.guestMessage')}
          action={{ label: t('auth.signIn'), onPress: startSignIn }}
        />
      )}
    </ScreenLayout>
  );
}
