import type { ReactNode } from 'react';
import RestrictedScreen from '../../../components/layout/RestrictedScreen';
import { useGovernorate } from '../../../hooks/useGovernorate';
import { useLocale } from '../../../i18n/useLocale';
import RetentionForm from './RetentionForm';

export default function RetentionScreen(): ReactNode {
  const { t } = useLocale();
  const { settings } = useGovernorate();
  return settings ? (
    <RetentionForm settings={settings} />
  ) : (
    <RestrictedScreen
      title={t('personalData.retentionTitle')}
      restrictionText={t('personalData.settingsRequired')}
    />
  );
}
