import type { ReactNode } from 'react';
import { MAX_REPLY_TEMPLATE_COUNT } from '../../../../domain/complaints/complaintLimits';
import ModalButton from '../../../components/dialogs/ModalButton';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useLocale } from '../../../i18n/useLocale';
import ReplyTemplateFormSheet from './ReplyTemplateFormSheet';

interface AddReplyTemplateButtonProps {
  templateCount: number;
}

export default function AddReplyTemplateButton({
  templateCount,
}: AddReplyTemplateButtonProps): ReactNode {
  const { t } = useLocale();
  const isAtLimit = templateCount >= MAX_REPLY_TEMPLATE_COUNT;
  return (
    <>
      {isAtLimit && <InlineNotice text={t('refusals.too-many-templates')} />}
      <ModalButton
        icon="add"
        label={t('fieldWork.addTemplate')}
        isDisabled={isAtLimit}
      >
        {closeModal => (
          <ReplyTemplateFormSheet latestTemplate={null} onClose={closeModal} />
        )}
      </ModalButton>
    </>
  );
}
