import { Gesture, type PanGesture, type PinchGesture } from "react-native-gesture-handler";

import type { SkyCamera } from "./skyCamera";

// The callbacks run on the JavaScript thread, where the camera and the GL context live.

export function createPanGesture(camera: SkyCamera): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(4)
    .onBegin(() => camera.stopAnimation())
    .onChange(({ changeX, changeY }) => camera.panBy(changeX, changeY))
    .onEnd(({ velocityX, velocityY }, isSuccessful) => {
      if (isSuccessful) camera.startInertia(velocityX, velocityY);
    });
}

export function createPinchGesture(camera: SkyCamera): PinchGesture {
  return Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.zoomBy(scaleChange, { x: focalX, y: focalY }),
    );
}
