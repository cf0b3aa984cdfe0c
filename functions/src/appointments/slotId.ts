import type { SlotInterval } from '../../../domain/appointments/slot';
import { MINUTE_MS } from '../../../domain/dateTime';
import { RefusalError } from '../../../domain/refusal';

const SLOT_ID_PATTERN = /^(.+)_(2\d{3}-\d{2}-\d{2})T(\d{2})(\d{2})Z_(\d{1,3})$/;

interface SlotIdParts extends SlotInterval {
  serviceId: string;
}

/**
 * Returns an id such as `permit_2027-03-10T0500Z_30`. It includes the duration, so
 * that a slot document keeps its interval when `slotMinutes` changes.
 */
export function formatSlotId(
  serviceId: string,
  start: Date,
  slotMinutes: number,
): string {
  const startText = start.toISOString().slice(0, 16).replace(':', '');
  return `${serviceId}_${startText}Z_${slotMinutes}`;
}

/** Refuses with `slot-unavailable` when `slotId` is malformed. */
export function parseSlotId(slotId: string): SlotIdParts {
  const match = SLOT_ID_PATTERN.exec(slotId);
  if (match) {
    const [, serviceId, date, hours, minutes, slotMinutes] = match;
    const startMs = Date.parse(`${date}T${hours}:${minutes}Z`);
    if (!Number.isNaN(startMs)) {
      return {
        serviceId,
        start: new Date(startMs),
        end: new Date(startMs + Number(slotMinutes) * MINUTE_MS),
      };
    }
  }
  throw new RefusalError('slot-unavailable', `slotId=${slotId} is malformed`, {
    field: 'slotId',
  });
}
