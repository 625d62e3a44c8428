import { useState } from "react";

import { isInTier } from "@/catalog/tiers";
import type { SkyTarget } from "@/models/skyTarget";
import { useCatalog } from "@/state/CatalogContext";
import { useEntitlement } from "@/state/EntitlementContext";

/** Holds the target that the arrow leads to. A pro object is hidden while the user has no subscription. */
export function useSelectedTarget(
  initialDsoId: string | undefined,
): [SkyTarget | null, (target: SkyTarget | null) => void] {
  const { findObject } = useCatalog();
  const { isSubscriber } = useEntitlement();
  const [target, setTarget] = useState<SkyTarget | null>(() => {
    const dso = initialDsoId && findObject(initialDsoId);
    return dso ? { kind: "dso", dso } : null;
  });
  const isLocked = target?.kind === "dso" && !isInTier(target.dso, isSubscriber);
  return [isLocked ? null : target, setTarget];
}
