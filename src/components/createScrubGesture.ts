import { Gesture, type ComposedGesture } from "react-native-gesture-handler";

/** Reports the position of a tap or a sideways drag. A vertical drag still scrolls the screen. */
export function createScrubGesture(onScrub: (position: { x: number }) => void): ComposedGesture {
  return Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-6, 6]).failOffsetY([-12, 12]).onUpdate(onScrub),
    Gesture.Tap().runOnJS(true).onStart(onScrub),
  );
}
