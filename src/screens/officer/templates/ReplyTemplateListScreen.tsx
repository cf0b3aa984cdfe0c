import type { ReactNode } from 'react';
import RemoteContent from '../../../components/feedback/RemoteContent';
import ScreenLayout from '../../../components/layout/ScreenLayout';
import ScrollContent from '../../../components/layout/ScrollContent';
import { useLocale } from '../../../i18n/useLocale';
import AddReplyTemplateButton from './AddReplyTemplateButton';
import ReplyTemplateList from './ReplyTemplateList';
import { useReplyTemplates } from './useReplyTemplates';

export default function ReplyTemplateListScreen(): ReactNode {
  const { t } = useLocale();
  const remoteTemplates = useReplyTemplates();
  return (
    <ScreenLayout
      title={t('officer.templates')}
      footer={
        <AddReplyTemplateButton
          templateCount={remoteTemplates.value?.length ?? 0}
        />
      }
    >
      <RemoteContent remoteValue={remoteTemplates}>
        {templates => (
          <ScrollContent>
            <ReplyTemplateList templates={templates} />
          </ScrollContent>
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}
