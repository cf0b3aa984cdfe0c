import { useMemo, type ReactNode } from 'react';
import { parseStoredServiceArea } from '../../../../domain/geography/serviceArea';
import AppText from '../../../components/AppText';
import Panel from '../../../components/Panel';
import { useLocale } from '../../../i18n/useLocale';
import DistrictMap from '../districts/DistrictMap';

interface ConflictingBoundaryProps {
  geoJson: string;
}

/** The boundary that another admin saved while the form was open. */
export default function ConflictingBoundary({
  geoJson,
}: ConflictingBoundaryProps): ReactNode {
  const { t } = useLocale();
  const boundaries = useMemo(
    () => [{ geometry: parseStoredServiceArea(geoJson) }],
    [geoJson],
  );
  return (
    <Panel color="dangerSurface">
      <AppText variant="label" color="danger">
        {t('editConflict.otherBoundary')}
      </AppText>
      <DistrictMap
        boundaries={boundaries}
        label={t('editConflict.otherBoundary')}
      />
    </Panel>
  );
}
