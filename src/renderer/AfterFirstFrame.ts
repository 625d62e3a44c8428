import { useCallback, useState, type PropsWithChildren, type ReactNode } from "react";

import type { SkyLayer } from "./skyLayer";
import { useSkyLayer } from "./useSkyLayer";

/** Mounts layers once the `SkyView` has drawn a frame, so that their data and shaders do not delay it. */
export function AfterFirstFrame({ children }: PropsWithChildren): ReactNode {
  const [hasDrawnFrame, setHasDrawnFrame] = useState(false);
  const createObserverLayer = useCallback((): SkyLayer | undefined => {
    if (hasDrawnFrame) return undefined;
    return { order: "overlay", objects: [], update: () => setHasDrawnFrame(true) };
  }, [hasDrawnFrame]);
  useSkyLayer(createObserverLayer);
  return hasDrawnFrame && children;
}
