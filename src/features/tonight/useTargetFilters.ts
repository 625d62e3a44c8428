import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";

import { NO_ADVANCED_FILTERS, NO_FILTERS, type TargetFilters } from "@/planning/targetFilters";
import { useEntitlement } from "@/state/EntitlementContext";
import { useRigs } from "@/state/RigsContext";

export interface FilterControls {
  filters: TargetFilters;
  onChangeFilters(changes: Partial<TargetFilters>): void;
}

/** Holds the list's filters. One that needs a subscription or a rig is suspended while there is none. */
export function useTargetFilters(): FilterControls {
  const { isSubscriber } = useEntitlement();
  const hasRig = useRigs().activeRig !== undefined;
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);

  // "Fits my rig" opens the rig form when there is no rig. Returning without one cancels the filter.
  useFocusEffect(
    useCallback(() => {
      if (!hasRig)
        setChosenFilters((current) =>
          current.mustFitRig ? { ...current, mustFitRig: false } : current,
        );
    }, [hasRig]),
  );

  return useMemo(
    () => ({
      filters: {
        ...chosenFilters,
        ...(isSubscriber ? {} : NO_ADVANCED_FILTERS),
        mustFitRig: chosenFilters.mustFitRig && hasRig,
      },
      onChangeFilters: (changes) => setChosenFilters({ ...chosenFilters, ...changes }),
    }),
    [chosenFilters, hasRig, isSubscriber],
  );
}
