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
import AppText from '../../../components/AppText';
import ButtonRow from '../../../components/ButtonRow';
import EmptyState from '../../../components/feedback/EmptyState';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { getConflictingValue } from '../../../components/form/useFormField';
import Panel from '../../../components/Panel';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import { formatPeriod } from './formatPeriod';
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
  const { t, language } = useLocale();
  const { settings } = useGovernorate();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'periods',
  });
  const formState = useFormState({ control });
  const errorText = formState.errors.periods?.message;
  const conflictingPeriods = getConflictingValue<OpeningHoursInput, 'periods'>(
    formState,
    'periods',
  );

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
      {conflictingPeriods && (
        <Panel color="dangerSurface">
          <AppText variant="label" color="danger">
            {t('editConflict.otherHours')}
          </AppText>
          {conflictingPeriods.map((period, index) => (
            <AppText key={index}>{formatPeriod(period, language, t)}</AppText>
          ))}
          {conflictingPeriods.length === 0 && (
            <AppText>{t('schedule.noHoursTitle')}</AppText>
          )}
        </Panel>
      )}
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
