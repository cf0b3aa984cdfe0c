import type { ReactNode } from 'react';
import type * as z from 'zod';
import { TICKET_QUOTA } from '../../../domain/quotas';
import { supportTicketTextSchema } from '../../../domain/supportTickets/contracts';
import {
  MAX_TICKET_SCREENSHOT_COUNT,
  TICKET_SUBJECT_LENGTH,
} from '../../../domain/supportTickets/supportTicket';
import { MESSAGE_TEXT_LENGTH } from '../../../domain/threads/message';
import PhotosField from '../../components/attachments/PhotosField';
import { usePhotoUploads } from '../../components/attachments/usePhotoUploads';
import InlineNotice from '../../components/feedback/InlineNotice';
import FormScreenLayout from '../../components/form/FormScreenLayout';
import TextField from '../../components/form/TextField';
import { useFormRequestId } from '../../hooks/useFormRequestId';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useSuspensionText } from '../../hooks/useRestrictionText';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createSupportTicket,
  updateSupportTicket,
} from '../../services/supportTicketService';

export default function SupportTicketFormScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const identifyRequest = useFormRequestId();
  const replaceScreen = useReplaceScreen();
  const photoUploads = usePhotoUploads('ticket');
  const suspensionText = useSuspensionText();
  const isSuspended = suspensionText !== null;
  const form = useValidatedForm(supportTicketTextSchema, {
    subject: isSuspended ? t('moderation.appealSubject') : '',
    text: '',
  });

  async function sendTicket(
    values: z.output<typeof supportTicketTextSchema>,
  ): Promise<void> {
    const request = {
      ...values,
      attachments: await photoUploads.finishUploads(),
    };
    const { requestId, isEdited } = identifyRequest(request);
    const { ticketId } = await createSupportTicket(firebase, {
      ...request,
      requestId,
    });
    if (isEdited) {
      await updateSupportTicket(firebase, { ...request, requestId });
    }
    replaceScreen('SupportTicket', { ticketId });
  }

  return (
    <FormScreenLayout
      title={t('supportTickets.newTicket')}
      submitLabel={t('common.send')}
      form={form}
      quota={TICKET_QUOTA}
      isAllowedWhenSuspended
      photoUploads={photoUploads}
      onSubmit={sendTicket}
    >
      {isSuspended && <InlineNotice tone="neutral" text={suspensionText} />}
      <TextField
        control={form.control}
        name="subject"
        label={t('supportTickets.subject')}
        maxCodePoints={TICKET_SUBJECT_LENGTH.max}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('text')}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('supportTickets.message')}
        hint={t('supportTickets.messageHint')}
        maxCodePoints={MESSAGE_TEXT_LENGTH.max}
        multiline
      />
      {/* A suspended account cannot upload. */}
      {(!isSuspended || photoUploads.hasChanges) && (
        <PhotosField
          label={t('supportTickets.optionalScreenshot')}
          maxCount={MAX_TICKET_SCREENSHOT_COUNT}
          photoUploads={photoUploads}
        />
      )}
    </FormScreenLayout>
  );
}
