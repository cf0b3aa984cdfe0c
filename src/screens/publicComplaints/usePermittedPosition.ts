import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { Coordinates } from '../../../domain/geography/coordinates';
import { useIsInBackground } from '../../hooks/useIsInBackground';
import { useDependencies } from '../../platform/DependenciesContext';
import { useStores } from '../../stores/StoresContext';

/** Reads the phone's position whenever the screen becomes visible, if that needs no permission prompt. */
export function usePermittedPosition(): [
  Coordinates | null,
  (position: Coordinates) => void,
] {
  const { geolocation, permissions } = useDependencies();
  const { reportError } = useStores();
  const [position, setPosition] = useState<Coordinates | null>(null);
  const isFocused = useIsFocused();
  const isVisible = !useIsInBackground() && isFocused;

  useEffect(() => {
    async function readPosition(): Promise<void> {
      const isPermitted = await permissions.hasPermission('location');
      const measured = isPermitted
        ? await geolocation.getCurrentPosition()
        : null;
      setPosition(measured?.coordinates ?? null);
    }

    if (isVisible) {
      readPosition().catch(reportError);
    }
  }, [isVisible, geolocation, permissions, reportError]);

  return [position, setPosition];
}
