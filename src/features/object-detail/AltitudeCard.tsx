import type { ReactNode } from "react";

import { AltitudeChart } from "@/components/AltitudeChart";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { formatDateWithYear } from "@/formats/time";
import type { Dso } from "@/models/dso";
import { useNight } from "@/state/NightContext";
import { useTimeFormat } from "@/state/useTimeFormat";

export function AltitudeCard({ dso }: { dso: Dso }): ReactNode {
  const { night, isTonight } = useNight();
  const zoneName = useTimeFormat().formatForeignZone(night.solarMidnightMs);
  return (
    <Card>
      {!isTonight && <AppText variant="label">Night of {formatDateWithYear(night.date)}</AppText>}
      <AltitudeChart target={dso} night={night} />
      {zoneName && <AppText variant="caption">Times are in {zoneName}.</AppText>}
    </Card>
  );
}
