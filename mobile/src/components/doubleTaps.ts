import type { GestureResponderEvent, PressableProps } from 'react-native';

const DOUBLE_TAP_MS = 400;
/** How far a finger drifts between the halves of a double tap. */
const DRIFT = 24;

let byFinger = false;
let last = { control: undefined as unknown, x: 0, y: 0, at: -Infinity };

function onTouchStart() {
  byFinger = true;
}

/** It goes by the times of the taps themselves, since drawing a screen can hold the second one up. */
function isStray({
  currentTarget: control,
  nativeEvent,
  timeStamp,
}: GestureResponderEvent) {
  const { pageX: x, pageY: y, timestamp: at = timeStamp } = nativeEvent;
  // A browser counts a mouse's clicks itself.
  const second = byFinger
    ? at - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < DRIFT
    : 'detail' in nativeEvent && nativeEvent.detail === 2;
  const stray = second && control !== last.control;
  last = { control, x, y, at };
  byFinger = false;
  return stray;
}

/**
 * A control's props for `onPress`, which ignore the second half of a double tap that began
 * on another control: this one has only just come under the finger. Other taps act at once.
 */
export const unlessStray = (
  onPress: PressableProps['onPress'],
  repeats = false,
): PressableProps => ({
  onTouchStart,
  onPress(event) {
    // A key's press has no native event.
    if (!event?.nativeEvent || !isStray(event) || repeats) onPress?.(event);
  },
});
