import { useMemo, useState } from "react";
import { z } from "zod";

import { useGuardedAction } from "@/components/useGuardedAction";
import { NO_ADVANCED_FILTERS, NO_FILTERS, type TargetFilters } from "@/planning/targetFilters";
import { useEntitlement } from "@/state/EntitlementContext";
import { useRigs } from "@/state/RigsContext";
import { useStoredRecord } from "@/state/useStoredRecord";
import type { StoredRecord } from "@/storage/storedRecord";

/** Only this filter persists: the rig is the same every night, whereas the others are a night's choice. */
const RIG_FILTER_RECORD: StoredRecord<boolean> = {
  key: "mustFitRig",
  schema: z.boolean().catch(false),
};

export interface FilterControls {
  filters: TargetFilters;
  onChangeFilters(changes: Partial<TargetFilters>): void;
}

/** Holds the list's filters. One that needs a subscription or a rig is suspended while there is none. */
export function useTargetFilters(): FilterControls {
  const { isSubscriber } = useEntitlement();
  const hasRig = useRigs().activeRig !== undefined;
  const [chosenFilters, setChosenFilters] = useState(NO_FILTERS);
  const [mustFitRig = false, storeRigFilter] = useStoredRecord(RIG_FILTER_RECORD);
  const saveRigFilter = useGuardedAction(storeRigFilter);

  const filters = useMemo(
    () => ({
      ...chosenFilters,
      ...(isSubscriber ? {} : NO_ADVANCED_FILTERS),
      mustFitRig: mustFitRig && hasRig,
    }),
    [chosenFilters, hasRig, isSubscriber, mustFitRig],
  );

  function changeFilters(changes: Partial<TargetFilters>): void {
    setChosenFilters({ ...chosenFilters, ...changes });
    if (changes.mustFitRig !== undefined) void saveRigFilter(changes.mustFitRig);
  }

  return { filters, onChangeFilters: changeFilters };
}
