import { addDays } from 'date-fns/addDays';
import type { ReactNode } from 'react';
import { REPLY_LENGTH } from '../../../../domain/complaints/complaintLimits';
import { reviseComplaintDueDateContract } from '../../../../domain/fieldWork/contracts';
import { MAX_REVISED_DUE_DAY_COUNT } from '../../../../domain/fieldWork/fieldWorkRules';
import DateField from '../../../components/form/DateField';
import FormSheet from '../../../components/form/FormSheet';
import TextField from '../../../components/form/TextField';
import { useEditForm } from '../../../hooks/useEditForm';
import { useServerTime } from '../../../hooks/useServerTime';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { reviseComplaintDueDate } from '../../../services/fieldWorkService';
import GroupSharingField from '../duplicates/GroupSharingField';
import type { StaffSheetProps } from './staffAction';

const dueDateFormSchema = reviseComplaintDueDateContract.inputSchema.pick({
  revisedDueLocalDate: true,
  text: true,
  isSharedWithGroup: true,
});

export default function DueDateSheet({
  complaint,
  unavailableText,
  onClose,
}: StaffSheetProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const now = useServerTime();
  const { form, precondition, conflict } = useEditForm(
    dueDateFormSchema,
    complaint,
    () => ({ revisedDueLocalDate: '', text: '', isSharedWithGroup: false }),
  );
  return (
    <FormSheet
      title={t('fieldWork.reviseDueDate')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={values =>
        reviseComplaintDueDate(firebase, {
          ...values,
          ...precondition,
          complaintId: complaint.id,
        })
      }
      unavailableText={unavailableText}
      onClose={onClose}
    >
      <DateField
        control={form.control}
        name="revisedDueLocalDate"
        label={t('fieldWork.revisedDueDate')}
        hint={t('fieldWork.currentDueDate', {
          date: formatCalendarDate(complaint.dueLocalDate, 'date', language),
        })}
        defaultLocalDate={
          complaint.dueAt > now ? complaint.dueLocalDate : undefined
        }
        minimumDate={now}
        maximumDate={addDays(now, MAX_REVISED_DUE_DAY_COUNT)}
      />
      <TextField
        control={form.control}
        name="text"
        label={t('common.reason')}
        hint={t('fieldWork.revisionReasonHint')}
        maxCodePoints={REPLY_LENGTH.max}
        multiline
      />
      <GroupSharingField
        control={form.control}
        name="isSharedWithGroup"
        contentKind="dueDate"
        duplicateCount={complaint.duplicateCount}
      />
    </FormSheet>
  );
}
