import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { BackButton } from "@/components/ScreenHeader";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import { useIsCompact } from "@/components/useIsCompact";
import { getObjectShortName, getObjectTitle } from "@/formats/objectText";
import {
  formatFieldOfView,
  formatImageScale,
  formatMosaicGrid,
  formatRigFit,
} from "@/formats/rigText";
import type { Dso } from "@/models/dso";
import type { Rig } from "@/models/rig";
import { computeMosaicFieldOfView, isMosaic } from "@/planning/mosaic";
import { computeImageScale } from "@/planning/optics";
import { computeRigFit } from "@/planning/rigFit";
import { useRigs } from "@/state/RigsContext";
import { GUTTER, RADIUS, SPACING } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { createStylesHook, usePalette } from "@/theme/usePalette";

import { findMatchingRig, type FrameDraft } from "./frameDraft";
import type { FrameEditor } from "./useFrameEditor";

interface FramingHeaderProps {
  dso: Dso;
  editor: FrameEditor;
  onSelectRig(): void;
  onRecenter(): void;
}

function formatSummary(dso: Dso, draft: FrameDraft, rig: Rig | undefined): string {
  if (isMosaic(draft)) {
    const totalField = computeMosaicFieldOfView(draft, draft);
    return `${formatMosaicGrid(draft)} panels · ${formatFieldOfView(totalField)}`;
  }
  return rig ? formatRigFit(computeRigFit(dso, rig, draft.paDeg)) : "The field as you saved it";
}

export function FramingHeader({
  dso,
  editor,
  onSelectRig,
  onRecenter,
}: FramingHeaderProps): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isCompact = useIsCompact();
  const { draft, isReadOnly } = editor;
  const rig = findMatchingRig(draft, useRigs().rigs);
  const scaleText = rig && !isCompact ? ` · ${formatImageScale(computeImageScale(rig))}` : "";
  const fieldText = formatFieldOfView(draft) + scaleText;

  const rigPill = (
    <Row gap="sm" style={styles.rigPill}>
      <AppText variant="captionStrong" numberOfLines={1} style={styles.rigName}>
        {draft.rigName}
      </AppText>
      <AppText variant="caption" color="body" style={styles.rigField}>
        {fieldText}
      </AppText>
      {!isReadOnly && <Icon name="chevron-down" size={14} color="accent" />}
    </Row>
  );

  return (
    <Column style={[styles.header, { paddingTop: top + SPACING.md }]}>
      <LinearGradient
        colors={[palette.glass, palette.glass, applyOpacity(palette.background, 0)]}
        style={StyleSheet.absoluteFill}
      />
      <Row gap="sm">
        <BackButton />
        <Column isFlexible>
          <AppText variant="heading" role="heading" align="center" numberOfLines={2}>
            {isCompact ? getObjectShortName(dso) : getObjectTitle(dso)}
          </AppText>
          <AppText variant="caption" color="body" align="center">
            {formatSummary(dso, draft, rig)}
          </AppText>
        </Column>
        <IconButton icon="locate-outline" label="Recentre" hasHaptic onPress={onRecenter} />
      </Row>
      {isReadOnly ? (
        <Column style={styles.rigRow}>{rigPill}</Column>
      ) : (
        <Touchable
          aria-label={`Change rig: ${draft.rigName}, ${fieldText}`}
          onPress={onSelectRig}
          style={styles.rigRow}
        >
          {rigPill}
        </Touchable>
      )}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  header: { paddingHorizontal: GUTTER },
  rigRow: { alignSelf: "center", maxWidth: "100%", paddingVertical: SPACING.sm },
  rigPill: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.glass,
  },
  rigName: { flexShrink: 1 },
  rigField: { flexShrink: 0 },
}));
