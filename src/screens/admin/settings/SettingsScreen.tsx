import type { ReactNode } from 'react';
import RemoteScreen from '../../../components/layout/RemoteScreen';
import { useLocale } from '../../../i18n/useLocale';
import { useDependencies } from '../../../platform/DependenciesContext';
import { createPrivateSettingsSource } from '../../../services/settingsService';
import SettingsForm from './SettingsForm';

export default function SettingsScreen(): ReactNode {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  return (
    <RemoteScreen
      title={t('settings.title')}
      source={createPrivateSettingsSource(firebase)}
    >
      {privateSettings => <SettingsForm privateSettings={privateSettings} />}
    </RemoteScreen>
  );
}
