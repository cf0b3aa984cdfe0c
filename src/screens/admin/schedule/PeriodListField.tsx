import type { ReactNode } from 'react';
import {
  useFieldArray,
  useFormState,
  type UseFormReturn,
} from 'react-hook-form';
import type {
  OpeningHoursInput,
  OpeningHoursValues,
} from '../../../../domain/appointments/periodDefects';
import { MAX_TEMPLATES_PER_SERVICE } from '../../../../domain/appointments/slotTemplate';
import AppButton from '../../../components/AppButton';
import ButtonRow from '../../../components/ButtonRow';
import EmptyState from '../../../components/feedback/EmptyState';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import PeriodCard from './PeriodCard';

interface PeriodListFieldProps {
  form: UseFormReturn<OpeningHoursInput, unknown, OpeningHoursValues>;
  /** The initial dates of a new dated period. */
  today: string;
}

export default function PeriodListField({
  form: { control },
  today,
}: PeriodListFieldProps): ReactNode {
  const { t } = useLocale();
  const { settings } = useGovernorate();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'periods',
  });
  const errorText = useFormState({ control }).errors.periods?.message;

  function addPeriod(localDate: string | null): void {
    append({
      weekdays: settings?.workingDays ?? [],
      startTime: '08:00',
      endTime: '14:00',
      validFrom: localDate,
      validTo: localDate,
    });
  }

  return (
    <>
      {errorText ? <InlineNotice tone="danger" text={errorText} /> : null}
      {fields.length === 0 && (
        <EmptyState
          icon="time-outline"
          title={t('schedule.noHoursTitle')}
          message={t('schedule.noHoursMessage')}
        />
      )}
      {fields.map(({ id }, index) => (
        <PeriodCard
          key={id}
          control={control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_TEMPLATES_PER_SERVICE ? (
        <ButtonRow>
          <AppButton
            isCompact
            variant="secondary"
            icon="add"
            label={t('schedule.addHours')}
            onPress={() => addPeriod(null)}
          />
          <AppButton
            isCompact
            variant="secondary"
            icon="calendar-outline"
            label={t('openingHours.addSpecialPeriod')}
            onPress={() => addPeriod(today)}
          />
        </ButtonRow>
      ) : (
        <InlineNotice text={t('refusals.template-limit-exceeded')} />
      )}
    </>
  );
}
