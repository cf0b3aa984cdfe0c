import { useState, type ReactNode } from 'react';
import {
  listHoursChanges,
  type HoursChange,
} from '../../../../domain/appointments/listHoursChanges';
import {
  createOpeningHoursFormSchema,
  type OpeningHoursValues,
} from '../../../../domain/appointments/periodDefects';
import type { Service } from '../../../../domain/appointments/service';
import {
  normalisePeriod,
  type SlotTemplate,
  type WeeklyPeriod,
} from '../../../../domain/appointments/slotTemplate';
import { getLocalisedName } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import FormScreenLayout from '../../../components/form/FormScreenLayout';
import { useEditForm } from '../../../hooks/useEditForm';
import { useServerTime } from '../../../hooks/useServerTime';
import { getDeviceLocalDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { saveOpeningHours } from '../../../services/scheduleService';
import AffectedBookingsDialog from './AffectedBookingsDialog';
import HoursChangesDialog from './HoursChangesDialog';
import PeriodListField from './PeriodListField';
import { useScheduleChange } from './useScheduleChange';

interface OpeningHoursFormProps {
  service: Service;
  templates: SlotTemplate[];
}

interface PendingReview {
  periods: WeeklyPeriod[];
  changes: HoursChange[];
}

function comparePeriods(first: WeeklyPeriod, second: WeeklyPeriod): number {
  return (
    (first.validFrom ?? '').localeCompare(second.validFrom ?? '') ||
    first.startTime.localeCompare(second.startTime)
  );
}

export default function OpeningHoursForm({
  service,
  templates,
}: OpeningHoursFormProps): ReactNode {
  const { t, language } = useLocale();
  const { firebase } = useDependencies();
  const today = getDeviceLocalDate(useServerTime());
  const scheduleChange = useScheduleChange();
  const [review, setReview] = useState<PendingReview | null>(null);
  const { form, precondition, conflict } = useEditForm(
    createOpeningHoursFormSchema(service.slotMinutes),
    { ...service.openingHours, templates },
    hours => ({
      periods: hours?.templates.map(normalisePeriod).sort(comparePeriods),
    }),
  );

  function savePeriods(periods: WeeklyPeriod[]): Promise<void> {
    return scheduleChange.requestChange(isConfirmed =>
      saveOpeningHours(firebase, {
        ...precondition,
        serviceId: service.id,
        periods,
        isConfirmed,
      }),
    );
  }

  async function reviewValues({ periods }: OpeningHoursValues): Promise<void> {
    const changes = listHoursChanges(templates, periods, today);
    if (changes.length > 0) {
      setReview({ periods, changes });
    } else {
      await savePeriods(periods);
    }
  }

  return (
    <FormScreenLayout
      title={t('schedule.openingHours')}
      submitLabel={t('common.save')}
      form={form}
      conflict={conflict}
      onSubmit={reviewValues}
    >
      <AppText variant="screenTitle">
        {getLocalisedName(service, language)}
      </AppText>
      <PeriodListField form={form} today={today} />
      {review && !scheduleChange.pendingChange && (
        <HoursChangesDialog
          changes={review.changes}
          onConfirm={() => savePeriods(review.periods)}
          onClose={() => setReview(null)}
        />
      )}
      <AffectedBookingsDialog scheduleChange={scheduleChange} />
    </FormScreenLayout>
  );
}
