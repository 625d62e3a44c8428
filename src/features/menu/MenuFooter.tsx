import { LinearGradient } from "expo-linear-gradient";
import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import Svg from "react-native-svg";

import { AppText } from "@/components/AppText";
import { BackyardSkyline } from "@/components/BackyardSkyline";
import { Wordmark } from "@/components/BrandMark";
import { GUTTER, SPACING } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

const SKYLINE_ASPECT_RATIO = 4;

export const MenuFooter = memo(function MenuFooter(): ReactNode {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const skylineSize = { width, height: Math.round(width / SKYLINE_ASPECT_RATIO) };
  return (
    <LinearGradient
      colors={[applyOpacity(palette.nauticalSky, 0), palette.nauticalSky]}
      style={styles.footer}
    >
      <Wordmark />
      <AppText variant="caption">No account. No adverts.</AppText>
      <Svg {...skylineSize} aria-hidden>
        <BackyardSkyline {...skylineSize} />
      </Svg>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  // The negative margins cancel the padding of `ScrollScreen`, so the drawing meets the tab bar.
  footer: {
    alignItems: "center",
    gap: SPACING.xs,
    marginTop: "auto",
    marginBottom: -SPACING.xl,
    marginHorizontal: -GUTTER,
    paddingTop: SPACING.md,
  },
});
