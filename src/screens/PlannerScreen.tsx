import type { ReactNode } from "react";

import { LockedScreen } from "@/components/LockedScreen";
import { PendingObjectScreen } from "@/components/PendingObjectScreen";
import { PlannerHeader } from "@/features/planner/PlannerHeader";
import { YearPlanner } from "@/features/planner/YearPlanner";
import type { StackScreenProps } from "@/navigation/routes";
import { useCatalog } from "@/state/CatalogContext";
import { useEntitlement } from "@/state/EntitlementContext";

export function PlannerScreen({ navigation, route }: StackScreenProps<"Planner">): ReactNode {
  const { dsoId } = route.params;
  const dso = useCatalog().findObject(dsoId);
  const { isSubscriber } = useEntitlement();
  if (!dso) return <PendingObjectScreen dsoId={dsoId} />;

  return isSubscriber ? (
    <YearPlanner
      key={dsoId}
      dso={dso}
      onSelectTarget={({ id }) => navigation.setParams({ dsoId: id })}
    />
  ) : (
    <LockedScreen
      header={<PlannerHeader dso={dso} />}
      label="Twelve-month planner"
      icon="calendar-outline"
      message="The planner finds a target’s best months and its usable hours on every night of the year."
    />
  );
}
