import type { ReactNode } from 'react';
import ConfirmationDialog from '../../components/dialogs/ConfirmationDialog';
import ModalButton from '../../components/dialogs/ModalButton';
import MetadataItem from '../../components/MetadataItem';
import Panel from '../../components/Panel';
import UserText from '../../components/UserText';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocale } from '../../i18n/useLocale';

interface FormerRoleDraftCardProps {
  title: string;
  text: string;
  hasUnansweredRequest: boolean;
  onDelete(): Promise<void>;
}

export default function FormerRoleDraftCard({
  title,
  text,
  hasUnansweredRequest,
  onDelete,
}: FormerRoleDraftCardProps): ReactNode {
  const { t } = useLocale();
  const deleteAction = useAsyncAction(onDelete);
  return (
    <Panel color="background">
      <UserText variant="title">{title}</UserText>
      {text !== '' && <UserText selectable>{text}</UserText>}
      {hasUnansweredRequest && (
        <MetadataItem
          icon="help-circle-outline"
          text={t('common.exitPrompt.unconfirmed.title')}
        />
      )}
      <ModalButton icon="trash-outline" label={t('drafts.delete')}>
        {closeModal => (
          <ConfirmationDialog
            isDestructive
            title={t('drafts.deleteTitle')}
            subject={title}
            message={t('drafts.deleteMessage')}
            confirmLabel={t('common.delete')}
            onConfirm={deleteAction.execute}
            onClose={closeModal}
          />
        )}
      </ModalButton>
    </Panel>
  );
}
