import { useCallback } from "react";

import { createSearchIndex, type SearchIndex } from "@/catalog/search";
import type { Dso } from "@/models/dso";
import { runInChunks } from "@/utils/runInChunks";

import { useCatalog } from "./CatalogContext";
import { useRequiredAsyncResult } from "./useAsyncResult";

const indexesByObjects = new WeakMap<readonly Dso[], Promise<SearchIndex<Dso>>>();

function getSearchIndex(objects: readonly Dso[]): Promise<SearchIndex<Dso>> {
  const index = indexesByObjects.get(objects) ?? runInChunks(objects, createSearchIndex);
  indexesByObjects.set(objects, index);
  return index;
}

/** Returns the search index of the user's tier, built once and shared; `undefined` until then. */
export function useSearchIndex(): SearchIndex<Dso> | undefined {
  const { objects } = useCatalog();
  return useRequiredAsyncResult(useCallback(() => getSearchIndex(objects), [objects])).value;
}
