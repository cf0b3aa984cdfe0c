import * as z from 'zod';
import { useRemoteValue } from '../../hooks/useRemoteValue';
import { useDependencies } from '../../platform/DependenciesContext';
import { createRequestSource } from '../../services/sources/valueSource';

/** False only when the server has reported that it has no media storage. */
export function useIsMediaAvailable(): boolean {
  const { mediaStore } = useDependencies();
  return (
    useRemoteValue(
      createRequestSource('mediaAvailability', z.boolean(), () =>
        mediaStore.checkAvailability(),
      ),
    ).value ?? true
  );
}
