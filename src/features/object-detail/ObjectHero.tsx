import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { ObjectImage } from "@/components/ObjectImage";
import { ScoreRing } from "@/components/ScoreRing";
import { Column, Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatObjectSubtitle, getObjectTitle } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { GUTTER } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

const IMAGE_HEIGHT_FRACTION = 0.35;

/** The full-bleed picture, fading into the object's title and score. */
export function ObjectHero({ dso, score }: { dso: Dso; score: number | undefined }): ReactNode {
  const { background } = usePalette();
  const isCompact = useIsCompact();
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  return (
    <View>
      <View>
        <ObjectImage
          dso={dso}
          width={width}
          height={Math.max(230, height * IMAGE_HEIGHT_FRACTION) + top}
          borderRadius={0}
        />
        <LinearGradient
          colors={[
            applyOpacity(background, 0.5),
            applyOpacity(background, 0),
            applyOpacity(background, 0),
            applyOpacity(background, 0.85),
            background,
          ]}
          locations={[0, 0.2, 0.62, 0.87, 1]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Row gap="md" align="flex-end" style={styles.titleRow}>
        <Column isFlexible>
          <AppText variant="label">{formatObjectSubtitle(dso)}</AppText>
          <AppText variant={isCompact ? "title" : "display"} role="heading">
            {getObjectTitle(dso)}
          </AppText>
        </Column>
        {score !== undefined && <ScoreRing score={score} isLarge />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({ titleRow: { marginTop: -48, paddingHorizontal: GUTTER } });
