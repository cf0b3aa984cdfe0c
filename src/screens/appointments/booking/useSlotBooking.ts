import { useState } from 'react';
import type {
  AvailableSlot,
  BookingResult,
} from '../../../../domain/appointments/contracts';
import { RefusalError } from '../../../../domain/refusal';
import { useServerAction } from '../../../hooks/useAsyncAction';
import {
  useRemoteValue,
  type RemoteValue,
} from '../../../hooks/useRemoteValue';
import { useRequestId } from '../../../hooks/useRequestId';
import { useDependencies } from '../../../platform/DependenciesContext';
import {
  bookAppointment,
  createAvailabilitySource,
  rescheduleAppointment,
  type SlotAvailability,
} from '../../../services/appointmentService';

interface SlotBooking {
  remoteAvailability: RemoteValue<SlotAvailability>;
  selectedSlot: AvailableSlot | null;
  selectSlot(slotId: string | null): void;
  confirmSlot(): void;
  isPending: boolean;
  errorText: string | null;
  /** Null until the server confirms the slot. */
  result: BookingResult | null;
}

/** Books a slot of `serviceId`, or with an `appointmentId` moves that appointment to it. */
export function useSlotBooking(
  serviceId: string,
  appointmentId: string | undefined,
): SlotBooking {
  const { firebase } = useDependencies();
  const { getRequestId, resetRequestId } = useRequestId();
  const remoteAvailability = useRemoteValue(
    createAvailabilitySource(firebase, serviceId),
  );
  const [selectedSlot, setSelectedSlot] = useState<AvailableSlot | null>(null);
  const [errorText, setErrorText] = useState<string | null>(null);
  const [result, setResult] = useState<BookingResult | null>(null);

  function selectSlot(slotId: string | null): void {
    setSelectedSlot(
      remoteAvailability.value?.slots.find(slot => slot.slotId === slotId) ??
        null,
    );
    setErrorText(null);
  }

  function showFailure(text: string, error: unknown): void {
    setErrorText(text);
    // After a network error the selection stays, so that a retry repeats the same request.
    if (error instanceof RefusalError) {
      resetRequestId();
      setSelectedSlot(null);
      remoteAvailability.refresh();
    }
  }

  const { execute, isPending } = useServerAction(async (slotId: string) => {
    setErrorText(null);
    setResult(
      await (appointmentId
        ? rescheduleAppointment(firebase, { appointmentId, slotId })
        : bookAppointment(firebase, {
            requestId: getRequestId(slotId),
            slotId,
          })),
    );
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
    errorText,
    result,
  };
}
