import { startOfMonth } from 'date-fns/startOfMonth';
import type { ReactNode } from 'react';
import type { CallableRequest } from '../../../domain/callableContract';
import {
  exportComplaintsContract,
  type ComplaintExportCursor,
} from '../../../domain/officerTools/contracts';
import AppText from '../../components/AppText';
import InlineNotice from '../../components/feedback/InlineNotice';
import DateField from '../../components/form/DateField';
import FormScreenLayout from '../../components/form/FormScreenLayout';
import { useFlashMessage } from '../../hooks/useFlashMessage';
import { useIsMountedRef } from '../../hooks/useIsMountedRef';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { getDeviceLocalDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { downloadPagedFile } from '../../services/downloadPagedFile';
import { exportComplaints } from '../../services/officerToolService';
import { getServerTime } from '../../utils/serverClock';

export default function ComplaintExportScreen(): ReactNode {
  const { t } = useLocale();
  const { fileSharing, firebase } = useDependencies();
  const showMessage = useFlashMessage();
  const isMounted = useIsMountedRef();
  const form = useValidatedForm(exportComplaintsContract.inputSchema, {
    fromDate: getDeviceLocalDate(startOfMonth(getServerTime())),
    toDate: getDeviceLocalDate(getServerTime()),
  });

  async function shareExport(
    dateRange: CallableRequest<typeof exportComplaintsContract>,
  ): Promise<void> {
    let rowCount = 0;
    const file = await downloadPagedFile<ComplaintExportCursor>(
      fileSharing,
      {
        fileName: `complaints_${dateRange.fromDate}_${dateRange.toDate}.csv`,
        mimeType: 'text/csv',
      },
      async cursor => {
        const page = await exportComplaints(firebase, {
          ...dateRange,
          page: { cursor },
        });
        rowCount += page.rowCount;
        // Leaving the screen, as a sign-out does, ends the download and writes no further row.
        return isMounted.current
          ? { text: page.csv, nextCursor: page.nextCursor }
          : { text: '', nextCursor: null };
      },
    );
    if (!isMounted.current) {
      return;
    }
    if (rowCount === 0) {
      showMessage('info', t('officer.exportEmpty'));
    } else {
      await file.openShareSheet();
    }
  }

  return (
    <FormScreenLayout
      title={t('officer.export')}
      submitLabel={t('officer.exportCsv')}
      form={form}
      hasExitPrompt={false}
      onSubmit={shareExport}
    >
      <InlineNotice
        tone="primary"
        icon="warning"
        text={t('officer.exportWarning')}
      />
      <DateField
        control={form.control}
        name="fromDate"
        label={t('common.fromDate')}
      />
      <DateField
        control={form.control}
        name="toDate"
        label={t('common.toDate')}
      />
      <AppText variant="secondary">{t('officer.exportExplanation')}</AppText>
    </FormScreenLayout>
  );
}
