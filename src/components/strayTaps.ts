import type {GestureResponderEvent} from 'react-native';

const DOUBLE_TAP = {withinMs: 400, withinPoints: 30};

let last = {control: '', at: -Infinity, x: 0, y: 0};

/**
 * Notes a tap, and tells whether it is the second half of a double tap that
 * found another control in its place: one of the next screen, or of a dialog.
 */
export const isStrayTap = (
  control: string,
  {timeStamp: at, nativeEvent}: GestureResponderEvent,
): boolean => {
  // A screen reader or a keyboard presses at no place.
  const {pageX: x = 0, pageY: y = 0} = nativeEvent ?? {};
  const stray =
    x > 0 &&
    control !== last.control &&
    at - last.at < DOUBLE_TAP.withinMs &&
    Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.withinPoints;
  last = {control, at, x, y};
  return stray;
};
