import { useState } from 'react';
import type { ScheduleChangeResult } from '../../../../domain/appointments/scheduleContracts';
import { useCloseForm } from '../../../hooks/useCloseForm';
import { useLocale } from '../../../i18n/useLocale';

type SendChange = (isConfirmed: boolean) => Promise<ScheduleChangeResult>;

export interface ScheduleChange {
  /** Sends a change. If it would cancel bookings, nothing is saved and `preview` lists them. */
  requestChange(sendChange: SendChange): Promise<void>;
  preview: ScheduleChangeResult | null;
  confirmChange(): Promise<void>;
  dismissPreview(): void;
}

export function useScheduleChange(): ScheduleChange {
  const { t } = useLocale();
  const closeForm = useCloseForm();
  const [pendingChange, setPendingChange] = useState<{
    preview: ScheduleChangeResult;
    sendChange: SendChange;
  } | null>(null);

  async function requestChange(sendChange: SendChange): Promise<void> {
    const result = await sendChange(false);
    if (result.isApplied) {
      closeForm(t('common.saved'));
    } else {
      setPendingChange({ preview: result, sendChange });
    }
  }

  async function confirmChange(): Promise<void> {
    await pendingChange?.sendChange(true);
    closeForm(t('schedule.savedAndNotified'));
  }

  return {
    requestChange,
    preview: pendingChange?.preview ?? null,
    confirmChange,
    dismissPreview: () => setPendingChange(null),
  };
}
