import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 350;

/** True on a narrow phone, or where large text leaves as little room as one. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
