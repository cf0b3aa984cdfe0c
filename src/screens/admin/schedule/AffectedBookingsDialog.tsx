import type { ReactNode } from 'react';
import { getLocalisedName } from '../../../../domain/language';
import AppText from '../../../components/AppText';
import ServerActionDialog from '../../../components/dialogs/ServerActionDialog';
import LabelledValue from '../../../components/LabelledValue';
import Panel from '../../../components/Panel';
import { formatCalendarDate } from '../../../i18n/formatDates';
import { useLocale } from '../../../i18n/useLocale';
import type { ScheduleChange } from './useScheduleChange';

interface AffectedBookingsDialogProps {
  scheduleChange: ScheduleChange;
}

export default function AffectedBookingsDialog({
  scheduleChange: { pendingChange, dismissChange },
}: AffectedBookingsDialogProps): ReactNode {
  const { t, language } = useLocale();
  if (!pendingChange) {
    return null;
  }
  const { preview, confirmChange } = pendingChange;
  const { affectedCount, ownerlessCount, affectedAppointments } = preview;
  return (
    <ServerActionDialog
      isDestructive
      title={t('schedule.affectedTitle', { count: affectedCount })}
      message={
        ownerlessCount === 0
          ? t('schedule.affectedMessage')
          : t('schedule.affectedOwnerlessMessage', { ownerlessCount })
      }
      confirmLabel={t('schedule.cancelBookings')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={confirmChange}
      onClose={dismissChange}
    >
      <Panel color="background">
        {affectedAppointments.map(
          ({ id, userId, localDate, localTime, serviceName, displayName }) => (
            <LabelledValue
              key={id}
              label={[
                getLocalisedName(serviceName, language),
                formatCalendarDate(localDate, 'dayAndMonth', language),
                localTime,
                ...(userId === null ? [t('reception.noNumber')] : []),
              ].join(' · ')}
              value={displayName ?? t('common.deletedUser')}
            />
          ),
        )}
        {affectedCount > affectedAppointments.length && (
          <AppText variant="secondary">
            {t('schedule.affectedTruncated', {
              listedCount: affectedAppointments.length,
            })}
          </AppText>
        )}
      </Panel>
    </ServerActionDialog>
  );
}
