import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type {
  OpeningHoursInput,
  OpeningHoursValues,
} from '../../../../domain/appointments/periodDefects';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import DateField from '../../../components/form/DateField';
import TimeField from '../../../components/form/TimeField';
import WeekdaysField from '../../../components/form/WeekdaysField';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import TwoColumnGrid from '../../../components/TwoColumnGrid';
import { useLocale } from '../../../i18n/useLocale';

interface PeriodCardProps {
  control: Control<OpeningHoursInput, unknown, OpeningHoursValues>;
  index: number;
  onRemove(): void;
}

export default function PeriodCard({
  control,
  index,
  onRemove,
}: PeriodCardProps): ReactNode {
  const { t } = useLocale();
  const name = `periods.${index}` as const;
  const [startTime, endTime, validFrom, validTo] = useWatch({
    control,
    name: [
      `${name}.startTime`,
      `${name}.endTime`,
      `${name}.validFrom`,
      `${name}.validTo`,
    ],
  });
  const isDated = Boolean(validFrom ?? validTo);
  return (
    <Card>
      <Row isJustified>
        <StatusChip
          tone={isDated ? 'accent' : 'neutral'}
          label={t(isDated ? 'schedule.dated' : 'schedule.regular')}
        />
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          label={t('openingHours.removePeriod', {
            hours: `${startTime} – ${endTime}`,
          })}
          onPress={onRemove}
        />
      </Row>
      <WeekdaysField
        control={control}
        name={`${name}.weekdays`}
        label={t('schedule.weekdays')}
      />
      <TwoColumnGrid>
        <TimeField
          control={control}
          name={`${name}.startTime`}
          label={t('schedule.startTime')}
        />
        <TimeField
          control={control}
          name={`${name}.endTime`}
          label={t('schedule.endTime')}
        />
      </TwoColumnGrid>
      {isDated && (
        <>
          <DateField
            control={control}
            name={`${name}.validFrom`}
            label={t('common.fromDate')}
            isOptional
          />
          <DateField
            control={control}
            name={`${name}.validTo`}
            label={t('common.toDate')}
            isOptional
          />
          <AppText variant="secondary">{t('openingHours.datesHint')}</AppText>
        </>
      )}
    </Card>
  );
}
