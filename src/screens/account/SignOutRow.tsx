import { useState, type ReactNode } from 'react';
import ConfirmationDialog from '../../components/dialogs/ConfirmationDialog';
import InlineNotice from '../../components/feedback/InlineNotice';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOwnDrafts } from '../../hooks/useOwnDrafts';
import { useSignedInUser } from '../../hooks/useSession';
import { useUnsentResolutions } from '../../hooks/useUnsentResolutions';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { signOutUser } from '../../stores/sessionLifecycle';
import { useStores } from '../../stores/StoresContext';

export default function SignOutRow(): ReactNode {
  const { t } = useLocale();
  const dependencies = useDependencies();
  const stores = useStores();
  const user = useSignedInUser();
  const draftCount = useOwnDrafts().length;
  const resolutionCount = useUnsentResolutions().length;
  const [isConfirming, setIsConfirming] = useState(false);
  const signOutAction = useAsyncAction(() =>
    signOutUser(dependencies, stores, user.id),
  );
  return (
    <>
      <ListRow
        icon="log-out-outline"
        isDestructive
        title={t('account.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationDialog
          isDestructive
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          isPending={signOutAction.isPending}
          onConfirm={signOutAction.execute}
          onClose={() => setIsConfirming(false)}
        >
          {draftCount > 0 && (
            <InlineNotice
              tone="danger"
              text={t('account.unsentDraftWarning', { count: draftCount })}
            />
          )}
          {resolutionCount > 0 && (
            <InlineNotice
              tone="danger"
              text={t('fieldWork.unsentResolutionWarning', {
                count: resolutionCount,
              })}
            />
          )}
        </ConfirmationDialog>
      )}
    </>
  );
}
