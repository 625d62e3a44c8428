import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { usePalette } from "@/theme/usePalette";

const SIZE = 84;
export const CROSSHAIR_RADIUS = 28;
const TICK_PATH = "M0 -40v20M0 40v-20M-40 0h20M40 0h-20";

/** Centres its children on the view axis and lets touches through. */
export function CenteredOverlay({ children }: PropsWithChildren): ReactNode {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      {children}
    </View>
  );
}

export function Crosshair(): ReactNode {
  const palette = usePalette();
  const strokes = [
    { stroke: palette.scrim, strokeWidth: 3.5 },
    { stroke: palette.accent, strokeWidth: 1.5 },
  ];
  return (
    <CenteredOverlay>
      <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
        {strokes.map((strokeProps) => (
          <G key={strokeProps.stroke} fill="none" strokeLinecap="round" {...strokeProps}>
            <Circle r={CROSSHAIR_RADIUS} />
            <Path d={TICK_PATH} />
          </G>
        ))}
      </Svg>
    </CenteredOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
