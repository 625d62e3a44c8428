import { useCallback, useSyncExternalStore } from "react";

import { convertVectorToHorizontal } from "@/astronomy/frames";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyCamera } from "@/renderer/skyCamera";

const REFRESH_INTERVAL_MS = 150;

function subscribeWithThrottle(skyCamera: SkyCamera, listener: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = skyCamera.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = undefined;
      listener();
    }, REFRESH_INTERVAL_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/**
 * Returns a value derived from the direction of the crosshair. The component renders again when the
 * value changes, at most once per `REFRESH_INTERVAL_MS`.
 */
export function useViewValue<Value extends string | number | boolean>(
  skyCamera: SkyCamera,
  selectValue: (direction: HorizontalPosition) => Value,
): Value {
  return useSyncExternalStore(
    useCallback((listener) => subscribeWithThrottle(skyCamera, listener), [skyCamera]),
    () => selectValue(convertVectorToHorizontal(skyCamera.getDirection())),
  );
}
