import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from "react";

import { filterObjectsByTier } from "@/catalog/tiers";
import type { Dso } from "@/models/dso";
import { loadAllObjects, loadFeaturedObjects } from "@/storage/catalogRepository";

import { createRequiredContext } from "./createRequiredContext";
import { useDatabases } from "./DatabasesContext";
import { useEntitlement } from "./EntitlementContext";
import { useRequiredAsyncResult } from "./useAsyncResult";

interface CatalogState {
  /** Empty until loaded. The featured objects load first. */
  featuredObjects: readonly Dso[];
  /** Every object of the user's tier; the featured ones until `isComplete`. */
  objects: readonly Dso[];
  isComplete: boolean;
  /** Looks in every tier, because user data may refer to a pro object after a lapse. */
  findObject(dsoId: string): Dso | undefined;
}

const NO_OBJECTS: readonly Dso[] = [];

const FeaturedObjectsContext = createContext(NO_OBJECTS);
const [CatalogContext, useCatalog] = createRequiredContext<CatalogState>("Catalog");
export { useCatalog };

export function FeaturedObjectsProvider({ children }: PropsWithChildren): ReactNode {
  const { catalogDatabase } = useDatabases();
  const { value = NO_OBJECTS } = useRequiredAsyncResult(
    useCallback(() => loadFeaturedObjects(catalogDatabase), [catalogDatabase]),
  );
  return <FeaturedObjectsContext value={value}>{children}</FeaturedObjectsContext>;
}

export function CatalogProvider({ children }: PropsWithChildren): ReactNode {
  const { catalogDatabase } = useDatabases();
  const { isSubscriber } = useEntitlement();
  const featuredObjects = useContext(FeaturedObjectsContext);
  const { value: allObjects } = useRequiredAsyncResult(
    useCallback(() => loadAllObjects(catalogDatabase), [catalogDatabase]),
  );

  const state = useMemo<CatalogState>(() => {
    const loadedObjects = allObjects ?? featuredObjects;
    const objectsById = new Map<string, Dso>();
    for (const dso of loadedObjects) objectsById.set(dso.id, dso);
    return {
      featuredObjects,
      objects: filterObjectsByTier(loadedObjects, isSubscriber),
      isComplete: allObjects !== undefined,
      findObject: (dsoId) => objectsById.get(dsoId),
    };
  }, [allObjects, featuredObjects, isSubscriber]);

  return <CatalogContext value={state}>{children}</CatalogContext>;
}
