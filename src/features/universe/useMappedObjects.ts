import { useMemo } from "react";

import { mapObjects, type MappedObject } from "@/astronomy/universeMap";
import { useCatalog } from "@/state/CatalogContext";
import { useRequiredAsyncResult, type AsyncTask } from "@/state/useAsyncResult";
import { runInChunks } from "@/utils/runInChunks";

/** Returns every catalogue object that has a distance, or `undefined` until all are positioned. */
export function useMappedObjects(): readonly MappedObject[] | undefined {
  const { objects, isComplete } = useCatalog();
  const task = useMemo<AsyncTask<MappedObject[]> | null>(
    () => (isComplete ? (signal) => runInChunks(objects, mapObjects, { signal }) : null),
    [objects, isComplete],
  );
  return useRequiredAsyncResult(task).value;
}
