import type { ReactNode } from 'react';
import { replyTextSchema } from '../../../domain/complaints/contracts';
import { isolateUserText } from '../../../domain/text/bidi';
import MessageComposer from '../../components/form/MessageComposer';
import PagedTimeline from '../../components/list/PagedTimeline';
import MetadataItem from '../../components/MetadataItem';
import Panel from '../../components/Panel';
import SectionHeading from '../../components/SectionHeading';
import { usePagedList } from '../../hooks/usePagedList';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  addInternalNote,
  createInternalNoteListSource,
} from '../../services/officerToolService';

interface InternalNotesProps {
  complaintId: string;
}

export default function InternalNotes({
  complaintId,
}: InternalNotesProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const notes = usePagedList(
    createInternalNoteListSource(firebase, complaintId),
  );
  return (
    <>
      <SectionHeading title={t('officer.internalNotes')} />
      <Panel color="surfaceMuted">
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
        <MessageComposer
          label={t('officer.addNote')}
          textSchema={replyTextSchema}
          onSend={message =>
            addInternalNote(firebase, { ...message, complaintId })
          }
        />
      </Panel>
    </>
  );
}
