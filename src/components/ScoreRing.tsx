import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { MAX_SCORE } from "@/planning/scoreFactors";
import { usePalette } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Column } from "./Stack";

const STROKE_WIDTH = 3;

export function ScoreRing({ score, isLarge }: { score: number; isLarge?: boolean }): ReactNode {
  const palette = usePalette();
  const size = isLarge ? 64 : 46;
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const ring = { cx: size / 2, cy: size / 2, r: radius, fill: "none", strokeWidth: STROKE_WIDTH };
  return (
    <Column
      accessible
      aria-label={`Score ${score} out of ${MAX_SCORE}`}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={palette.track} />
        <Circle
          {...ring}
          stroke={palette.accent}
          strokeLinecap="round"
          strokeDasharray={`${(circumference * score) / MAX_SCORE} ${circumference}`}
          transform={`rotate(-90 ${size / 2} ${size / 2})`}
        />
      </Svg>
      <AppText variant="engraved" maxFontSizeMultiplier={1.1} style={isLarge && styles.largeScore}>
        {score}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({ largeScore: { fontSize: 24, lineHeight: 32 } });
