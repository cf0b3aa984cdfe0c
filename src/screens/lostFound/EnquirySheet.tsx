import type { ReactNode } from 'react';
import { MESSAGE_QUOTA } from '../../../domain/quotas';
import { messageTextSchema } from '../../../domain/threads/contracts';
import { MESSAGE_TEXT_LENGTH } from '../../../domain/threads/message';
import FormSheet from '../../components/form/FormSheet';
import TextField from '../../components/form/TextField';
import { useContentRequestId } from '../../hooks/useContentRequestId';
import { useNavigateIfMounted } from '../../hooks/useNavigateIfMounted';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { startLostFoundThread } from '../../services/threadService';

interface EnquirySheetProps {
  postId: string;
  onClose(): void;
}

/** The first message to a post's owner, which creates the thread. */
export default function EnquirySheet({
  postId,
  onClose,
}: EnquirySheetProps): ReactNode {
  const { t } = useLocale();
  const navigateIfMounted = useNavigateIfMounted();
  const { firebase } = useDependencies();
  const { getRequestId } = useContentRequestId();
  const form = useValidatedForm(messageTextSchema, { text: '' });

  async function sendEnquiry({ text }: { text: string }): Promise<void> {
    navigateIfMounted(
      'Thread',
      await startLostFoundThread(firebase, {
        requestId: getRequestId(text),
        postId,
        text,
      }),
    );
  }

  return (
    <FormSheet
      title={t('lostFound.messageOwner')}
      submitLabel={t('common.send')}
      form={form}
      quota={MESSAGE_QUOTA}
      onSubmit={sendEnquiry}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t('threads.write')}
        hint={t('lostFound.enquiryHint')}
        maxCodePoints={MESSAGE_TEXT_LENGTH.max}
        multiline
      />
    </FormSheet>
  );
}
