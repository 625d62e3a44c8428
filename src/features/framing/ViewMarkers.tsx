import { LinearGradient } from "expo-linear-gradient";
import { useCallback, useEffect, useSyncExternalStore, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { ChartLabel } from "@/components/ChartLabel";
import { Column, Row } from "@/components/Stack";
import type { SkyCamera } from "@/renderer/skyCamera";
import { GUTTER, RADIUS, SPACING } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { createStylesHook, usePalette } from "@/theme/usePalette";

import { computeScaleBar, MAX_SCALE_BAR_WIDTH } from "./scaleBar";

/** The scale bar and the north and east markers, with `hint` between them. */
export function ViewMarkers({ camera, hint }: { camera: SkyCamera; hint?: string }): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  return (
    <Row align="flex-end" justify="space-between" style={styles.row}>
      <LinearGradient
        colors={[applyOpacity(palette.background, 0), palette.glass]}
        style={styles.scrim}
      />
      <ScaleMarker camera={camera} />
      <AppText variant="caption" color="body" align="center" style={styles.hint}>
        {hint}
      </AppText>
      <DirectionMarker />
    </Row>
  );
}

/** Renders only when the label changes. The width follows a pinch through a shared value. */
function ScaleMarker({ camera }: { camera: SkyCamera }): ReactNode {
  const styles = useStyles();
  const label = useSyncExternalStore(
    useCallback((listener) => camera.subscribe(listener), [camera]),
    () => computeScaleBar(camera.getProjection()).label,
  );
  const width = useSharedValue(0);
  const widthStyle = useAnimatedStyle(() => ({ width: width.get() }));
  useEffect(
    () => camera.subscribe(() => width.set(computeScaleBar(camera.getProjection()).width)),
    [camera, width],
  );

  return (
    <Column accessible aria-label={`Scale bar: ${label}`} style={styles.marker}>
      <AppText variant="caption" color="body">
        {label}
      </AppText>
      <Animated.View style={[styles.bar, widthStyle]} />
    </Column>
  );
}

function DirectionMarker(): ReactNode {
  const styles = useStyles();
  return (
    <Column
      accessible
      aria-label="North is up, east is left"
      align="flex-end"
      style={styles.marker}
    >
      <Svg width={44} height={44}>
        <Path d="M38 15V38H15" fill="none" stroke={usePalette().body} />
        <ChartLabel x={38} y={11} textAnchor="middle" color="body">
          N
        </ChartLabel>
        <ChartLabel x={7} y={42} textAnchor="middle" color="body">
          E
        </ChartLabel>
      </Svg>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { paddingHorizontal: GUTTER, paddingBottom: SPACING.sm },
  marker: { width: MAX_SCALE_BAR_WIDTH },
  // It continues behind the rounded corners of the controls.
  scrim: { position: "absolute", top: -SPACING.xl, bottom: -RADIUS.sheet, left: 0, right: 0 },
  // Out of the layout flow, so that the view keeps its size when the hint disappears.
  hint: {
    position: "absolute",
    bottom: SPACING.md,
    left: GUTTER + MAX_SCALE_BAR_WIDTH,
    right: GUTTER + MAX_SCALE_BAR_WIDTH,
  },
  bar: { height: 5, marginBottom: 5, borderWidth: 1, borderTopWidth: 0, borderColor: palette.body },
}));
