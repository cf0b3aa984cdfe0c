import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { isBackAction } from '../../hooks/useCloseForm';
import { useLocale } from '../../i18n/useLocale';
import ConfirmationDialog from './ConfirmationDialog';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
}

/** Asks before the back button or gesture removes a screen that holds typed input. */
export default function UnsavedChangesGuard({
  hasUnsavedChanges,
}: UnsavedChangesGuardProps): ReactNode {
  const { t } = useLocale();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) =>
    isBackAction(action)
      ? setBlockedAction(action)
      : navigation.dispatch(action),
  );

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    blockedAction && (
      <ConfirmationDialog
        isDestructive
        title={t('common.discardTitle')}
        message={t('common.discardMessage')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={() => discardChanges(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
