import type { ReactNode } from 'react';
import type { PublicSettings } from '../../../domain/settings/settings';
import {
  isServiceOpen,
  useRemoteGovernorate,
} from '../../hooks/useGovernorate';
import { useLocale } from '../../i18n/useLocale';
import EmptyState from '../feedback/EmptyState';
import RemoteContent from '../feedback/RemoteContent';
import ScreenLayout from './ScreenLayout';

interface OpenServiceGateProps {
  title: string;
  children(settings: PublicSettings): ReactNode;
}

/** Renders a screen that needs the settings, or a notice that they are loading or that the service is not open. */
export default function OpenServiceGate({
  title,
  children: renderScreen,
}: OpenServiceGateProps): ReactNode {
  const { t } = useLocale();
  const governorate = useRemoteGovernorate();
  if (governorate.value?.settings && isServiceOpen(governorate.value)) {
    return renderScreen(governorate.value.settings);
  }
  return (
    <ScreenLayout title={title}>
      <RemoteContent remoteValue={governorate}>
        {() => (
          <EmptyState
            icon="hourglass-outline"
            title={t('common.notOpenTitle')}
            message={t('refusals.service-not-open')}
          />
        )}
      </RemoteContent>
    </ScreenLayout>
  );
}
