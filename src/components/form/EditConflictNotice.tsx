import type { ReactNode } from 'react';
import type { EditConflict } from '../../hooks/useEditForm';
import { useLocale } from '../../i18n/useLocale';
import InlineNotice from '../feedback/InlineNotice';

interface EditConflictNoticeProps {
  conflict: EditConflict;
  /** The edited document's photos, which its deletion removes. */
  storedPhotoCount?: number;
  onResolve(): void;
}

export default function EditConflictNotice({
  conflict: { cause, resolveConflict },
  storedPhotoCount: count = 0,
  onResolve,
}: EditConflictNoticeProps): ReactNode {
  const { t } = useLocale();
  const message = t(`editConflict.${cause}.message`);
  return (
    <InlineNotice
      tone="danger"
      text={
        cause === 'deleted' && count > 0
          ? `${message} ${t('editConflict.deletedPhotos', { count })}`
          : message
      }
      actions={[
        {
          label: t(`editConflict.${cause}.action`),
          onPress() {
            onResolve();
            resolveConflict();
          },
        },
      ]}
    />
  );
}
