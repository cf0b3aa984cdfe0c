import * as z from 'zod';
import type { CallableRequest } from '../../../domain/callableContract';
import {
  replyTextSchema,
  type addComplaintReplyContract,
} from '../../../domain/complaints/contracts';
import { normaliseMultilineText } from '../../../domain/text/normalisation';
import { useContentRequestId } from '../../hooks/useContentRequestId';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { addComplaintReply } from '../../services/complaintService';
import {
  usePhotoUploads,
  type PhotoUploads,
} from '../attachments/usePhotoUploads';

type ReplyValues = Pick<
  CallableRequest<typeof addComplaintReplyContract>,
  'text' | 'isSharedWithGroup'
>;

interface PhotoReply {
  photoUploads: PhotoUploads;
  /** Accepts blank text while a photo is attached. */
  textSchema: z.ZodType<string | null, string>;
  sendReply(values: ReplyValues): Promise<void>;
}

const optionalTextSchema = z
  .string()
  .transform(text => normaliseMultilineText(text) || null)
  .pipe(replyTextSchema.nullable());

/** The state that the owner's and the officer's reply sheets share. */
export function usePhotoReply(complaintId: string): PhotoReply {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { getRequestId } = useContentRequestId();
  const showMessage = useFlashMessage();
  const photoUploads = usePhotoUploads('complaint');

  async function sendReply(values: ReplyValues): Promise<void> {
    const content = { ...values, photos: await photoUploads.finishUploads() };
    await addComplaintReply(firebase, {
      ...content,
      complaintId,
      requestId: getRequestId(JSON.stringify(content)),
    });
    showMessage('success', t('complaints.replySent'));
  }

  return {
    photoUploads,
    textSchema:
      photoUploads.newPhotos.length > 0 ? optionalTextSchema : replyTextSchema,
    sendReply,
  };
}
