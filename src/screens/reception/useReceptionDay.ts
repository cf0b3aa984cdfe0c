import { useRef } from 'react';
import * as z from 'zod';
import {
  receptionBookingSchema,
  type ReceptionBooking,
} from '../../../domain/reception/receptionDay';
import { useGovernorate } from '../../hooks/useGovernorate';
import { useRemoteValue, type RemoteValue } from '../../hooks/useRemoteValue';
import { useSignedInUser } from '../../hooks/useSession';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createIncrementalDaySubscription,
  createReceptionDaySource,
} from '../../services/receptionService';
import type { Subscribe } from '../../services/sources/valueSource';
import { useStores } from '../../stores/StoresContext';

/** One invalid booking invalidates the day, because the changes alone would not restore it. */
const cachedDaySchema = z.array(receptionBookingSchema);

/** Reads only the changes of a cached day. The first visit and `refresh` read the whole day. */
export function useReceptionDay(
  departmentId: string,
  localDate: string,
): RemoteValue<ReceptionBooking[]> {
  const { firebase } = useDependencies();
  const { cacheStore, reportError } = useStores();
  const user = useSignedInUser();
  const { settings } = useGovernorate();
  const isRefreshRequestedRef = useRef(false);
  const source = createReceptionDaySource(
    firebase,
    departmentId,
    localDate,
    settings?.restoredAtMs,
  );

  const subscribe: Subscribe<ReceptionBooking[]> = (
    onBookings,
    ...errorHandlers
  ) => {
    const cachedBookings = isRefreshRequestedRef.current
      ? undefined
      : cacheStore
          .getState()
          .readValue(user.id, source.cacheKey, cachedDaySchema, reportError);
    const subscribeToDay = cachedBookings?.length
      ? createIncrementalDaySubscription(
          firebase,
          departmentId,
          localDate,
          cachedBookings,
        )
      : source.subscribe;
    return subscribeToDay(
      bookings => {
        // Reset only now, because a reconnection can replace a subscription before its response.
        isRefreshRequestedRef.current = false;
        onBookings(bookings);
      },
      ...errorHandlers,
    );
  };

  const remoteBookings = useRemoteValue({ ...source, subscribe });
  return {
    ...remoteBookings,
    refresh() {
      isRefreshRequestedRef.current = true;
      remoteBookings.refresh();
    },
  };
}
