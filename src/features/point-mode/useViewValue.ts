import { useSyncExternalStore } from "react";

import { convertVectorToHorizontal } from "@/astronomy/frames";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyCamera } from "@/renderer/skyCamera";

const REFRESH_INTERVAL_MS = 150;

/**
 * Returns a value derived from the direction of the crosshair. It is polled at a rate that can be
 * read, and the component renders again only when the value changes.
 */
export function useViewValue<Value extends string | number | boolean>(
  skyCamera: SkyCamera,
  selectValue: (direction: HorizontalPosition) => Value,
): Value {
  return useSyncExternalStore(subscribeToInterval, () =>
    selectValue(convertVectorToHorizontal(skyCamera.getDirection())),
  );
}

function subscribeToInterval(listener: () => void): () => void {
  const timer = setInterval(listener, REFRESH_INTERVAL_MS);
  return () => clearInterval(timer);
}
