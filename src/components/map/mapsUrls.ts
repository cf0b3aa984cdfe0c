import type { PlatformOSType } from 'react-native';
import type { Coordinates } from '../../../domain/geography/coordinates';

/** Fixed notation, because a number near zero would otherwise have an exponent. */
function formatPosition({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/** Returns an Apple Maps link on iOS, and elsewhere a `geo:` URI, which opens the user's default maps app. */
export function buildMapsAppUrl(
  platform: PlatformOSType,
  pin: Coordinates,
  pinLabel: string,
): string {
  const position = formatPosition(pin);
  // `encodeURIComponent` keeps parentheses, which delimit the label of a `geo:` URI.
  const label = encodeURIComponent(pinLabel)
    .replaceAll('(', '%28')
    .replaceAll(')', '%29');
  return platform === 'ios'
    ? `https://maps.apple.com/?ll=${position}&q=${label}`
    : `geo:${position}?q=${position}(${label})`;
}

/** Returns a link that opens on any device, for a text that is shared. */
export function buildMapsWebUrl(pin: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(formatPosition(pin))}`;
}
