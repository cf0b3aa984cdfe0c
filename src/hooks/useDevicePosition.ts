import { useState } from 'react';
import type { Coordinates } from '../../domain/geography/coordinates';
import { useDependencies } from '../platform/DependenciesContext';
import { useAsyncAction } from './useAsyncAction';

interface DevicePosition {
  /** Asks for the permission if necessary. */
  locateDevice(): Promise<void>;
  isLocating: boolean;
  failure: 'denied' | 'unavailable' | null;
}

export function useDevicePosition(
  onPosition: (position: Coordinates) => void,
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
      onPosition(position);
    }
  });
  return { locateDevice: execute, isLocating: isPending, failure };
}
