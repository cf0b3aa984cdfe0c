import { useState, type ReactNode } from 'react';
import type { ReplyTemplate } from '../../../../domain/officerTools/officerTools';
import { includesSearchText } from '../../../../domain/text/searchText';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import EmptyState from '../../../components/feedback/EmptyState';
import SearchField from '../../../components/form/SearchField';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { deleteReplyTemplate } from '../../../services/officerToolService';
import ReplyTemplateFormSheet from './ReplyTemplateFormSheet';
import ReplyTemplateRow from './ReplyTemplateRow';

interface ReplyTemplateListProps {
  templates: ReplyTemplate[];
  /** Without it, a tap on a template edits it. */
  onSelect?(template: ReplyTemplate): void;
}

export default function ReplyTemplateList({
  templates,
  onSelect,
}: ReplyTemplateListProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const [searchText, setSearchText] = useState('');
  const [editedId, setEditedId] = useState<string | null>(null);
  const [deletionTarget, setDeletionTarget] = useState<ReplyTemplate | null>(
    null,
  );
  const matchingTemplates = templates
    .filter(({ text }) => includesSearchText(text, searchText))
    .sort((first, second) => first.text.localeCompare(second.text, language));
  return (
    <>
      {templates.length === 0 ? (
        <EmptyState
          icon="bookmark-outline"
          title={t('officer.noTemplatesTitle')}
          message={t('officer.noTemplatesMessage')}
        />
      ) : (
        <Column gap="sm">
          <SearchField
            label={t('fieldWork.searchTemplates')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <Column>
            {matchingTemplates.map(template => (
              <ReplyTemplateRow
                key={template.id}
                template={template}
                onPress={() =>
                  onSelect ? onSelect(template) : setEditedId(template.id)
                }
                onEdit={() => setEditedId(template.id)}
                onDelete={() => setDeletionTarget(template)}
              />
            ))}
          </Column>
          {matchingTemplates.length === 0 && (
            <AppText isCentered>{t('common.noMatches')}</AppText>
          )}
        </Column>
      )}
      {editedId !== null && (
        <ReplyTemplateFormSheet
          latestTemplate={templates.find(({ id }) => id === editedId) ?? null}
          onClose={() => setEditedId(null)}
        />
      )}
      {deletionTarget && (
        <ServerActionDialog
          isDestructive
          title={t('fieldWork.deleteTemplateTitle')}
          subject={deletionTarget.text}
          message={t('officer.deleteTemplateMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() =>
            deleteReplyTemplate(firebase, { templateId: deletionTarget.id })
          }
          onClose={() => setDeletionTarget(null)}
        />
      )}
    </>
  );
}
