import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import AppButton from '../../components/AppButton';
import Dialog from '../../components/dialogs/Dialog';
import { useLocale } from '../../i18n/useLocale';
import { useStores } from '../../stores/StoresContext';

/** Reports the effect of an expiry, a revocation or a change of role on the user's unsent input. */
export default function SessionInterruptionDialog(): ReactNode {
  const { t } = useLocale();
  const { sessionStore } = useStores();
  const interruption = useStore(sessionStore, state => state.interruption);

  function closeDialog(): void {
    sessionStore.setState({ interruption: null });
  }

  if (!interruption) {
    return null;
  }
  const { cause, draftCount: count, hasUnsavedForm } = interruption;
  const message = [
    count > 0 && t('drafts.keptDrafts', { count }),
    count > 0 && t(`drafts.${cause}.nextStep`),
    hasUnsavedForm && t('drafts.formClosed'),
  ]
    .filter(Boolean)
    .join(' ');
  return (
    <Dialog
      title={t(`drafts.${cause}.title`)}
      message={message}
      onClose={closeDialog}
    >
      <AppButton label={t('common.close')} onPress={closeDialog} />
    </Dialog>
  );
}
