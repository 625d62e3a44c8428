import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";

import { BackyardSkyline } from "@/components/BackyardSkyline";
import { CroppedPicture } from "@/components/CroppedPicture";
import { useLayoutWidth } from "@/components/useLayoutWidth";
import { BORTLE_CLASS_COUNT } from "@/formats/bortleText";
import { RHO_OPHIUCHI_PICTURE } from "@/storage/illustrationPictures";
import { RADIUS } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

const PICTURE_CROP = { centerX: 0.5, centerY: 0.58, size: 0.9 };
const ASPECT_RATIO = 2.3;

/** Illustrates a Bortle class: a nebula over a backyard, washed out as the class rises. */
export function SkyGlowPreview({ bortle }: { bortle: number }): ReactNode {
  const palette = usePalette();
  const [width, handleLayout] = useLayoutWidth();
  const height = Math.ceil(width / ASPECT_RATIO);
  const glowFraction = (bortle / BORTLE_CLASS_COUNT) ** 1.5;

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.preview}>
      {width > 0 && (
        <>
          <CroppedPicture
            picture={RHO_OPHIUCHI_PICTURE}
            crop={PICTURE_CROP}
            width={width}
            height={height}
          />
          <LinearGradient
            colors={[palette.muted, palette.cloud]}
            style={[StyleSheet.absoluteFill, { opacity: 0.85 * glowFraction }]}
          />
          <LinearGradient
            colors={[applyOpacity(palette.caution, 0), applyOpacity(palette.caution, 0.6)]}
            style={[StyleSheet.absoluteFill, { opacity: glowFraction }]}
          />
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <BackyardSkyline width={width} height={height} />
          </Svg>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { aspectRatio: ASPECT_RATIO, borderRadius: RADIUS.control, overflow: "hidden" },
});
