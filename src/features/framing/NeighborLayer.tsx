import { useMemo, type ReactNode } from "react";

import { findNeighbors } from "@/catalog/neighbors";
import type { Dso } from "@/models/dso";
import { DeepSkyLayer } from "@/renderer/layers/DeepSkyLayer";
import { useCatalog } from "@/state/CatalogContext";

/** Faint objects show only in narrow views, so distant ones would just take time to prepare. */
const FAINT_NEIGHBOR_RADIUS_DEG = 8;

function listOtherObjects(objects: readonly Dso[], dso: Dso): Dso[] {
  const neighbors = new Set(findNeighbors(objects, dso, FAINT_NEIGHBOR_RADIUS_DEG));
  return objects.filter(
    (other) => other.id !== dso.id && (other.tier === "free" || neighbors.has(other)),
  );
}

/** Symbols and names for the objects around `dso`. */
export function NeighborLayer({ dso }: { dso: Dso }): ReactNode {
  const { objects } = useCatalog();
  const otherObjects = useMemo(() => listOtherObjects(objects, dso), [objects, dso]);
  return <DeepSkyLayer objects={otherObjects} />;
}
