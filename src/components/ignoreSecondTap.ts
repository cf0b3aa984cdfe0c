import type { GestureResponderEvent } from 'react-native';

/** From one release to the next: the platforms' 300 ms between two taps, and the second tap itself. */
const DOUBLE_TAP_INTERVAL_MS = 400;
/** Less than a touch target, so that quick taps on adjacent controls both count. */
const DOUBLE_TAP_RADIUS_POINTS = 32;

interface Tap {
  timeMs: number;
  pageX: number;
  pageY: number;
}

/** Shared by all controls, because the first tap can replace the control under the finger. */
let lastAcceptedTap: Tap | null = null;

/** Returns null for a screen reader or a keyboard, whose activation has no position. */
function findTap(event?: GestureResponderEvent): Tap | null {
  if (!event?.nativeEvent.pageX && !event?.nativeEvent.pageY) {
    return null;
  }
  // A touch has the time at which it happened, which a slow render does not delay.
  const { pageX, pageY, timestamp = event.timeStamp } = event.nativeEvent;
  return { timeMs: timestamp, pageX, pageY };
}

function isDoubleTap(first: Tap, second: Tap): boolean {
  return (
    Math.abs(second.timeMs - first.timeMs) < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) <
      DOUBLE_TAP_RADIUS_POINTS
  );
}

/** Returns a press handler that calls `onPress`, except for the second tap of a double tap. */
export function ignoreSecondTap(
  onPress: () => void,
): (event?: GestureResponderEvent) => void {
  return event => {
    const tap = findTap(event);
    if (tap && lastAcceptedTap && isDoubleTap(lastAcceptedTap, tap)) {
      return undefined;
    }
    lastAcceptedTap = tap;
    return onPress();
  };
}
