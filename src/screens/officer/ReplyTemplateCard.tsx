import type { ReactNode } from 'react';
import type { ReplyTemplate } from '../../../domain/officerTools/officerTools';
import Card from '../../components/Card';
import DeleteButton from '../../components/dialogs/DeleteButton';
import type { ListItemProps } from '../../components/list/PagedList';
import UserText from '../../components/UserText';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { deleteReplyTemplate } from '../../services/officerToolService';

export default function ReplyTemplateCard({
  item: template,
}: ListItemProps<ReplyTemplate>): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  return (
    <Card
      actions={
        <DeleteButton
          subject={template.text}
          message={t('officer.deleteTemplateMessage')}
          onDelete={() =>
            deleteReplyTemplate(firebase, { templateId: template.id })
          }
        />
      }
    >
      <UserText>{template.text}</UserText>
    </Card>
  );
}
