import { useMemo } from "react";

import { isInTier } from "@/catalog/tiers";
import type { EquatorialPosition } from "@/models/coordinates";
import type { Dso } from "@/models/dso";
import type { SavedFrame } from "@/models/frame";
import type { ProjectWithLog } from "@/models/project";
import { getFrameCenter } from "@/planning/framePose";
import { computeVisibility } from "@/planning/visibility";
import { useCatalog } from "@/state/CatalogContext";
import { useEntitlement } from "@/state/EntitlementContext";
import { useFavourites } from "@/state/FavouritesContext";
import { useFrames } from "@/state/FramesContext";
import { useProjects } from "@/state/ProjectsContext";
import { useScoringConditions } from "@/state/useScoringConditions";
import { intersectIntervals, sumDurationHours } from "@/utils/intervals";

/** A project, a saved frame or, with neither, a favourite. */
export interface SavedItem {
  key: string;
  dso: Dso;
  project?: ProjectWithLog;
  frame?: SavedFrame;
  /** On the selected night, over the same time that Tonight ranks. */
  usableHours: number;
}

export type SavedItemGroups = Record<
  "projects" | "frames" | "favourites" | "finishedProjects",
  SavedItem[]
>;

function sortByUsableHours(items: SavedItem[]): SavedItem[] {
  return items.sort((a, b) => b.usableHours - a.usableHours);
}

/** Returns what the user has saved. Targets with the most usable time come first. */
export function useSavedItems(): SavedItemGroups {
  const { findObject } = useCatalog();
  const { isSubscriber } = useEntitlement();
  const { favourites } = useFavourites();
  const { frames } = useFrames();
  const { projects } = useProjects();
  const { night, horizon, startMs = -Infinity } = useScoringConditions();

  return useMemo(() => {
    function createItem(
      dsoId: string,
      fields: Pick<SavedItem, "key" | "project" | "frame">,
      center?: EquatorialPosition,
    ): SavedItem[] {
      const dso = findObject(dsoId);
      if (!dso) return [];
      const { usableIntervals } = computeVisibility(center ?? dso, night, horizon);
      const usableHours = sumDurationHours(
        intersectIntervals(usableIntervals, [{ startMs, endMs: Infinity }]),
      );
      return [{ ...fields, dso, usableHours }];
    }

    const projectItems = projects.flatMap((project) =>
      createItem(project.dsoId, { key: `project ${project.id}`, project }),
    );
    const frameItems = frames.flatMap((frame) =>
      createItem(frame.dsoId, { key: `frame ${frame.id}`, frame }, getFrameCenter(frame)),
    );
    const favouriteItems = favourites
      .flatMap(({ dsoId }) => createItem(dsoId, { key: `favourite ${dsoId}` }))
      .filter(({ dso }) => isInTier(dso, isSubscriber));
    return {
      projects: sortByUsableHours(projectItems.filter(({ project }) => !project?.finishedAt)),
      frames: sortByUsableHours(frameItems),
      favourites: sortByUsableHours(favouriteItems),
      finishedProjects: projectItems.filter(({ project }) => project?.finishedAt),
    };
  }, [favourites, findObject, frames, horizon, isSubscriber, night, projects, startMs]);
}
