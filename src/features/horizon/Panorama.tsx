import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { AppText } from "@/components/AppText";
import { Column, Row } from "@/components/Stack";
import { useLayoutWidth } from "@/components/useLayoutWidth";
import { formatCompassPoint } from "@/formats/compass";
import { formatDegrees } from "@/formats/quantities";
import type { HorizontalPosition } from "@/models/coordinates";
import { HORIZON_STEP_DEG } from "@/models/site";
import { RADIUS } from "@/theme/metrics";
import { clamp } from "@/utils/math";

import { PanoramaPlot } from "./PanoramaPlot";

const WINDOW_HEIGHT_FRACTION = 0.19;
const AXIS_LABELS = ["N", "E", "S", "W", "N"];

function describeSkyline(altitudesDeg: readonly number[]): string {
  const minAltDeg = Math.min(...altitudesDeg);
  const maxAltDeg = Math.max(...altitudesDeg);
  if (minAltDeg === maxAltDeg) return `Skyline: ${formatDegrees(maxAltDeg)} all round`;
  const direction = formatCompassPoint(altitudesDeg.indexOf(maxAltDeg) * HORIZON_STEP_DEG);
  return `Skyline: from ${formatDegrees(minAltDeg)} up to ${formatDegrees(maxAltDeg)} in the ${direction}`;
}

export type StrokeHandler = (start: HorizontalPosition, end: HorizontalPosition) => void;

interface PanoramaProps {
  altitudesDeg: readonly number[];
  /** Receives each step of a finger. Without it the panorama is read-only. */
  onStroke?: StrokeHandler;
}

export function Panorama({ altitudesDeg, onStroke }: PanoramaProps): ReactNode {
  const height = Math.round(useWindowDimensions().height * WINDOW_HEIGHT_FRACTION);
  const [width, handleLayout] = useLayoutWidth();

  function getPosition(x: number, y: number): HorizontalPosition {
    return { azDeg: clamp(x / width, 0, 1) * 360, altDeg: clamp(1 - y / height, 0, 1) * 90 };
  }

  const drawGesture = Gesture.Pan()
    .enabled(onStroke !== undefined)
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => onStroke?.(getPosition(x, y), getPosition(x, y)))
    .onChange(({ x, y, changeX, changeY }) =>
      onStroke?.(getPosition(x - changeX, y - changeY), getPosition(x, y)),
    );

  return (
    <Column accessible role="img" aria-label={describeSkyline(altitudesDeg)} gap="xs">
      <GestureDetector gesture={drawGesture}>
        <View
          collapsable={false}
          testID="panorama"
          onLayout={handleLayout}
          style={[styles.plot, { height }]}
        >
          <PanoramaPlot altitudesDeg={altitudesDeg} width={width} height={height} />
        </View>
      </GestureDetector>
      <Row justify="space-between">
        {AXIS_LABELS.map((label, index) => (
          <AppText key={index} variant="captionStrong" color="accent">
            {label}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ plot: { borderRadius: RADIUS.cell, overflow: "hidden" } });
