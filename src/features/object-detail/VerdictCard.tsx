import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SubscriberGate } from "@/components/SubscriberGate";
import { VerdictRows } from "@/components/VerdictRows";
import type { Dso } from "@/models/dso";
import type { TargetScore } from "@/models/targetScore";
import { computeTargetVerdicts, createVerdictContext } from "@/planning/verdicts";
import { useScoringConditions } from "@/state/useScoringConditions";

export function VerdictCard({ dso, score }: { dso: Dso; score: TargetScore }): ReactNode {
  const { night, bortle, startMs } = useScoringConditions();
  return (
    <SubscriberGate
      label="Broadband and narrowband verdicts"
      description="Which filters suit this target on this night"
    >
      <Card>
        <AppText variant="label" role="heading">
          Which filters
        </AppText>
        <VerdictRows
          verdicts={computeTargetVerdicts(dso, score, createVerdictContext(night, bortle, startMs))}
        />
      </Card>
    </SubscriberGate>
  );
}
