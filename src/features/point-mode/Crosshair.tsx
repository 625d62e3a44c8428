import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { usePalette } from "@/theme/usePalette";

const SIZE = 84;
/** Two arcs with a tick each. The open sides leave room for a target's label. */
export const RETICLE_PATH =
  "M-23 -16A28 28 0 0 1 23 -16M-23 16A28 28 0 0 0 23 16M0 -40v20M0 40v-20";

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
            <Circle r={0.6} />
            <Path d={RETICLE_PATH} />
          </G>
        ))}
      </Svg>
    </CenteredOverlay>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
});
