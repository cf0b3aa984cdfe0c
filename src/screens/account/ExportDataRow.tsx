import { useState, type ReactNode } from 'react';
import ListRow from '../../components/ListRow';
import { useLocale } from '../../i18n/useLocale';
import ExportDataDialog from './ExportDataDialog';

export default function ExportDataRow(): ReactNode {
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow
        icon="download-outline"
        tone="neutral"
        title={t('personalData.export')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ExportDataDialog onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
