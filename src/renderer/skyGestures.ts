import { Gesture, type PanGesture, type PinchGesture } from "react-native-gesture-handler";

import type { SkyCamera } from "./skyCamera";

/** The distance in points at which a touch stops being a tap and becomes a drag. */
export const TOUCH_SLOP = 8;

// The callbacks run on the JavaScript thread, where the camera and the GL context live.

export function createPanGesture(
  camera: Pick<SkyCamera, "stopAnimation" | "panBy" | "startInertia">,
): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(TOUCH_SLOP)
    .onBegin(() => camera.stopAnimation())
    .onChange(({ changeX, changeY }) => camera.panBy(changeX, changeY))
    .onEnd(({ velocityX, velocityY }, isSuccessful) => {
      if (isSuccessful) camera.startInertia(velocityX, velocityY);
    });
}

export function createPinchGesture(camera: Pick<SkyCamera, "zoomBy">): PinchGesture {
  return Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.zoomBy(scaleChange, { x: focalX, y: focalY }),
    );
}
