import type { ReactNode } from 'react';
import { isolateUserText } from '../../../../domain/text/bidi';
import FontScaleLimit from '../../../components/FontScaleLimit';
import MessageComposer from '../../../components/form/MessageComposer';
import PagedTimeline from '../../../components/list/PagedTimeline';
import MetadataItem from '../../../components/MetadataItem';
import SectionCard from '../../../components/SectionCard';
import type { MessageComposerState } from '../../../hooks/useMessageComposer';
import { usePagedList } from '../../../hooks/usePagedList';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createInternalNoteListSource } from '../../../services/officerToolService';

interface InternalNotesProps {
  complaintId: string;
  composer: MessageComposerState;
}

export default function InternalNotes({
  complaintId,
  composer,
}: InternalNotesProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const notes = usePagedList(
    createInternalNoteListSource(firebase, complaintId),
  );
  return (
    <SectionCard icon="clipboard-outline" title={t('officer.internalNotes')}>
      <MetadataItem
        icon="lock-closed-outline"
        text={t('officer.internalNotesHint')}
      />
      <PagedTimeline
        list={notes}
        getEntry={note => ({
          ...note,
          title: isolateUserText(note.authorName ?? t('common.deletedUser')),
        })}
      />
      <FontScaleLimit>
        <MessageComposer label={t('officer.addNote')} composer={composer} />
      </FontScaleLimit>
    </SectionCard>
  );
}
