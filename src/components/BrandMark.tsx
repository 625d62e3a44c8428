import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Path } from "react-native-svg";

import { usePalette } from "@/theme/usePalette";
import markPaths from "@assets/brand/mark.json";

import { AppText } from "./AppText";
import { Row } from "./Stack";

export function BrandMark({ size }: { size: number }): ReactNode {
  const palette = usePalette();
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Path d={markPaths.scale} fill="none" stroke={palette.accent} strokeWidth={1.1} />
      <Path
        d={markPaths.frame}
        fill="none"
        stroke={palette.accent}
        strokeWidth={2.4}
        strokeLinejoin="round"
      />
      <Path d={markPaths.rule} fill={palette.accent} />
      <Path d={markPaths.star} fill={palette.value} />
    </Svg>
  );
}

export function Wordmark(): ReactNode {
  return (
    <Row gap="sm">
      <BrandMark size={30} />
      <AppText variant="engraved" color="accent" maxFontSizeMultiplier={1} style={styles.name}>
        ALIDADE
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ name: { letterSpacing: 3 } });
