import { useState } from 'react';
import type {
  AvailableSlot,
  BookingResult,
} from '../../../../domain/appointments/contracts';
import { RefusalError } from '../../../../domain/refusal';
import { useServerAction } from '../../../hooks/useAsyncAction';
import { useContentRequestId } from '../../../hooks/useContentRequestId';
import {
  useRemoteValue,
  type RemoteValue,
} from '../../../hooks/useRemoteValue';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  createAvailabilitySource,
  type SlotAvailability,
} from '../../../services/appointmentService';

interface SlotRequest {
  requestId: string;
  slotId: string;
}

interface BookingFailure {
  text: string;
  error: unknown;
}

export interface SlotBooking {
  remoteAvailability: RemoteValue<SlotAvailability>;
  selectedSlot: AvailableSlot | null;
  selectSlot(slotId: string | null): void;
  confirmSlot(): void;
  isPending: boolean;
  failure: BookingFailure | null;
  /** Null until the server confirms the slot. */
  result: BookingResult | null;
}

/** Holds the selected slot of `serviceId`, and passes it to `sendRequest` on confirmation. */
export function useSlotBooking(
  serviceId: string | null,
  sendRequest: (request: SlotRequest) => Promise<BookingResult>,
): SlotBooking {
  const { firebase } = useDependencies();
  const { getRequestId, resetRequestId } = useContentRequestId();
  const remoteAvailability = useRemoteValue(
    serviceId === null ? null : createAvailabilitySource(firebase, serviceId),
  );
  const [selectedSlot, setSelectedSlot] = useState<AvailableSlot | null>(null);
  const [failure, setFailure] = useState<BookingFailure | null>(null);
  const [result, setResult] = useState<BookingResult | null>(null);

  function selectSlot(slotId: string | null): void {
    setSelectedSlot(
      remoteAvailability.value?.slots.find(slot => slot.slotId === slotId) ??
        null,
    );
    setFailure(null);
  }

  function showFailure(text: string, error: unknown): void {
    setFailure({ text, error });
    // After a network error the selection stays, so that a retry repeats the same request.
    if (error instanceof RefusalError) {
      resetRequestId();
      setSelectedSlot(null);
      remoteAvailability.refresh();
    }
  }

  const { execute, isPending } = useServerAction(async (slotId: string) => {
    setFailure(null);
    setResult(await sendRequest({ requestId: getRequestId(slotId), slotId }));
  }, showFailure);

  function confirmSlot(): void {
    if (selectedSlot !== null) {
      execute(selectedSlot.slotId);
    }
  }

  return {
    remoteAvailability,
    selectedSlot,
    selectSlot,
    confirmSlot,
    isPending,
    failure,
    result,
  };
}
