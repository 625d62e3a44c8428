import { useMemo } from "react";

import { filterObjectsByTier } from "@/catalog/tiers";
import type { Dso } from "@/models/dso";
import { isMoonBright, toleratesMoonlight } from "@/planning/brightMoon";
import {
  findAvailableIntervals,
  findBlockingConstraint,
  type ScheduleConditions,
} from "@/planning/nightSchedule";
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
  /** True when the user's tier includes an open project or a favourite. */
  hasOwnTargets: boolean;
  openProjectDsoIds: ReadonlySet<string>;
  createTarget(dso: Dso): PlannedTarget;
  /** The open projects and favourites that can have a block. */
  listOwnTargets(): Promise<PlannedTarget[]>;
  /** The featured objects that can have a block, best first, filtered for the rig and the Moon. */
  listTopTargets(): Promise<PlannedTarget[]>;
}

/** Returns the preferred `targets`, or all of them if none is preferred. */
function preferTargets(
  targets: PlannedTarget[],
  isPreferred: (dso: Dso) => boolean,
): PlannedTarget[] {
  const preferredTargets = targets.filter(({ dso }) => isPreferred(dso));
  return preferredTargets.length > 0 ? preferredTargets : targets;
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
    const createTarget = (dso: Dso): PlannedTarget => createPlannedTarget(dso, frames, projects);

    function listObjectsInTier(records: { dsoId: string }[]): readonly Dso[] {
      const objects = new Set(records.flatMap(({ dsoId }) => findObject(dsoId) ?? []));
      return filterObjectsByTier([...objects], isSubscriber);
    }

    function listSchedulableTargets(objects: readonly Dso[]): Promise<PlannedTarget[]> {
      return runInChunks(objects, (batch) =>
        batch.map(createTarget).filter((target) => !findBlockingConstraint(conditions, target)),
      );
    }

    const openProjects = projects.filter((project) => !project.finishedAt);
    const ownObjects = listObjectsInTier([...openProjects, ...favourites]);
    return {
      hasOwnTargets: ownObjects.length > 0,
      openProjectDsoIds: new Set(openProjects.map(({ dsoId }) => dsoId)),
      createTarget,
      listOwnTargets: () => listSchedulableTargets(ownObjects),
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
        const targets = await listSchedulableTargets(listObjectsInTier(scores));
        const fieldOfView = activeRig && computeFieldOfView(activeRig);
        const fittingTargets = fieldOfView
          ? preferTargets(targets, (dso) => fitsFieldOfView(dso, fieldOfView))
          : targets;
        return isMoonBright(night, findAvailableIntervals(conditions))
          ? preferTargets(fittingTargets, toleratesMoonlight)
          : fittingTargets;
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
