import type { ReactNode } from 'react';
import type { HoursChange } from '../../../../domain/appointments/listHoursChanges';
import type { OpeningPeriod } from '../../../../domain/appointments/openingHours';
import { formatMinuteOfDay } from '../../../../domain/appointments/timeOfDay';
import { isolateLeftToRight } from '../../../../domain/text/bidi';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import Panel from '../../../components/Panel';
import Row from '../../../components/Row';
import StatusChip from '../../../components/StatusChip';
import {
  formatCalendarDate,
  formatDateRange,
  formatWeekday,
} from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { Tone } from '../../../theme/colors';

const TONE_BY_KIND: Record<HoursChange['kind'], Tone> = {
  closed: 'danger',
  reduced: 'primary',
  shifted: 'primary',
  extended: 'success',
  opened: 'success',
};

interface HoursChangesDialogProps {
  changes: HoursChange[];
  onConfirm(): Promise<void>;
  onClose(): void;
}

export default function HoursChangesDialog({
  changes,
  onConfirm,
  onClose,
}: HoursChangesDialogProps): ReactNode {
  const { t, language } = useLocale();

  function formatHours(hours: OpeningPeriod[]): string {
    const timeRanges = hours.map(({ startMinute, endMinute }) =>
      isolateLeftToRight(
        `${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`,
      ),
    );
    return timeRanges.join(' · ') || t('visit.dayStatus.closed');
  }

  function formatDates({ startDate, endDate }: HoursChange): string {
    return endDate === null
      ? t('openingHours.fromDate', {
          date: formatCalendarDate(startDate, 'date', language),
        })
      : formatDateRange(startDate, endDate, language);
  }

  return (
    <ServerActionDialog
      title={t('openingHours.reviewTitle')}
      message={t('openingHours.reviewMessage')}
      confirmLabel={t('openingHours.saveHours')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {changes.map(change => (
        <Panel
          key={`${change.startDate}/${change.weekdays}`}
          color="background"
        >
          <Column accessible role="summary" gap="xs">
            <Row>
              <StatusChip
                tone={TONE_BY_KIND[change.kind]}
                label={t(`openingHours.changeKind.${change.kind}`)}
              />
            </Row>
            <AppText variant="label">
              {change.weekdays
                .map(index => formatWeekday(index, language))
                .join(' · ')}
            </AppText>
            <AppText variant="secondary">{formatDates(change)}</AppText>
            <AppText variant="secondary">
              {t('openingHours.previousHours', {
                hours: formatHours(change.previousHours),
              })}
            </AppText>
            <AppText variant="secondary" color="textPrimary">
              {t('openingHours.nextHours', {
                hours: formatHours(change.nextHours),
              })}
            </AppText>
          </Column>
        </Panel>
      ))}
    </ServerActionDialog>
  );
}
