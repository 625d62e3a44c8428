import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { GlassPanel } from "@/components/GlassPanel";
import { Column, Row } from "@/components/Stack";
import { getTargetTitle } from "@/formats/skyTargetText";
import { getTargetKey } from "@/models/skyTarget";
import { SPACING } from "@/theme/metrics";

import { formatAlignmentName, type Alignment } from "./useAlignment";

export function AlignmentPanel({ alignment }: { alignment: Alignment }): ReactNode {
  const { candidates, target, errorMessage, selectTarget, confirmAlignment } = alignment;
  if (!target) return null;

  return (
    <GlassPanel>
      <Column style={styles.text}>
        <AppText variant="heading" role="heading">
          Centre {formatAlignmentName(target)}, then tap
        </AppText>
        <AppText variant="detail" color={errorMessage ? "caution" : "body"} aria-live="polite">
          {errorMessage ??
            "Aim at the real one in the sky, not the one on the map. The camera helps."}
        </AppText>
      </Column>
      {candidates.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          {candidates.map((candidate) => (
            <Chip
              key={getTargetKey(candidate)}
              label={getTargetTitle(candidate)}
              isSelected={getTargetKey(candidate) === getTargetKey(target)}
              onPress={() => selectTarget(candidate)}
              style={styles.chip}
            />
          ))}
        </ScrollView>
      )}
      <Row gap="sm">
        <Button label="Cancel" variant="secondary" isFlexible onPress={() => selectTarget(null)} />
        <Button
          label="It is centred"
          icon="locate-outline"
          isFlexible
          hasHaptic
          onPress={confirmAlignment}
        />
      </Row>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACING.xs },
  chips: { flexGrow: 1, gap: SPACING.sm },
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
