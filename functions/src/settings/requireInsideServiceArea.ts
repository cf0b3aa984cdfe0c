import type { Coordinates } from '../../../domain/geography/coordinates';
import {
  isInsideServiceArea,
  parseStoredServiceArea,
} from '../../../domain/geography/serviceArea';
import { RefusalError } from '../../../domain/refusal';
import type { PublicSettings } from '../../../domain/settings/settings';

export function requireInsideServiceArea(
  coordinates: Coordinates,
  settings: PublicSettings,
): void {
  if (
    !isInsideServiceArea(
      coordinates,
      parseStoredServiceArea(settings.serviceArea),
    )
  ) {
    throw new RefusalError(
      'outside-service-area',
      'lat and lng are outside settings.serviceArea',
    );
  }
}
