import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Point } from './mapProjection';

const ZERO_OFFSET: Point = { x: 0, y: 0 };

interface Drag {
  /** The displacement of the gesture in progress. */
  offset: Point;
  responderProps: ViewProps;
}

/** `onRelease` receives the total displacement and the release location within the view. */
export function useDrag(
  onRelease: (offset: Point, location: Point) => void,
): Drag {
  const origin = useRef(ZERO_OFFSET);
  const [offset, setOffset] = useState(ZERO_OFFSET);

  function getOffset({ nativeEvent }: GestureResponderEvent): Point {
    return {
      x: nativeEvent.pageX - origin.current.x,
      y: nativeEvent.pageY - origin.current.y,
    };
  }

  return {
    offset,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant({ nativeEvent }) {
        origin.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      },
      onResponderMove: event => setOffset(getOffset(event)),
      onResponderTerminate: () => setOffset(ZERO_OFFSET),
      onResponderRelease(event) {
        const { locationX, locationY } = event.nativeEvent;
        setOffset(ZERO_OFFSET);
        onRelease(getOffset(event), { x: locationX, y: locationY });
      },
    },
  };
}
