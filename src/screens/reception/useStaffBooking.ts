import { isRefusal, RefusalError } from '../../../domain/refusal';
import type { DeliveryState } from '../../hooks/useSubmission';
import { useLocale } from '../../i18n/useLocale';
import { useDependencies } from '../../platform/DependenciesContext';
import { bookAppointmentForCitizen } from '../../services/receptionService';
import {
  useSlotBooking,
  type SlotBooking,
} from '../appointments/booking/useSlotBooking';

export interface Visitor {
  displayName: string;
  /** E.164. */
  phone: string | null;
}

interface StaffBooking extends SlotBooking {
  deliveryState: DeliveryState;
  errorText: string | null;
}

function getDeliveryState({
  isPending,
  result,
  failure,
}: SlotBooking): DeliveryState {
  if (isPending || result) {
    return 'sending';
  }
  return failure && !(failure.error instanceof RefusalError)
    ? 'unconfirmed'
    : 'unsent';
}

export function useStaffBooking(
  visitor: Visitor,
  serviceId: string | null,
): StaffBooking {
  const { t } = useLocale();
  const { firebase } = useDependencies();
  const booking = useSlotBooking(serviceId, request =>
    bookAppointmentForCitizen(firebase, { ...visitor, ...request }),
  );
  const deliveryState = getDeliveryState(booking);

  function getErrorText(): string | null {
    if (!booking.failure) {
      return null;
    }
    if (deliveryState === 'unconfirmed') {
      return t('reception.unconfirmed');
    }
    // The standard text of this refusal addresses the resident.
    return isRefusal(booking.failure.error, 'already-booked')
      ? t('reception.alreadyBooked')
      : booking.failure.text;
  }

  return { ...booking, deliveryState, errorText: getErrorText() };
}
