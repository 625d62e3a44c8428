import { useMemo, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import type { ScreenRect } from "@/astronomy/projection";

interface Obstacles {
  obstacles: readonly ScreenRect[];
  /** Returns the `onLayout` handler for a view that stays mounted and is a sibling of the canvas. */
  trackObstacle(name: string): (event: LayoutChangeEvent) => void;
}

/** Collects the rectangles of the controls over a canvas, so that labels can avoid them. */
export function useObstacles(): Obstacles {
  const [rectsByName, setRectsByName] = useState<Record<string, ScreenRect>>({});
  return {
    obstacles: useMemo(() => Object.values(rectsByName), [rectsByName]),
    trackObstacle:
      (name) =>
      ({ nativeEvent: { layout } }) =>
        setRectsByName((rects) => ({ ...rects, [name]: layout })),
  };
}
