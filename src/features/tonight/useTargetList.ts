import { useCallback } from "react";

import type { Night } from "@/astronomy/night";
import type { Dso } from "@/models/dso";
import type { TargetScore } from "@/models/targetScore";
import { computeFieldOfView } from "@/planning/optics";
import { rankTargetsInChunks } from "@/planning/ranking";
import { matchesFilters, type TargetFilters } from "@/planning/targetFilters";
import { createVerdictContext, type VerdictContext } from "@/planning/verdicts";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";
import { useRigs } from "@/state/RigsContext";
import { useRequiredAsyncResult } from "@/state/useAsyncResult";
import { useScoringConditions } from "@/state/useScoringConditions";
import { runInChunks } from "@/utils/runInChunks";

/** "top" lists the featured objects that have usable time; "all" lists the user's whole tier. */
export type ListScope = "top" | "all";

/** Carries the night that it was scored for, so that a card never mixes two nights. */
export interface ListedTarget {
  dso: Dso;
  score: TargetScore;
  night: Night;
  /** Set when `score` covers only the window from this instant on. */
  startMs?: number;
  verdictContext: VerdictContext;
}

export interface TargetList {
  date: string;
  targets: ListedTarget[];
  /** The number of targets before the filters. */
  unfilteredCount: number;
}

/**
 * Ranks and filters in the background. Until a run ends, the previous list stays if it is for the
 * same site and scope; otherwise the result is `undefined`.
 */
export function useTargetList(scope: ListScope, filters: TargetFilters): TargetList | undefined {
  const siteId = useActiveSite().site.id;
  const conditions = useScoringConditions();
  const catalog = useCatalog();
  const { activeRig } = useRigs();
  const objects = scope === "top" ? catalog.featuredObjects : catalog.objects;
  const isLoaded = scope === "top" ? objects.length > 0 : catalog.isComplete;
  const { findObject } = catalog;

  const rankObjects = useCallback(
    async (signal: AbortSignal) => {
      const scores = await rankTargetsInChunks({ ...conditions, objects }, { signal });
      return scope === "top" ? scores.filter(({ status }) => status === "usable") : scores;
    },
    [conditions, objects, scope],
  );
  const { value: scores } = useRequiredAsyncResult(isLoaded ? rankObjects : null);

  const filterScores = useCallback(
    async (signal: AbortSignal) => {
      const { night, bortle, startMs } = conditions;
      const verdictContext = createVerdictContext(night, bortle, startMs);
      const context = { fieldOfView: activeRig && computeFieldOfView(activeRig), verdictContext };

      function selectTarget(score: TargetScore): ListedTarget[] {
        const dso = findObject(score.dsoId);
        return dso && matchesFilters(dso, score, filters, context)
          ? [{ dso, score, night, startMs, verdictContext }]
          : [];
      }

      const targets = await runInChunks(scores ?? [], (batch) => batch.flatMap(selectTarget), {
        signal,
      });
      return { siteId, scope, date: night.date, targets, unfilteredCount: scores?.length ?? 0 };
    },
    [activeRig, conditions, filters, findObject, scope, scores, siteId],
  );
  const { latestValue: list } = useRequiredAsyncResult(scores ? filterScores : null);

  return list?.siteId === siteId && list.scope === scope ? list : undefined;
}
