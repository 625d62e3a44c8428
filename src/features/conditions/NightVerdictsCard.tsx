import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { VerdictRows } from "@/components/VerdictRows";
import { computeNightVerdicts, createVerdictContext } from "@/planning/verdicts";
import { useScoringConditions } from "@/state/useScoringConditions";

export function NightVerdictsCard(): ReactNode {
  const { night, bortle, startMs } = useScoringConditions();
  const context = createVerdictContext(night, bortle, startMs);
  return (
    <Card>
      <VerdictRows verdicts={computeNightVerdicts(context)} />
      <AppText variant="caption">
        For a typical nebula, high in a clear Bortle {bortle} sky.
      </AppText>
    </Card>
  );
}
