import { useMemo } from "react";

import { filterObjectsByTier } from "@/catalog/tiers";
import type { Dso } from "@/models/dso";
import { findBlockingConstraint, type ScheduleConditions } from "@/planning/nightSchedule";
import { computeFieldOfView } from "@/planning/optics";
import { rankTargetsInChunks } from "@/planning/ranking";
import { fitsFieldOfView } from "@/planning/rigFit";
import { useCatalog } from "@/state/CatalogContext";
import { useEntitlement } from "@/state/EntitlementContext";
import { useFavourites } from "@/state/FavouritesContext";
import { useForecast } from "@/state/ForecastContext";
import { useFrames } from "@/state/FramesContext";
import { useActiveSite } from "@/state/NightContext";
import { useProjects } from "@/state/ProjectsContext";
import { useRigs } from "@/state/RigsContext";
import { runInChunks } from "@/utils/runInChunks";

import { createPlannedTarget, type PlannedTarget } from "./plannedTarget";

interface TargetSources {
  hasOwnTargets: boolean;
  createTarget(dso: Dso): PlannedTarget;
  /** The open projects and favourites that can have a block. */
  listOwnTargets(): Promise<PlannedTarget[]>;
  /** The featured objects that can have a block, best first; those that fit the rig if any does. */
  listTopTargets(): Promise<PlannedTarget[]>;
}

export function useTargetSources(conditions: ScheduleConditions): TargetSources {
  const { bortle } = useActiveSite().site;
  const { featuredObjects, findObject } = useCatalog();
  const { isSubscriber } = useEntitlement();
  const { favourites } = useFavourites();
  const { scoringHours: forecastHours } = useForecast();
  const { frames } = useFrames();
  const { projects } = useProjects();
  const { activeRig } = useRigs();

  return useMemo(() => {
    const ownRecords = [...projects.filter((project) => !project.finishedAt), ...favourites];
    const createTarget = (dso: Dso): PlannedTarget => createPlannedTarget(dso, frames, projects);

    function listSchedulableTargets(records: { dsoId: string }[]): Promise<PlannedTarget[]> {
      const objects = [...new Set(records.flatMap(({ dsoId }) => findObject(dsoId) ?? []))];
      return runInChunks(filterObjectsByTier(objects, isSubscriber), (batch) =>
        batch.map(createTarget).filter((target) => !findBlockingConstraint(conditions, target)),
      );
    }

    return {
      hasOwnTargets: ownRecords.length > 0,
      createTarget,
      listOwnTargets: () => listSchedulableTargets(ownRecords),
      async listTopTargets() {
        const { night, horizon, nowMs: startMs } = conditions;
        const scores = await rankTargetsInChunks({
          objects: featuredObjects,
          night,
          horizon,
          bortle,
          forecastHours,
          startMs,
        });
        const targets = await listSchedulableTargets(scores);
        const fittingTargets = targets.filter(
          ({ dso }) => activeRig && fitsFieldOfView(dso, computeFieldOfView(activeRig)),
        );
        return fittingTargets.length > 0 ? fittingTargets : targets;
      },
    };
  }, [
    activeRig,
    bortle,
    conditions,
    favourites,
    featuredObjects,
    findObject,
    forecastHours,
    frames,
    isSubscriber,
    projects,
  ]);
}
