import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import {
  CLOSURE_REASON_LENGTH,
  getClosureReason,
  officeClosureFormSchema,
  type OfficeClosure,
} from '../../../../domain/appointments/officeClosure';
import DeleteButton from '../../../components/dialogs/DeleteButton';
import DateField from '../../../components/form/DateField';
import DepartmentField from '../../../components/form/DepartmentField';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import TextField from '../../../components/form/TextField';
import { useEditForm } from '../../../hooks/useEditForm';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  deleteOfficeClosure,
  saveOfficeClosure,
} from '../../../services/scheduleService';
import AffectedBookingsDialog from './AffectedBookingsDialog';
import { useScheduleChange } from './useScheduleChange';

interface ClosureFormProps {
  closure: OfficeClosure | null;
}

export default function ClosureForm({ closure }: ClosureFormProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const scheduleChange = useScheduleChange();
  const { form, baseDocument, newDocumentId, precondition, conflict } =
    useEditForm(
      officeClosureFormSchema,
      closure,
      document =>
        document ?? {
          departmentId: null,
          startDate: '',
          endDate: '',
          reason: '',
          reasonEn: null,
        },
    );
  const closureId = baseDocument?.id ?? newDocumentId;
  const startDate = useWatch({ control: form.control, name: 'startDate' });
  return (
    <FormScreenLayout
      title={t(baseDocument ? 'schedule.editClosure' : 'schedule.addClosure')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={values =>
        scheduleChange.requestChange(isConfirmed =>
          saveOfficeClosure(firebase, {
            ...values,
            ...precondition,
            closureId,
            isConfirmed,
          }),
        )
      }
    >
      <DepartmentField
        control={form.control}
        name="departmentId"
        hasGovernorateOption
      />
      <DateField
        control={form.control}
        name="startDate"
        label={t('common.fromDate')}
      />
      <DateField
        control={form.control}
        name="endDate"
        label={t('common.toDate')}
        hint={t('schedule.closureDatesHint')}
        defaultLocalDate={startDate}
      />
      <TextField
        control={form.control}
        name="reason"
        label={t('schedule.closureReasonAr')}
        hint={t('schedule.closureReasonHint')}
        maxCodePoints={CLOSURE_REASON_LENGTH.max}
        returnKeyType="done"
      />
      <TextField
        control={form.control}
        name="reasonEn"
        label={t('schedule.closureReasonEn')}
        isLeftToRight
        maxCodePoints={CLOSURE_REASON_LENGTH.max}
        returnKeyType="done"
      />
      {baseDocument && (
        <DeleteButton
          isClosingScreen
          name={getClosureReason(baseDocument)[language]}
          message={t('schedule.deleteClosureMessage')}
          onDelete={() => deleteOfficeClosure(firebase, { closureId })}
        />
      )}
      <AffectedBookingsDialog scheduleChange={scheduleChange} />
    </FormScreenLayout>
  );
}
