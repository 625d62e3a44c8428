import { useCallback, useMemo } from "react";

import type { Night } from "@/astronomy/night";
import type { Dso } from "@/models/dso";
import type { TargetScore } from "@/models/targetScore";
import type { Horizon } from "@/planning/horizon";
import { computeFieldOfView } from "@/planning/optics";
import { rankTargets, rankTargetsInChunks, type ScoringConditions } from "@/planning/ranking";
import { matchesFilters, type TargetFilters } from "@/planning/targetFilters";
import { createVerdictContext, type VerdictContext } from "@/planning/verdicts";
import { useCatalog } from "@/state/CatalogContext";
import { useRigs } from "@/state/RigsContext";
import { useRequiredAsyncResult } from "@/state/useAsyncResult";
import { useScoringConditions } from "@/state/useScoringConditions";
import { runInChunks } from "@/utils/runInChunks";

/** "top" lists the featured objects that have usable time; "all" lists the user's whole tier. */
export type ListScope = "top" | "all";

/** Carries the night and horizon that it was scored for, so that a card never mixes two rankings. */
export interface ListedTarget {
  dso: Dso;
  score: TargetScore;
  night: Night;
  horizon: Horizon;
  /** Set when `score` covers only the window from this instant on. */
  startMs?: number;
  verdictContext: VerdictContext;
}

export interface TargetList {
  targets: ListedTarget[];
  /** The number of targets before the filters. */
  unfilteredCount: number;
  /** True while the "all" scope shows its previous list or the top targets instead of its result. */
  isProvisional?: boolean;
}

/** Returns the targets among `scores` that pass the filters, in the same order. */
type TargetSelector = (scores: TargetScore[]) => ListedTarget[];

function useTargetSelector(conditions: ScoringConditions, filters: TargetFilters): TargetSelector {
  const { findObject } = useCatalog();
  const { activeRig } = useRigs();
  return useMemo(() => {
    const { night, horizon, bortle, startMs } = conditions;
    const verdictContext = createVerdictContext(night, bortle, startMs);
    const context = { fieldOfView: activeRig && computeFieldOfView(activeRig), verdictContext };
    return (scores) =>
      scores.flatMap((score) => {
        const dso = findObject(score.dsoId);
        return dso && matchesFilters(dso, score, filters, context)
          ? [{ dso, score, night, horizon, startMs, verdictContext }]
          : [];
      });
  }, [activeRig, conditions, filters, findObject]);
}

/** The featured objects rank well within a frame, so they do so in the render that needs them. */
function useTopTargets(
  conditions: ScoringConditions,
  selectTargets: TargetSelector,
  isEnabled: boolean,
): TargetList | undefined {
  const { featuredObjects: objects } = useCatalog();
  const scores = useMemo(() => {
    if (!isEnabled || objects.length === 0) return undefined;
    return rankTargets({ ...conditions, objects }).filter(({ status }) => status === "usable");
  }, [conditions, isEnabled, objects]);
  return useMemo(
    () => scores && { targets: selectTargets(scores), unfilteredCount: scores.length },
    [scores, selectTargets],
  );
}

/** Ranks and filters in the background. Until a run ends, the previous list stays. */
function useAllTargets(
  conditions: ScoringConditions,
  selectTargets: TargetSelector,
  isEnabled: boolean,
): TargetList | undefined {
  const { objects, isComplete } = useCatalog();
  const { horizon } = conditions;
  // A new identity invalidates the previous list: after a change of site, horizon or scope.
  const cacheKey = useMemo(() => ({ horizon, isEnabled }), [horizon, isEnabled]);

  const rankObjects = useCallback(
    (signal: AbortSignal) => rankTargetsInChunks({ ...conditions, objects }, { signal }),
    [conditions, objects],
  );
  const { value: scores } = useRequiredAsyncResult(isEnabled && isComplete ? rankObjects : null);

  const filterScores = useMemo(() => {
    if (!scores) return null;
    return async (signal: AbortSignal) => {
      const targets = await runInChunks(scores, selectTargets, { signal });
      return { cacheKey, targets, unfilteredCount: scores.length };
    };
  }, [cacheKey, scores, selectTargets]);
  const { value, latestValue: list } = useRequiredAsyncResult(filterScores);

  return list?.cacheKey === cacheKey ? { ...list, isProvisional: list !== value } : undefined;
}

/** Returns the ranked, filtered list, or `undefined` while it is first computed. */
export function useTargetList(scope: ListScope, filters: TargetFilters): TargetList | undefined {
  const conditions = useScoringConditions();
  const selectTargets = useTargetSelector(conditions, filters);
  const allTargets = useAllTargets(conditions, selectTargets, scope === "all");
  const topTargets = useTopTargets(conditions, selectTargets, allTargets === undefined);
  if (scope === "top") return topTargets;
  return allTargets ?? (topTargets && { ...topTargets, isProvisional: true });
}
