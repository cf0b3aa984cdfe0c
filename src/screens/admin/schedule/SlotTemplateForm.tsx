import type { ReactNode } from 'react';
import {
  slotTemplateFormSchema,
  type SlotTemplate,
} from '../../../../domain/appointments/slotTemplate';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import ConfirmationDialog from '../../../components/dialogs/ConfirmationDialog';
import ModalButton from '../../../components/dialogs/ModalButton';
import DateField from '../../../components/form/DateField';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import TimeField from '../../../components/form/TimeField';
import WeekdaysField from '../../../components/form/WeekdaysField';
import SectionHeading from '../../../components/SectionHeading';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useEditForm } from '../../../hooks/useEditForm';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  deleteSlotTemplate,
  saveSlotTemplate,
} from '../../../services/scheduleService';
import AffectedBookingsDialog from './AffectedBookingsDialog';
import { useScheduleChange } from './useScheduleChange';

interface SlotTemplateFormProps {
  serviceId: string;
  template: SlotTemplate | null;
}

export default function SlotTemplateForm({
  serviceId,
  template,
}: SlotTemplateFormProps): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { settings } = useGovernorate();
  const scheduleChange = useScheduleChange();
  const { form, baseDocument, newDocumentId, precondition, conflict } =
    useEditForm(
      slotTemplateFormSchema,
      template,
      document =>
        document ?? {
          weekdays: settings?.workingDays ?? [],
          startTime: '08:00',
          endTime: '14:00',
          validFrom: null,
          validTo: null,
        },
    );
  const templateId = baseDocument?.id ?? newDocumentId;
  const deleteTemplateAction = useServerAction(() =>
    scheduleChange.requestChange('delete', isConfirmed =>
      deleteSlotTemplate(firebase, { templateId, serviceId, isConfirmed }),
    ),
  );

  return (
    <FormScreenLayout
      title={t(baseDocument ? 'schedule.editHours' : 'schedule.addHours')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={values =>
        scheduleChange.requestChange('save', isConfirmed =>
          saveSlotTemplate(firebase, {
            ...values,
            ...precondition,
            templateId,
            serviceId,
            isConfirmed,
          }),
        )
      }
    >
      <WeekdaysField
        control={form.control}
        name="weekdays"
        label={t('schedule.weekdays')}
      />
      <TwoColumnGrid>
        <TimeField
          control={form.control}
          name="startTime"
          label={t('schedule.startTime')}
        />
        <TimeField
          control={form.control}
          name="endTime"
          label={t('schedule.endTime')}
        />
      </TwoColumnGrid>
      <SectionHeading title={t('schedule.datesHeading')} />
      <AppText variant="secondary">{t('schedule.datesHint')}</AppText>
      <DateField
        control={form.control}
        name="validFrom"
        label={t('common.fromDate')}
        isOptional
      />
      <DateField
        control={form.control}
        name="validTo"
        label={t('common.toDate')}
        isOptional
      />
      {template && (
        <ModalButton
          variant="dangerTint"
          icon="trash-outline"
          label={t('common.delete')}
          isPending={deleteTemplateAction.isPending}
        >
          {closeModal => (
            <ConfirmationDialog
              isDestructive
              title={t('common.deleteTitle')}
              subject={isolateLeftToRight(
                `${template.startTime} – ${template.endTime}`,
              )}
              message={t('schedule.deleteHoursMessage')}
              confirmLabel={t('common.delete')}
              onConfirm={() => {
                // The affected bookings appear only after this dialog closes.
                closeModal();
                deleteTemplateAction.execute();
              }}
              onClose={closeModal}
            />
          )}
        </ModalButton>
      )}
      <AffectedBookingsDialog scheduleChange={scheduleChange} />
    </FormScreenLayout>
  );
}
