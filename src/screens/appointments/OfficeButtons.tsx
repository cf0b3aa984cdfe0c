import type { ReactNode } from 'react';
import type { VisitDetails } from '../../../domain/appointments/visitDetails';
import AppButton from '../../components/AppButton';
import ButtonRow from '../../components/ButtonRow';
import OpenInMapsButton from '../../components/map/OpenInMapsButton';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useLocale } from '../../i18n/useLocale';

interface OfficeButtonsProps {
  visitDetails: VisitDetails;
}

export default function OfficeButtons({
  visitDetails: { officeName, pin, phone },
}: OfficeButtonsProps): ReactNode {
  const { t, language } = useLocale();
  const openUrl = useOpenUrl();
  if (pin === null && phone === null) {
    return null;
  }
  return (
    <ButtonRow>
      {pin !== null && (
        <OpenInMapsButton
          pin={pin}
          pinLabel={officeName[language] || t('visit.office')}
        />
      )}
      {phone !== null && (
        <AppButton
          isCompact
          variant="secondary"
          icon="call-outline"
          label={t('visit.call')}
          onPress={() => openUrl(`tel:${phone}`)}
        />
      )}
    </ButtonRow>
  );
}
