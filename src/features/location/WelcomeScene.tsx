import { LinearGradient } from "expo-linear-gradient";
import { useState, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View, type LayoutRectangle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Circle, G, Line, Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { BackyardSkyline, SKYLINE_WIDTH, TELESCOPE_PIVOT } from "@/components/BackyardSkyline";
import { CroppedPicture } from "@/components/CroppedPicture";
import { RHO_OPHIUCHI_PICTURE } from "@/storage/illustrationPictures";
import { GUTTER, SPACING } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";

const PICTURE_CROP = { centerX: 0.53, centerY: 0.53, size: 0.92 };

const MIN_SCENE_HEIGHT = 190;
/** The dial stays below the wordmark. */
const HEADER_HEIGHT = 54;
const TICK_STEP_DEG = 3;
const MAJOR_TICK_STEP_DEG = 15;

/** Returns the graduations of a dial of `radius` round the origin. */
function createTicksPath(radius: number): string {
  return Array.from({ length: 360 / TICK_STEP_DEG }, (_, index) => {
    const angleDeg = index * TICK_STEP_DEG;
    const length = angleDeg % MAJOR_TICK_STEP_DEG === 0 ? 9 : 4;
    const x = Math.cos(angleDeg * RADIANS_PER_DEGREE);
    const y = Math.sin(angleDeg * RADIANS_PER_DEGREE);
    return `M${x * radius} ${y * radius}l${-x * length} ${-y * length}`;
  }).join("");
}

/** A backyard telescope whose line of sight ends on a graduated dial round the nebula. */
function SceneDrawing({ width, height }: { width: number; height: number }): ReactNode {
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const scale = width / SKYLINE_WIDTH;
  const radius = Math.min(width * 0.37, (height - top) * 0.28);
  const center = {
    x: width * 0.52,
    y: top + Math.max((height - top) * 0.49, HEADER_HEIGHT + radius),
  };
  const offsetX = center.x - TELESCOPE_PIVOT.x * scale;
  const offsetY = height + TELESCOPE_PIVOT.y * scale - center.y;
  const telescopeAltDeg = Math.atan2(offsetY, offsetX) * DEGREES_PER_RADIAN;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <CroppedPicture
        picture={RHO_OPHIUCHI_PICTURE}
        crop={PICTURE_CROP}
        width={width}
        height={height}
      />
      <LinearGradient
        colors={[
          applyOpacity(palette.background, 0.8),
          applyOpacity(palette.background, 0),
          applyOpacity(palette.civilSky, 0),
          applyOpacity(palette.civilSky, 0.9),
        ]}
        locations={[0, 0.22, 0.6, 1]}
        style={StyleSheet.absoluteFill}
      />
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <G
          transform={`translate(${center.x} ${center.y}) rotate(${-telescopeAltDeg})`}
          fill="none"
          stroke={palette.accent}
        >
          <Circle r={radius} strokeWidth={1.2} />
          <Circle r={radius + 5} strokeOpacity={0.3} />
          <Path d={createTicksPath(radius)} strokeOpacity={0.7} />
          <Line x1={-Math.hypot(offsetX, offsetY)} x2={-radius} strokeDasharray="2 5" />
        </G>
        <BackyardSkyline width={width} height={height} telescopeAltDeg={telescopeAltDeg} />
      </Svg>
    </View>
  );
}

/** The picture that fills the free height of the Location screen, with `children` at its top. */
export function WelcomeScene({ children }: PropsWithChildren): ReactNode {
  const { top } = useSafeAreaInsets();
  const [layout, setLayout] = useState<LayoutRectangle>();
  return (
    <View
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
      style={[styles.scene, { minHeight: top + MIN_SCENE_HEIGHT, paddingTop: top + SPACING.md }]}
    >
      {layout && <SceneDrawing width={layout.width} height={layout.height} />}
      {children}
      <AppText variant="caption" align="right" maxFontSizeMultiplier={1} numberOfLines={1}>
        Photo: {RHO_OPHIUCHI_PICTURE.credit}, {RHO_OPHIUCHI_PICTURE.licence}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    justifyContent: "space-between",
    paddingHorizontal: GUTTER,
    overflow: "hidden",
  },
});
