import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** Returns a view's width, 0 before its first layout, and the `onLayout` handler that measures it. */
export function useLayoutWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, (event) => setWidth(event.nativeEvent.layout.width)];
}
