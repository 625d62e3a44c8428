import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import type { Night } from "@/astronomy/night";
import { TWILIGHT_ALTITUDES_DEG, type TwilightStage } from "@/astronomy/twilight";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { Column, Row } from "@/components/Stack";
import { formatDegrees } from "@/formats/quantities";
import { formatHours } from "@/formats/time";
import { useNight } from "@/state/NightContext";
import { useTimeFormat } from "@/state/useTimeFormat";
import { RADIUS, SPACING } from "@/theme/metrics";
import { usePalette } from "@/theme/usePalette";
import { sumDurationHours } from "@/utils/intervals";

import { SunCurve } from "./SunCurve";

/** The dark end of a twilight stage, which the Sun crosses once at dusk and once at dawn. */
interface StageBoundary {
  stage: Exclude<TwilightStage, "night">;
  title: string;
  dusk: { name: string; timeMs: number | null };
  dawn: { name: string; timeMs: number | null };
}

const TWILIGHT_NAMES = [
  { stage: "civil", name: "Civil" },
  { stage: "nautical", name: "Nautical" },
  { stage: "astronomical", name: "Astronomical" },
] as const;

function listStageBoundaries(night: Night): StageBoundary[] {
  return [
    {
      stage: "day",
      title: "Sunset, sunrise",
      dusk: { name: "Sunset", timeMs: night.sunsetMs },
      dawn: { name: "Sunrise", timeMs: night.sunriseMs },
    },
    ...TWILIGHT_NAMES.map(({ stage, name }) => ({
      stage,
      title: `${name} ${formatDegrees(TWILIGHT_ALTITUDES_DEG[stage])}`,
      dusk: { name: `${name} dusk`, timeMs: night[`${stage}DuskMs`] },
      dawn: { name: `${name} dawn`, timeMs: night[`${stage}DawnMs`] },
    })),
  ];
}

function describeDarkness({ window }: Night): string {
  if (!window) return "No darkness";
  const kindText = window.kind === "astronomical" ? "full" : "nautical";
  return `${formatHours(sumDurationHours([window]))} of ${kindText} darkness`;
}

function describeSun({ twilightBands, minSunAltDeg }: Night): string {
  const dayBandCount = twilightBands.filter(({ stage }) => stage === "day").length;
  if (dayBandCount === 0) return "Polar night: the Sun does not rise";
  if (dayBandCount === twilightBands.length) return "Midnight Sun: the Sun does not set";
  // Truncated, so that 17.8 degrees does not read as the 18 of full darkness.
  return `The Sun sinks to ${formatDegrees(Math.trunc(-minSunAltDeg))} below the horizon`;
}

function BoundaryRow({ stage, title, dusk, dawn }: StageBoundary): ReactNode {
  const palette = usePalette();
  const { formatTime } = useTimeFormat();
  const [duskText, dawnText] = [dusk, dawn].map(({ timeMs }) =>
    timeMs === null ? "None" : formatTime(timeMs),
  );
  return (
    <Row
      accessible
      aria-label={`${dusk.name}: ${duskText}. ${dawn.name}: ${dawnText}`}
      gap="xs"
      style={[styles.row, { backgroundColor: palette[`${stage}Sky`] }]}
    >
      <AppText variant="bodyStrong" color="value">
        {duskText}
      </AppText>
      <Column isFlexible>
        <AppText variant="detail" color="title" align="center">
          {title}
        </AppText>
      </Column>
      <AppText variant="bodyStrong" color="value">
        {dawnText}
      </AppText>
    </Row>
  );
}

/** The Sun's path through the twilight stages, then each stage's time in the colour of its band. */
export function TwilightCard(): ReactNode {
  const { night } = useNight();
  const boundaries = listStageBoundaries(night);
  const hasCrossing = boundaries.some(
    ({ dusk, dawn }) => dusk.timeMs !== null || dawn.timeMs !== null,
  );
  return (
    <Card>
      <Column accessible>
        <AppText variant="heading">{describeDarkness(night)}</AppText>
        <AppText variant="detail">{describeSun(night)}</AppText>
      </Column>
      <SunCurve />
      {hasCrossing && (
        <FontScaleLimit>
          <Column gap="xs">
            <Row aria-hidden justify="space-between" style={styles.headings}>
              <AppText variant="caption">Dusk</AppText>
              <AppText variant="caption">Dawn</AppText>
            </Row>
            <Column style={styles.table}>
              {boundaries.map((boundary) => (
                <BoundaryRow key={boundary.stage} {...boundary} />
              ))}
            </Column>
          </Column>
        </FontScaleLimit>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  headings: { paddingHorizontal: SPACING.md },
  table: { borderRadius: RADIUS.control, overflow: "hidden" },
  row: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
