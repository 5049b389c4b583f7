import type { GestureResponderEvent } from 'react-native';

// Android's own measure of a double tap, in milliseconds, and a fingertip in points.
const SOON = 300;
const NEAR = 24;

let lastTouch = { timeStamp: -Infinity, pageX: 0, pageY: 0 };
let touchedTwice = false;
let lastPressed = '';

export function noteTouch({ nativeEvent, timeStamp }: GestureResponderEvent): void {
  const [touch] = Array.from(nativeEvent.changedTouches);
  // One touch bubbles through every control around it.
  if (!touch || timeStamp === lastTouch.timeStamp) return;
  const { pageX, pageY } = touch;
  const distance = Math.hypot(pageX - lastTouch.pageX, pageY - lastTouch.pageY);
  touchedTwice = timeStamp - lastTouch.timeStamp < SOON && distance < NEAR;
  lastTouch = { timeStamp, pageX, pageY };
}

/**
 * The first half of a double tap can put another control under the finger, such as the next line's
 * bin or a sheet's "Yes". The second half is not meant for that one.
 */
export function isStrayPress(event: GestureResponderEvent, control: string): boolean {
  const clickedTwice = 'detail' in event && event.detail === 2;
  const stray = (touchedTwice || clickedTwice) && control !== lastPressed;
  touchedTwice = false;
  lastPressed = control;
  return stray;
}
