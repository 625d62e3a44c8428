import { useState } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { SkyCamera, type SkyCameraOptions } from "./skyCamera";

/** Returns one camera for the component's lifetime. Later values of `initialOptions` are ignored. */
export function useSkyCamera(initialOptions: SkyCameraOptions): SkyCamera {
  const isMotionReduced = useReducedMotion();
  const [camera] = useState(() => new SkyCamera(initialOptions, isMotionReduced));
  return camera;
}
