import { useState, type ReactNode } from 'react';
import ConfirmationDialog from '../../components/dialogs/ConfirmationDialog';
import InlineNotice from '../../components/feedback/InlineNotice';
import ListRow from '../../components/ListRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { UNKNOWN_OWNER_ID } from '../../stores/drafts/parseStoredDraft';
import { signOutUser } from '../../stores/sessionLifecycle';
import { useStores } from '../../stores/StoresContext';
import { selectUserWork } from '../../stores/unsentWork';
import { useUnsentWork } from './useUnsentWork';

export default function SignOutRow(): ReactNode {
  const { t } = useLocale();
  const dependencies = useDependencies();
  const stores = useStores();
  const user = useSignedInUser();
  const work = useUnsentWork();
  const { drafts, resolutions } = selectUserWork(work, user.id);
  const draftCount =
    drafts.length + selectUserWork(work, UNKNOWN_OWNER_ID).drafts.length;
  const resolutionCount = resolutions.length;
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
