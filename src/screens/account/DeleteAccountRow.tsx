import { useState, type ReactNode } from 'react';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../components/feedback/InlineNotice';
import ListRow from '../../components/ListRow';
import { useSignedInUser } from '../../hooks/useSession';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { deleteAccount } from '../../services/userService';
import { eraseSession } from '../../stores/sessionLifecycle';
import { useStores } from '../../stores/StoresContext';

export default function DeleteAccountRow(): ReactNode {
  const { t } = useLocale();
  const dependencies = useDependencies();
  const stores = useStores();
  const user = useSignedInUser();
  const [isConfirming, setIsConfirming] = useState(false);
  const [shouldMakeComplaintsPrivate, setShouldMakeComplaintsPrivate] =
    useState(false);

  async function confirmDeletion(): Promise<void> {
    await deleteAccount(dependencies.firebase, { shouldMakeComplaintsPrivate });
    await eraseSession(dependencies, stores, user.id);
    stores.flashMessageStore
      .getState()
      .showMessage('success', t('account.wasDeleted'));
  }

  return (
    <>
      <ListRow
        icon="trash-outline"
        isDestructive
        title={t('account.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ServerActionDialog
          isAllowedWhenSuspended
          isDestructive
          title={t('account.deleteTitle')}
          message={t('account.deleteMessage')}
          confirmLabel={t('account.delete')}
          onConfirm={confirmDeletion}
          onClose={() => setIsConfirming(false)}
        >
          {/* First, so that a small phone shows it without scrolling. */}
          <ListRow
            role="checkbox"
            title={t('personalData.makePrivate')}
            isChecked={shouldMakeComplaintsPrivate}
            onPress={() =>
              setShouldMakeComplaintsPrivate(isChecked => !isChecked)
            }
          />
          <InlineNotice
            tone="primary"
            text={t(
              shouldMakeComplaintsPrivate
                ? 'personalData.becomesPrivate'
                : 'personalData.staysPublic',
            )}
          />
          <InlineNotice text={t('account.keptData')} />
        </ServerActionDialog>
      )}
    </>
  );
}
