import { useRef, useState } from 'react';
import type { GestureResponderEvent, GestureResponderHandlers } from 'react-native';

import type { Point } from '../../core/map/viewport';

const MAX_PRESS_DISTANCE = 6;

interface DragOptions {
  /** Receives the pressed point within the view. */
  onPress?: (point: Point) => void;
  onDragEnd?: (offset: Point) => void;
}

/** Tells a press from a drag. `offset` is that of the drag in progress. */
export function useDrag({ onPress, onDragEnd }: DragOptions): {
  offset: Point;
  handlers: GestureResponderHandlers;
} {
  const start = useRef<Point>([0, 0]);
  const [offset, setOffset] = useState<Point>([0, 0]);

  function getOffset({ nativeEvent }: GestureResponderEvent): Point {
    return [nativeEvent.pageX - start.current[0], nativeEvent.pageY - start.current[1]];
  }

  const handlers: GestureResponderHandlers = {
    onStartShouldSetResponder: () => Boolean(onPress ?? onDragEnd),
    onResponderTerminationRequest: () => !onDragEnd,
    onResponderGrant({ nativeEvent }) {
      start.current = [nativeEvent.pageX, nativeEvent.pageY];
      // True blocks an enclosing scroll view on Android.
      return Boolean(onDragEnd);
    },
    onResponderMove(event) {
      if (onDragEnd) setOffset(getOffset(event));
    },
    onResponderTerminate: () => setOffset([0, 0]),
    onResponderRelease(event) {
      setOffset([0, 0]);
      if (Math.hypot(...getOffset(event)) > MAX_PRESS_DISTANCE) onDragEnd?.(getOffset(event));
      else onPress?.([event.nativeEvent.locationX, event.nativeEvent.locationY]);
    },
  };
  return { offset, handlers };
}
