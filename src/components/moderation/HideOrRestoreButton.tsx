import type { ReactNode } from 'react';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import { useOpenHideSheet } from './HideSheetProvider';
import {
  useSetContentHidden,
  type ModeratedContent,
} from './useSetContentHidden';

interface HideOrRestoreButtonProps {
  contentType: ModeratedContent['contentType'];
  content: { id: string; title: string; hidden: boolean };
}

export default function HideOrRestoreButton({
  contentType,
  content: { id: contentId, title, hidden },
}: HideOrRestoreButtonProps): ReactNode {
  const { t } = useLocale();
  const openHideSheet = useOpenHideSheet();
  const setContentHidden = useSetContentHidden();
  const restoreAction = useServerAction(() =>
    setContentHidden(
      { contentType, contentId },
      { hidden: false, moderationReason: null },
    ),
  );
  return hidden ? (
    <AppButton
      variant="successTint"
      isCompact
      icon="eye-outline"
      label={t('moderation.restore')}
      isPending={restoreAction.isPending}
      onPress={restoreAction.execute}
    />
  ) : (
    <AppButton
      variant="secondary"
      isCompact
      icon="eye-off-outline"
      label={t('moderation.hide')}
      onPress={() => openHideSheet({ contentType, contentId, title })}
    />
  );
}
