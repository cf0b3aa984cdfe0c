import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Coordinates } from '../../../domain/geography/coordinates';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../i18n/useLocale';
import AppButton from '../AppButton';
import { buildMapsAppUrl } from './mapsUrls';

interface OpenInMapsButtonProps {
  pin: Coordinates;
  /** The maps app receives it, so it must hold no personal data. */
  pinLabel: string;
}

export default function OpenInMapsButton({
  pin,
  pinLabel,
}: OpenInMapsButtonProps): ReactNode {
  const { t } = useLocale();
  const openUrl = useOpenUrl();
  return (
    <AppButton
      isCompact
      variant="secondary"
      icon="navigate-outline"
      label={t('common.openInMaps')}
      onPress={() => openUrl(buildMapsAppUrl(Platform.OS, pin, pinLabel))}
    />
  );
}
