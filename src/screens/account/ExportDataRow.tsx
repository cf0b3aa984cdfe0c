import { useState, type ReactNode } from 'react';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../components/feedback/InlineNotice';
import ListRow from '../../components/ListRow';
import { getDeviceLocalDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { exportPersonalData } from '../../services/personalDataService';
import { getServerTime } from '../../utils/serverClock';

export default function ExportDataRow(): ReactNode {
  const { t } = useLocale();
  const { fileSharing, firebase } = useDependencies();
  const [isConfirming, setIsConfirming] = useState(false);

  async function shareExport(): Promise<void> {
    const { json } = await exportPersonalData(firebase, null);
    // The share sheet waits for the dialog's dismissal.
    setIsConfirming(false);
    await fileSharing.shareTextFile({
      fileName: `jiwar_my_data_${getDeviceLocalDate(getServerTime())}.json`,
      mimeType: 'application/json',
      text: json,
    });
  }

  return (
    <>
      <ListRow
        icon="download-outline"
        tone="neutral"
        title={t('personalData.export')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ServerActionDialog
          isAllowedWhenSuspended
          title={t('personalData.export')}
          message={t('personalData.exportMessage')}
          confirmLabel={t('personalData.exportConfirm')}
          onConfirm={shareExport}
          onClose={() => setIsConfirming(false)}
        >
          <InlineNotice text={t('personalData.exportWarning')} />
        </ServerActionDialog>
      )}
    </>
  );
}
