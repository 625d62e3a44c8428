import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { Column, Row } from "@/components/Stack";
import { formatPercent } from "@/formats/quantities";
import { formatSpeed } from "@/formats/units";
import type { Interval } from "@/models/interval";
import { computeWeatherWarnings } from "@/planning/weatherWarnings";
import { useForecast } from "@/state/ForecastContext";
import { useSettings } from "@/state/SettingsContext";
import { useWindowProgressMs } from "@/state/useScoringConditions";
import { useTimeFormat } from "@/state/useTimeFormat";

interface WarningRowProps {
  icon: IconName;
  message: string;
  color?: "caution" | "secondary";
}

function WarningRow({ icon, message, color = "caution" }: WarningRowProps): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color={color} />
      <Column isFlexible>
        <AppText variant="detail">{message}</AppText>
      </Column>
    </Row>
  );
}

/** Rain, dew and gusts during `range`. */
export function WarningRows({ range }: { range: Interval }): ReactNode {
  const { hours } = useForecast();
  const { units } = useSettings().settings;
  const { formatTime } = useTimeFormat();
  const progressMs = useWindowProgressMs();
  const { dew, rain, gusts } = computeWeatherWarnings(range, hours);
  if (!dew && !rain && !gusts) return null;

  function formatStart(startMs: number): string {
    if (startMs > range.startMs) return `from ${formatTime(startMs)}`;
    return startMs === progressMs ? "from now" : "from dusk";
  }

  return (
    <Column gap="xs">
      {rain && (
        <WarningRow
          icon="rainy-outline"
          message={`Up to ${formatPercent(rain.maxChancePct / 100)} chance of rain ${formatStart(rain.startMs)}`}
        />
      )}
      {dew && (
        <WarningRow
          icon={dew.isFrost ? "snow-outline" : "water-outline"}
          message={`${dew.isFrost ? "Frost" : "Dew"} likely ${formatStart(dew.startMs)}`}
        />
      )}
      {gusts && (
        <WarningRow
          icon="flag-outline"
          color={gusts.isStrong ? "caution" : "secondary"}
          message={`Gusts up to ${formatSpeed(gusts.maxSpeedKmh, units)}${gusts.isStrong ? " may spoil guiding" : ""}`}
        />
      )}
    </Column>
  );
}
