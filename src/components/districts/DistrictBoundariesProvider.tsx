import { useState, type ReactNode } from 'react';
import { DistrictBoundariesContext } from '../../hooks/useDistricts';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useDependencies } from '../../platform/DependenciesContext';
import { createDistrictBoundariesSource } from '../../services/districtService';

interface DistrictBoundariesProviderProps {
  /** The version that the district index names. Undefined without an index. */
  version: string | undefined;
  children: ReactNode;
}

/** Downloads the boundaries only while the persisted ones have another version. */
export default function DistrictBoundariesProvider({
  version,
  children,
}: DistrictBoundariesProviderProps): ReactNode {
  const { firebase } = useDependencies();
  const [isSubscribed, setIsSubscribed] = useState(false);
  const { value = null } = useRemoteValue(
    createDistrictBoundariesSource(firebase),
    isSubscribed,
  );
  const isCurrent = value?.version === version;
  const needsDownload = version !== undefined && !isCurrent;
  if (isSubscribed !== needsDownload) {
    setIsSubscribed(needsDownload);
  }
  return (
    <DistrictBoundariesContext value={isCurrent ? value : null}>
      {children}
    </DistrictBoundariesContext>
  );
}
