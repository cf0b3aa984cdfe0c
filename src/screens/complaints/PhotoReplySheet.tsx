import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { REPLY_LENGTH } from '../../../domain/complaints/complaintLimits';
import { OWNER_REPLY_QUOTA } from '../../../domain/quotas';
import ReplyPhotosField from '../../components/complaints/ReplyPhotosField';
import { usePhotoReply } from '../../components/complaints/usePhotoReply';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import type { MessageComposerState } from '../../hooks/useMessageComposer';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';

interface PhotoReplySheetProps {
  complaintId: string;
  /** The sheet starts with its text, which it keeps until the reply is sent. */
  composer: MessageComposerState;
  unavailableText: string | null;
  onClose(): void;
}

export default function PhotoReplySheet({
  complaintId,
  composer,
  unavailableText,
  onClose,
}: PhotoReplySheetProps): ReactNode {
  const { t } = useLocale();
  const [initialText] = useState(composer.getFieldText);
  const { photoUploads, textSchema, sendReply } = usePhotoReply(complaintId);
  const form = useValidatedForm(z.object({ text: textSchema }), {
    text: initialText,
  });

  async function sendValues(values: { text: string | null }): Promise<void> {
    await sendReply(values);
    // The user can leave the sheet during the request, and type another message.
    if (composer.getFieldText() === initialText) {
      composer.clearField();
    }
  }

  return (
    <FormSheet
      title={t('media.replyWithPhotos')}
      submitLabel={t('common.send')}
      form={form}
      quota={OWNER_REPLY_QUOTA}
      photoUploads={photoUploads}
      unavailableText={unavailableText}
      onSubmit={sendValues}
      onClose={onClose}
    >
      <ReplyPhotosField photoUploads={photoUploads} />
      <TextField
        control={form.control}
        name="text"
        label={t('complaints.writeReply')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
      />
    </FormSheet>
  );
}
