import { useMemo, type ReactNode } from "react";
import { Path } from "react-native-svg";

import { getMoonPhaseName } from "@/astronomy/moon";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import {
  createAreaPath,
  createLinePath,
  getChartRange,
  type ChartPoint,
} from "@/components/chartGeometry";
import { Fact } from "@/components/Fact";
import { MoonDisc } from "@/components/MoonDisc";
import { Column, Row } from "@/components/Stack";
import { formatMoonTimes } from "@/formats/moonText";
import { formatDegrees, formatPercent } from "@/formats/quantities";
import { formatWeekday } from "@/formats/time";
import { useActiveSite, useNight } from "@/state/NightContext";
import { useWindowProgressMs } from "@/state/useScoringConditions";
import { useTimeFormat } from "@/state/useTimeFormat";
import { usePalette } from "@/theme/usePalette";
import { getCivilDate } from "@/utils/civilDate";

import { sampleBodyAltitudes } from "./bodyAltitudes";
import { describeMoonFreeTime, findMoonPeakAltDeg, listMoonEvents } from "./moonSummary";
import { NightChart, type GetX } from "./NightChart";

const CHART_HEIGHT = 64;

export function MoonCard(): ReactNode {
  const palette = usePalette();
  const { site } = useActiveSite();
  const { night } = useNight();
  const progressMs = useWindowProgressMs();
  const { formatTime } = useTimeFormat();
  const samples = useMemo(() => sampleBodyAltitudes(night, "moon"), [night]);
  const peakAltDeg = findMoonPeakAltDeg(night);
  const moonFreeText = describeMoonFreeTime(night);
  const isAboveHorizon = peakAltDeg > 0;

  const facts: { label: string; value: string }[] = listMoonEvents(site, night).map(
    ({ name, timeMs }) => ({
      label: name,
      value: `${formatWeekday(getCivilDate(timeMs, site.tz))} ${formatTime(timeMs)}`,
    }),
  );
  if (isAboveHorizon) facts.push({ label: "Highest", value: formatDegrees(peakAltDeg) });

  function renderCurve(getX: GetX): ReactNode {
    const points = samples.map(({ timeMs, altDeg }): ChartPoint => [
      getX(timeMs),
      CHART_HEIGHT * (1 - altDeg / 90),
    ]);
    return (
      <>
        <Path d={createAreaPath(points, CHART_HEIGHT)} fill={palette.moonLit} opacity={0.22} />
        <Path d={createLinePath(points)} fill="none" stroke={palette.moonLit} strokeWidth={1.5} />
      </>
    );
  }

  return (
    <Card>
      <Row gap="lg">
        <MoonDisc moon={night} size={76} />
        <Column accessible isFlexible>
          <AppText variant="heading">{getMoonPhaseName(night)}</AppText>
          <AppText variant="detailStrong" color="value">
            {formatPercent(night.moonIlluminatedFraction)} lit,{" "}
            {formatMoonTimes(night, formatTime, progressMs)}
          </AppText>
          {moonFreeText !== null && <AppText variant="detail">{moonFreeText}</AppText>}
        </Column>
      </Row>
      {isAboveHorizon && (
        <NightChart
          label={`The Moon's altitude through the night, ${formatDegrees(peakAltDeg)} at its highest`}
          range={getChartRange(night)}
          height={CHART_HEIGHT}
          renderMarks={renderCurve}
        />
      )}
      {facts.length > 0 && (
        <Row gap="sm" justify="space-between" canWrap>
          {facts.map((fact) => (
            <Fact key={fact.label} {...fact} />
          ))}
        </Row>
      )}
    </Card>
  );
}
