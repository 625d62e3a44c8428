import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { PendingObjectScreen } from "@/components/PendingObjectScreen";
import { AltitudeCard } from "@/features/object-detail/AltitudeCard";
import { CatalogCard } from "@/features/object-detail/CatalogCard";
import { DetailLayout } from "@/features/object-detail/DetailLayout";
import { ImageCredit } from "@/features/object-detail/ImageCredit";
import { KeyFacts } from "@/features/object-detail/KeyFacts";
import { RigFitRow } from "@/features/object-detail/RigFitRow";
import { ScoreCard } from "@/features/object-detail/ScoreCard";
import { VerdictCard } from "@/features/object-detail/VerdictCard";
import { ObjectProjectCard } from "@/features/projects/ObjectProjectCard";
import type { StackScreenProps } from "@/navigation/routes";
import { scoreTarget } from "@/planning/ranking";
import { useCatalog } from "@/state/CatalogContext";
import { useScoringConditions } from "@/state/useScoringConditions";

export function ObjectDetailScreen({ route }: StackScreenProps<"ObjectDetail">): ReactNode {
  const { dsoId } = route.params;
  const dso = useCatalog().findObject(dsoId);
  const conditions = useScoringConditions();
  if (!dso) return <PendingObjectScreen dsoId={dsoId} />;

  const score = scoreTarget(dso, conditions);
  return (
    <DetailLayout dso={dso} score={score?.status === "belowHorizon" ? undefined : score?.score}>
      <ImageCredit dso={dso} />
      <KeyFacts dso={dso} usableHours={score?.hoursInWindow ?? 0} />
      <AltitudeCard dso={dso} />
      {score ? (
        <>
          <ScoreCard dso={dso} score={score} />
          <VerdictCard dso={dso} score={score} />
        </>
      ) : (
        <Notice
          icon="sunny-outline"
          color="caution"
          message="It stays too light on this night, so there is no score."
        />
      )}
      <RigFitRow dso={dso} />
      <ObjectProjectCard dso={dso} />
      <CatalogCard dso={dso} />
    </DetailLayout>
  );
}
