import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Attachment } from '../../../domain/media/attachment';
import { useLocale } from '../../i18n/useLocale';
import { useStores } from '../../stores/StoresContext';
import AttachmentThumbnail from './AttachmentThumbnail';
import AudioPreview from './AudioPreview';
import RemoveMediaButton from './RemoveMediaButton';

interface StoredMediaPreviewProps {
  attachment: Attachment;
  label: string;
  onRemove?(): void;
}

/** An attachment in a form or draft that is already on the server. */
export default function StoredMediaPreview({
  attachment,
  label,
  onRemove,
}: StoredMediaPreviewProps): ReactNode {
  const { t } = useLocale();
  const { mediaUriResolver } = useStores();
  const removeLabel = t('media.remove', { name: label });

  if (attachment.kind === 'audio') {
    return (
      <AudioPreview
        durationSec={attachment.durationSec ?? 0}
        loadUri={() => mediaUriResolver.resolveUri(attachment.url)}
        removeLabel={removeLabel}
        onRemove={onRemove}
      />
    );
  }
  return (
    <View>
      <AttachmentThumbnail attachment={attachment} label={label} />
      {onRemove && <RemoveMediaButton label={removeLabel} onPress={onRemove} />}
    </View>
  );
}
