import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { VerdictRating, VerdictReason, Verdicts } from "@/planning/verdicts";
import { RADIUS, SPACING } from "@/theme/metrics";
import { applyOpacity, type ColorName } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

import { AppText, Strong } from "./AppText";
import { Column, Row } from "./Stack";

const BANDS: readonly { key: keyof Verdicts; name: string }[] = [
  { key: "broadband", name: "Broadband" },
  { key: "narrowband", name: "Narrowband" },
];

export const RATING_STYLES: Record<VerdictRating, { label: string; color: ColorName }> = {
  good: { label: "Good", color: "good" },
  fair: { label: "Fair", color: "caution" },
  poor: { label: "Poor", color: "bad" },
};

const REASON_TEXTS: Record<VerdictReason, string> = {
  darkSky: "The sky is dark enough for faint detail",
  brightTarget: "Bright enough to stand out from the skyglow",
  filteredSky: "Filters block most of the skyglow",
  moonlight: "Moonlight washes out faint detail",
  lightPollution: "Light pollution washes out faint detail",
  twilight: "Twilight never fully fades",
  faintTarget: "Faint for this sky, so it needs many hours",
  notEmission: "Not an emission object, so filters only dim it",
  noUsableTime: "No usable time",
  noDarkness: "The sky does not get dark",
};

function RatingPill({ rating }: { rating: VerdictRating }): ReactNode {
  const { label, color } = RATING_STYLES[rating];
  const tint = usePalette()[color];
  return (
    <Column
      align="center"
      style={[
        styles.pill,
        { backgroundColor: applyOpacity(tint, 0.08), borderColor: applyOpacity(tint, 0.3) },
      ]}
    >
      <AppText variant="detailStrong" color={color}>
        {label}
      </AppText>
    </Column>
  );
}

/** Both verdicts, each with its reason. */
export function VerdictRows({ verdicts }: { verdicts: Verdicts }): ReactNode {
  return (
    <Column gap="md">
      {BANDS.map(({ key, name }) => {
        const { rating, reason } = verdicts[key];
        return (
          <Row
            key={key}
            accessible
            aria-label={`${name}: ${RATING_STYLES[rating].label}. ${REASON_TEXTS[reason]}`}
            gap="md"
          >
            <Column isFlexible>
              <AppText variant="bodyStrong">{name}</AppText>
              <AppText variant="caption">{REASON_TEXTS[reason]}</AppText>
            </Column>
            <RatingPill rating={rating} />
          </Row>
        );
      })}
    </Column>
  );
}

/** Both ratings on one wrapping line, for a card in a list. */
export function VerdictBadges({ verdicts }: { verdicts: Verdicts }): ReactNode {
  return (
    <Row canWrap style={styles.badges}>
      {BANDS.map(({ key, name }) => {
        const { label, color } = RATING_STYLES[verdicts[key].rating];
        return (
          <AppText key={key} variant="caption">
            {name} <Strong color={color}>{label}</Strong>
          </AppText>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minWidth: 62,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
  },
  badges: { columnGap: SPACING.sm },
});
