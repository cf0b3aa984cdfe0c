import { useMemo, type ReactNode } from 'react';
import {
  areBoxesOverlapping,
  getGeometryBox,
} from '../../../../domain/geography/boundingBox';
import { parseStoredServiceArea } from '../../../../domain/geography/serviceArea';
import InlineNotice from '../../../components/feedback/InlineNotice';
import { useLocale } from '../../../i18n/useLocale';
import type { BoundaryFile } from '../boundaries/useBoundaryFile';
import type { ImportedBoundary } from './useDistrictImportForm';

interface OutsideAreasNoticeProps {
  file: BoundaryFile;
  boundaries: ImportedBoundary[];
  serviceAreaJson: string;
}

/** Reveals a file of the whole country, or one whose longitude and latitude are swapped. */
export default function OutsideAreasNotice({
  file: { applied, applySelection },
  boundaries,
  serviceAreaJson,
}: OutsideAreasNoticeProps): ReactNode {
  const { t } = useLocale();
  const selectedAreas = useMemo(() => {
    const serviceBox = getGeometryBox(parseStoredServiceArea(serviceAreaJson));
    return boundaries
      .filter(({ geometry }) =>
        areBoxesOverlapping(getGeometryBox(geometry), serviceBox),
      )
      .map(({ area }) => area);
  }, [boundaries, serviceAreaJson]);
  const outsideCount = boundaries.length - selectedAreas.length;
  if (!applied || outsideCount === 0) {
    return null;
  }
  if (selectedAreas.length === 0) {
    return <InlineNotice tone="danger" text={t('districts.allOutside')} />;
  }
  return (
    <InlineNotice
      icon="warning"
      tone="primary"
      text={t('districts.someOutside', { outsideCount })}
      actions={[
        {
          label: t('districts.omitOutside'),
          onPress: () => applySelection({ ...applied, selectedAreas }),
        },
      ]}
    />
  );
}
