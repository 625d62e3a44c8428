import type { ReactNode } from "react";

import { AltitudeChart } from "@/components/AltitudeChart";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { ZoneCaption } from "@/components/ZoneCaption";
import { formatDateWithYear } from "@/formats/time";
import type { Dso } from "@/models/dso";
import { useNight } from "@/state/NightContext";

export function AltitudeCard({ dso }: { dso: Dso }): ReactNode {
  const { night, isTonight } = useNight();
  return (
    <Card>
      {!isTonight && <AppText variant="label">Night of {formatDateWithYear(night.date)}</AppText>}
      <AltitudeChart target={dso} night={night} />
      <ZoneCaption timeMs={night.solarMidnightMs} />
    </Card>
  );
}
