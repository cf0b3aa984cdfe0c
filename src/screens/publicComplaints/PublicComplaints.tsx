import { useEffect, useState, type ReactNode } from 'react';
import { COMPLAINT_STATUSES } from '../../../domain/complaints/complaintStatus';
import { NEARBY_RADIUS_METRES } from '../../../domain/geography/circle';
import type { Coordinates } from '../../../domain/geography/coordinates';
import ChoiceChip from '../../components/ChoiceChip';
import DepartmentFilterChip from '../../components/DepartmentFilterChip';
import DistrictFilterChip from '../../components/districts/DistrictFilterChip';
import InlineNotice from '../../components/feedback/InlineNotice';
import ListSkeleton from '../../components/feedback/ListSkeleton';
import FilterBar from '../../components/FilterBar';
import ListHeader from '../../components/list/ListHeader';
import { getRegionAround } from '../../components/map/mapRegions';
import PickerChip from '../../components/PickerChip';
import { useDevicePosition } from '../../hooks/useDevicePosition';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLocale } from '../../i18n/useLocale';
import type { MapRegion } from '../../platform/views';
import {
  getFilterKey,
  type PublicComplaintFilter,
} from '../../services/publicComplaintFilter';
import ComplaintSupportQuotaProvider from './ComplaintSupportQuotaProvider';
import { DistanceOriginContext } from './DistanceItem';
import NearbyComplaintList from './NearbyComplaintList';
import PublicComplaintList from './PublicComplaintList';
import PublicComplaintMap from './PublicComplaintMap';
import { useCacheRevalidation } from './useCacheRevalidation';
import { usePermittedPosition } from './usePermittedPosition';

const PUBLIC_STATUSES = COMPLAINT_STATUSES.filter(
  status => status !== 'withdrawn',
);

interface PublicComplaintsProps {
  isMapVisible: boolean;
}

export default function PublicComplaints({
  isMapVisible,
}: PublicComplaintsProps): ReactNode {
  const { t } = useLocale();
  const { settings } = useGovernorate();
  const [filter, setFilter] = useState<PublicComplaintFilter>({
    departmentId: null,
    districtId: null,
    status: 'open',
  });
  const [isNearbyOnly, setIsNearbyOnly] = useState(false);
  const [devicePosition, setDevicePosition] = useState<Coordinates | null>(
    null,
  );
  const [pannedRegion, setPannedRegion] = useState<MapRegion | null>(null);
  const [latestPosition, setLatestPosition] = usePermittedPosition();
  const { locateDevice, isLocating, failure } = useDevicePosition(position => {
    setDevicePosition(position);
    setLatestPosition(position);
    setPannedRegion(getRegionAround(position, 'district'));
  });
  const region =
    pannedRegion ?? (settings && getRegionAround(settings.center, 'district'));
  const center = devicePosition ?? region;
  const nearbyCircle =
    isNearbyOnly && center
      ? { center, radiusMetres: NEARBY_RADIUS_METRES }
      : null;

  const isOnline = useIsOnline();
  const revalidateCache = useCacheRevalidation();
  useEffect(() => {
    if (isOnline) {
      revalidateCache();
    }
  }, [isOnline, revalidateCache]);

  function toggleNearby(): void {
    setIsNearbyOnly(!isNearbyOnly);
    if (!isNearbyOnly) {
      // A failed request must not fall back to an earlier position.
      setDevicePosition(null);
      locateDevice();
    }
  }

  function renderResults(): ReactNode {
    if (isNearbyOnly && isLocating) {
      return <ListSkeleton />;
    }
    if (isMapVisible && region) {
      return (
        <PublicComplaintMap
          key={getFilterKey(filter)}
          filter={filter}
          nearbyCircle={nearbyCircle}
          visibleRegion={region}
          onRegionChange={setPannedRegion}
        />
      );
    }
    return nearbyCircle ? (
      <NearbyComplaintList filter={filter} circle={nearbyCircle} />
    ) : (
      <PublicComplaintList
        filter={filter}
        distanceRequest={
          latestPosition ? null : { locateDevice, isLocating, failure }
        }
      />
    );
  }

  return (
    <>
      <FilterBar>
        <PickerChip<NonNullable<PublicComplaintFilter['status']>>
          title={t('common.status')}
          options={[
            { value: 'open', label: t('publicComplaints.open') },
            ...PUBLIC_STATUSES.map(value => ({
              value,
              label: t(`complaints.status.${value}`),
            })),
          ]}
          value={filter.status}
          onChange={status => setFilter({ ...filter, status })}
        />
        <DistrictFilterChip
          value={filter.districtId}
          onChange={districtId => setFilter({ ...filter, districtId })}
        />
        <ChoiceChip
          role="checkbox"
          label={t('publicComplaints.nearby')}
          isSelected={isNearbyOnly}
          onPress={toggleNearby}
        />
        <DepartmentFilterChip
          value={filter.departmentId}
          onChange={departmentId => setFilter({ ...filter, departmentId })}
        />
      </FilterBar>
      {isNearbyOnly && !isLocating && !devicePosition && (
        <ListHeader>
          <InlineNotice text={t('publicComplaints.usingMapCentre')} />
        </ListHeader>
      )}
      <ComplaintSupportQuotaProvider>
        <DistanceOriginContext value={nearbyCircle?.center ?? latestPosition}>
          {renderResults()}
        </DistanceOriginContext>
      </ComplaintSupportQuotaProvider>
    </>
  );
}
