import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { BrandMark } from "@/components/BrandMark";
import { usePalette } from "@/theme/usePalette";

const MONTH_COUNT = 12;
const RAYS_PER_MONTH = 8;
const INNER_RADIUS = 32;
const RIM_RADIUS = 49;

/** Returns `rayCount` evenly spaced radial lines from `startRadius`, the first pointing up. */
function createRayPath(
  rayCount: number,
  startRadius: number,
  getLength: (rayIndex: number) => number,
): string {
  return Array.from({ length: rayCount }, (_, rayIndex) => {
    const angleRad = (2 * Math.PI * rayIndex) / rayCount;
    const [x, y] = [Math.sin(angleRad), -Math.cos(angleRad)];
    const length = getLength(rayIndex);
    return `M${x * startRadius} ${y * startRadius}l${x * length} ${y * length}`;
  }).join("");
}

const LUNATION_PATH = createRayPath(
  MONTH_COUNT * RAYS_PER_MONTH,
  INNER_RADIUS,
  (rayIndex) => 13 - 10 * Math.abs(Math.sin((Math.PI * rayIndex) / RAYS_PER_MONTH)),
);
const MONTH_PATH = createRayPath(MONTH_COUNT, INNER_RADIUS, () => RIM_RADIUS - INNER_RADIUS);

/** Decoration: the brand mark inside a ring of twelve lunations. */
export function YearEmblem({ size, isDimmed }: { size: number; isDimmed: boolean }): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden style={[styles.emblem, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100" style={StyleSheet.absoluteFill}>
        <Circle r={RIM_RADIUS} fill="none" stroke={palette.accentBorder} strokeWidth={0.8} />
        <Path d={LUNATION_PATH} stroke={isDimmed ? palette.muted : palette.accent} />
        <Path d={MONTH_PATH} stroke={isDimmed ? palette.cloud : palette.value} />
      </Svg>
      <BrandMark size={size * 0.42} />
    </View>
  );
}

const styles = StyleSheet.create({ emblem: { alignItems: "center", justifyContent: "center" } });
