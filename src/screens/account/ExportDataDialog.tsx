import type { ReactNode } from 'react';
import type { PersonalDataCursor } from '../../../domain/personalData/contracts';
import { DATA_EXPORT_QUOTA } from '../../../domain/quotas';
import ServerActionDialog from '../../components/dialogs/ServerActionDialog';
import InlineNotice from '../../components/feedback/InlineNotice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useQuotaText } from '../../hooks/useRestrictionText';
import { getDeviceLocalDate } from '../../i18n/formatDates';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import type { ShareableFile } from '../../platform/files';
import { downloadPagedFile } from '../../services/downloadPagedFile';
import { exportPersonalData } from '../../services/personalDataService';
import { getServerTime } from '../../utils/serverClock';

interface ExportDataDialogProps {
  onClose(): void;
}

export default function ExportDataDialog({
  onClose,
}: ExportDataDialogProps): ReactNode {
  const { t } = useLocale();
  const { fileSharing, firebase } = useDependencies();
  const quotaText = useQuotaText(DATA_EXPORT_QUOTA);
  // A separate action, because its failure follows the dialog's dismissal and is not the server's.
  const shareAction = useAsyncAction((file: ShareableFile) =>
    file.openShareSheet(),
  );

  async function shareExport(): Promise<void> {
    const file = await downloadPagedFile<PersonalDataCursor>(
      fileSharing,
      {
        fileName: `jiwar_my_data_${getDeviceLocalDate(getServerTime())}.json`,
        mimeType: 'application/json',
      },
      async cursor => {
        const page = await exportPersonalData(firebase, { cursor });
        return { text: page.json, nextCursor: page.nextCursor };
      },
    );
    // The share sheet waits for the dialog's dismissal.
    onClose();
    shareAction.execute(file);
  }

  return (
    <ServerActionDialog
      isAllowedWhenSuspended
      title={t('personalData.export')}
      message={t('personalData.exportMessage')}
      confirmLabel={t('personalData.exportConfirm')}
      isConfirmDisabled={quotaText !== null}
      onConfirm={shareExport}
      onClose={onClose}
    >
      {quotaText === null ? (
        <InlineNotice text={t('personalData.exportWarning')} />
      ) : (
        <InlineNotice tone="primary" text={quotaText} />
      )}
    </ServerActionDialog>
  );
}
