import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ScheduleChangeResult } from '../../../../domain/appointments/scheduleContracts';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useLocale } from '../../../i18n/useLocale';

type SendChange = (isConfirmed: boolean) => Promise<ScheduleChangeResult>;

interface PendingChange {
  preview: ScheduleChangeResult;
  confirmChange(): Promise<void>;
}

export interface ScheduleChange {
  /** Sends a change. If it would cancel bookings, nothing is saved and `pendingChange` lists them. */
  requestChange(sendChange: SendChange): Promise<void>;
  pendingChange: PendingChange | null;
  dismissChange(): void;
}

export function useScheduleChange(): ScheduleChange {
  const { t } = useLocale();
  const navigation = useNavigation();
  const closeForm = useCloseForm();
  const [pendingChange, setPendingChange] = useState<PendingChange | null>(
    null,
  );

  async function requestChange(sendChange: SendChange): Promise<void> {
    const successText = t('common.saved');
    const result = await sendChange(false);
    if (result.isApplied) {
      closeForm(successText);
      return;
    }
    setPendingChange({
      preview: result,
      async confirmChange() {
        await sendChange(true);
        navigation.navigate('BulkCancellationList');
        closeForm(successText);
      },
    });
  }

  return {
    requestChange,
    pendingChange,
    dismissChange: () => setPendingChange(null),
  };
}
