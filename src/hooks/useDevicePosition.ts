import { useState } from 'react';
import type { Coordinates } from '../../domain/geography/coordinates';
import { useDependencies } from '../platform/DependenciesContext';
import { useAsyncAction } from './useAsyncAction';

const MAX_EXACT_ACCURACY_METRES = 100;

export interface DevicePosition {
  /** Asks for the permission if necessary. */
  locateDevice(): Promise<void>;
  isLocating: boolean;
  failure: 'denied' | 'unavailable' | null;
}

export function useDevicePosition(
  onPosition: (position: Coordinates, isApproximate: boolean) => void,
): DevicePosition {
  const { geolocation, permissions } = useDependencies();
  const [failure, setFailure] = useState<DevicePosition['failure']>(null);
  const { execute, isPending } = useAsyncAction(async () => {
    if (!(await permissions.requestPermission('location'))) {
      setFailure('denied');
      return;
    }
    const position = await geolocation.getCurrentPosition();
    setFailure(position ? null : 'unavailable');
    if (position) {
      onPosition(
        position.coordinates,
        position.accuracyMetres > MAX_EXACT_ACCURACY_METRES,
      );
    }
  });
  return { locateDevice: execute, isLocating: isPending, failure };
}
