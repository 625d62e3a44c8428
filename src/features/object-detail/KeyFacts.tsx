import type { ReactNode } from "react";

import { Fact } from "@/components/Fact";
import { Row } from "@/components/Stack";
import { formatObjectSize } from "@/formats/objectText";
import { formatHours } from "@/formats/time";
import type { Dso } from "@/models/dso";
import { computeVisibility } from "@/planning/visibility";
import { useScoringConditions } from "@/state/useScoringConditions";
import { useTimeFormat } from "@/state/useTimeFormat";

export function KeyFacts({ dso, usableHours }: { dso: Dso; usableHours: number }): ReactNode {
  const { night, horizon, startMs } = useScoringConditions();
  const { formatTime } = useTimeFormat();
  return (
    <Row justify="space-between" gap="sm" canWrap>
      <Fact label="Transit" value={formatTime(computeVisibility(dso, night, horizon).transitMs)} />
      <Fact
        label={startMs === undefined ? "Usable" : "Time left"}
        value={formatHours(usableHours)}
      />
      <Fact label="Size" value={formatObjectSize(dso)} />
      <Fact label="Magnitude" value={dso.mag?.toFixed(1) ?? "Unknown"} />
    </Row>
  );
}
