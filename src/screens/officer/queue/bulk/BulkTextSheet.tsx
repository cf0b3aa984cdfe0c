import type { ReactNode } from 'react';
import { bulkTextActionSchema } from '../../../../../domain/complaints/bulkActions';
import type { Complaint } from '../../../../../domain/complaints/complaint';
import { REPLY_LENGTH } from '../../../../../domain/complaints/complaintLimits';
import { isPubliclyVisible } from '../../../../../domain/complaints/publicComplaint';
import { countDuplicates } from '../../../../../domain/duplicates/groups';
import FormSheet from '../../../../components/form/FormSheet';
import TextField from '../../../../components/form/TextField';
import { useValidatedForm } from '../../../../hooks/useValidatedForm';
import { useLocale } from '../../../../i18n/useLocale';
import GroupSharingField from '../../duplicates/GroupSharingField';
import ResolutionAudience from '../../resolution/ResolutionAudience';
import ReplyTemplatePicker from '../../templates/ReplyTemplatePicker';
import BulkProgressBar from './BulkProgressBar';
import { useSelection } from './selectionStore';
import { useBulkAction, type BulkActionProps } from './useBulkAction';

/** A shared reply would reach such a duplicate twice. */
function hasDuplicateWithPrimary(complaints: Complaint[]): boolean {
  const primaryIds = new Set(
    complaints.map(complaint => complaint.primaryComplaintId),
  );
  return complaints.some(({ id }) => primaryIds.has(id));
}

interface BulkTextSheetProps extends BulkActionProps {
  name: 'reply' | 'resolve';
}

export default function BulkTextSheet({
  name,
  complaints,
  onResult,
  onClose,
}: BulkTextSheetProps): ReactNode {
  const { t } = useLocale();
  const stoppedText = useSelection(({ stoppedAction }) =>
    stoppedAction?.name === name ? stoppedAction.text : null,
  );
  const form = useValidatedForm(bulkTextActionSchema, {
    name,
    text: stoppedText ?? '',
    isSharedWithGroup: false,
  });
  const { progress, stopAction, sendAction } = useBulkAction({
    complaints,
    onResult,
  });
  const isReply = name === 'reply';
  const count = complaints.length;
  const publicCount = complaints.filter(isPubliclyVisible).length;
  const isShared = form.watch('isSharedWithGroup');

  function describeAudience(): string {
    if (publicCount > 0) {
      return t('queue.noteIsPublic', {
        complaints: t('queue.complaintCount', { count: publicCount }),
      });
    }
    return t(
      isShared ? 'duplicates.unknownPublicDuplicates' : 'queue.noteIsPrivate',
    );
  }

  return (
    <FormSheet
      title={t(`queue.actionTitle.${name}`, {
        complaints: t('queue.complaintCount', { count }),
      })}
      submitLabel={t(isReply ? 'common.send' : 'common.confirm')}
      form={form}
      pinnedContent={
        <>
          {!isReply && (
            <ResolutionAudience
              isPublic={publicCount > 0 || isShared === true}
              text={describeAudience()}
            />
          )}
          <BulkProgressBar {...progress} />
        </>
      }
      stopAction={stopAction}
      onSubmit={sendAction}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="text"
        label={t(isReply ? 'complaints.writeReply' : 'officer.resolutionNote')}
        hint={isReply && !isShared ? t('officer.replyHint') : undefined}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
      />
      {!(isReply && hasDuplicateWithPrimary(complaints)) && (
        <GroupSharingField
          control={form.control}
          name="isSharedWithGroup"
          contentKind={isReply ? 'reply' : 'resolution'}
          duplicateCount={countDuplicates(complaints)}
        />
      )}
      <ReplyTemplatePicker control={form.control} name="text" />
    </FormSheet>
  );
}
