import { useState } from 'react';
import { isRefusal, RefusalError } from '../../../domain/refusal';
import { useServerAction } from '../../hooks/useAsyncAction';
import { useRemoteValue, type RemoteValue } from '../../hooks/useRemoteValue';
import { useRequestId } from '../../hooks/useRequestId';
import type { DeliveryState } from '../../hooks/useSubmission';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import {
  createAvailabilitySource,
  type SlotAvailability,
} from '../../services/appointmentService';
import { bookAppointmentForCitizen } from '../../services/receptionService';

export interface Visitor {
  displayName: string;
  /** E.164. */
  phone: string | null;
}

type AvailableSlot = SlotAvailability['slots'][number];

interface StaffBooking {
  remoteAvailability: RemoteValue<SlotAvailability>;
  slot: AvailableSlot | undefined;
  selectSlot(slotId: string | null): void;
  bookSlot(slot: AvailableSlot): void;
  deliveryState: DeliveryState;
  errorText: string | null;
  /** Null until the server confirms the booking. */
  code: string | null;
}

export function useStaffBooking(
  visitor: Visitor,
  serviceId: string | null,
): StaffBooking {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const { getRequestId, resetRequestId } = useRequestId();
  const remoteAvailability = useRemoteValue(
    serviceId === null ? null : createAvailabilitySource(firebase, serviceId),
  );
  const [slot, setSlot] = useState<AvailableSlot>();
  const [deliveryState, setDeliveryState] = useState<DeliveryState>('unsent');
  const [errorText, setErrorText] = useState<string | null>(null);
  const [code, setCode] = useState<string | null>(null);

  function selectSlot(selectedId: string | null): void {
    setSlot(
      remoteAvailability.value?.slots.find(
        ({ slotId }) => slotId === selectedId,
      ),
    );
    setErrorText(null);
  }

  function showFailure(text: string, error: unknown): void {
    if (!(error instanceof RefusalError)) {
      setDeliveryState('unconfirmed');
      setErrorText(t('reception.unconfirmed'));
      return;
    }
    setDeliveryState('unsent');
    // The standard text of this refusal addresses the resident.
    setErrorText(
      isRefusal(error, 'already-booked') ? t('reception.alreadyBooked') : text,
    );
    setSlot(undefined);
    resetRequestId();
    remoteAvailability.refresh();
  }

  const { execute: bookSlot } = useServerAction(
    async ({ slotId }: AvailableSlot) => {
      setErrorText(null);
      setDeliveryState('sending');
      const result = await bookAppointmentForCitizen(firebase, {
        ...visitor,
        requestId: getRequestId(slotId),
        slotId,
      });
      setCode(result.code);
    },
    showFailure,
  );

  return {
    remoteAvailability,
    slot,
    selectSlot,
    bookSlot,
    deliveryState,
    errorText,
    code,
  };
}
