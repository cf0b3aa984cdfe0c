import type { ReactNode } from 'react';
import type * as z from 'zod';
import { supportTicketTextSchema } from '../../../domain/supportTickets/contracts';
import {
  MAX_TICKET_SCREENSHOT_COUNT,
  TICKET_SUBJECT_LENGTH,
} from '../../../domain/supportTickets/supportTicketLimits';
import { MESSAGE_TEXT_LENGTH } from '../../../domain/threads/messageLimits';
import PhotosField from '../../components/attachments/PhotosField';
import { usePhotoUploads } from '../../components/attachments/usePhotoUploads';
import FormScreenLayout from '../../components/form/FormScreenLayout';
import TextField from '../../components/form/TextField';
import { useReplaceScreen } from '../../hooks/useReplaceScreen';
import { useRequestId } from '../../hooks/useRequestId';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { createSupportTicket } from '../../services/supportTicketService';

export default function SupportTicketFormScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { getRequestId } = useRequestId();
  const replaceScreen = useReplaceScreen();
  const photoUploads = usePhotoUploads('ticket');
  const form = useValidatedForm(supportTicketTextSchema, {
    subject: '',
    text: '',
  });

  async function sendTicket(
    values: z.output<typeof supportTicketTextSchema>,
  ): Promise<void> {
    const request = {
      ...values,
      attachments: await photoUploads.finishUploads(),
    };
    replaceScreen(
      'SupportTicket',
      await createSupportTicket(firebase, {
        ...request,
        requestId: getRequestId(JSON.stringify(request)),
      }),
    );
  }

  return (
    <FormScreenLayout
      title={t('supportTickets.newTicket')}
      submitLabel={t('common.send')}
      form={form}
      hasOtherChanges={photoUploads.hasChanges}
      onSubmit={sendTicket}
    >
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
      <PhotosField
        label={t('supportTickets.optionalScreenshot')}
        maxCount={MAX_TICKET_SCREENSHOT_COUNT}
        photoUploads={photoUploads}
      />
    </FormScreenLayout>
  );
}
