import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { isBackAction } from '../../hooks/useCloseForm';
import { useExitMessage, type UnsavedInput } from '../../hooks/useExitMessage';
import { useTrackUnsavedForm } from '../../hooks/useTrackUnsavedForm';
import { useLocale } from '../../i18n/useLocale';
import ConfirmationDialog from './ConfirmationDialog';

interface UnsavedChangesGuardProps extends UnsavedInput {
  hasUnsavedChanges: boolean;
}

/** Asks before the back button or gesture removes a screen that holds typed input. */
export default function UnsavedChangesGuard({
  hasUnsavedChanges,
  deliveryState = 'unsent',
  ...counts
}: UnsavedChangesGuardProps): ReactNode {
  const { t } = useLocale();
  const message = useExitMessage({ deliveryState, ...counts });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  useTrackUnsavedForm(hasUnsavedChanges);
  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) =>
    isBackAction(action)
      ? setBlockedAction(action)
      : navigation.dispatch(action),
  );

  // The input was delivered while the question was open, so the user's back action continues.
  useEffect(() => {
    if (blockedAction && !hasUnsavedChanges) {
      navigation.dispatch(blockedAction);
    }
  }, [blockedAction, hasUnsavedChanges, navigation]);

  function leaveScreen(action: NavigationAction): void {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  return (
    hasUnsavedChanges &&
    blockedAction && (
      <ConfirmationDialog
        isDestructive
        title={t(`common.exitPrompt.${deliveryState}.title`)}
        message={message}
        confirmLabel={t(`common.exitPrompt.${deliveryState}.confirm`)}
        cancelLabel={t(`common.exitPrompt.${deliveryState}.cancel`)}
        onConfirm={() => leaveScreen(blockedAction)}
        onClose={() => setBlockedAction(null)}
      />
    )
  );
}
