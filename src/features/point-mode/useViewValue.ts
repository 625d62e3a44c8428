import { useCallback, useSyncExternalStore } from "react";

import { convertVectorToHorizontal } from "@/astronomy/frames";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyCamera } from "@/renderer/skyCamera";
import { subscribeThrottled } from "@/utils/subscribeThrottled";

const REFRESH_INTERVAL_MS = 150;

/**
 * Returns a value derived from the direction of the crosshair. The component renders again when the
 * value changes, at most once per `REFRESH_INTERVAL_MS`.
 */
export function useViewValue<Value extends string | number | boolean>(
  skyCamera: SkyCamera,
  selectValue: (direction: HorizontalPosition) => Value,
): Value {
  return useSyncExternalStore(
    useCallback(
      (listener) => subscribeThrottled(skyCamera, listener, REFRESH_INTERVAL_MS),
      [skyCamera],
    ),
    () => selectValue(convertVectorToHorizontal(skyCamera.getDirection())),
  );
}
