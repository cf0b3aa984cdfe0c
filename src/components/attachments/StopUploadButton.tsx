import type { ReactNode } from 'react';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import type { FormUploads } from './useFormUploads';

interface StopUploadButtonProps {
  uploads?: FormUploads;
}

/** Ends a submission that is waiting for a photo, so that the form accepts the photo's removal. */
export default function StopUploadButton({
  uploads,
}: StopUploadButtonProps): ReactNode {
  const { t } = useLocale();
  return (
    uploads?.hasUnfinishedUploads && (
      <AppButton
        variant="secondary"
        isCompact
        label={t('media.stopUpload')}
        onPress={uploads.stopUpload}
      />
    )
  );
}
