import type { ReactNode } from "react";

import { LockedScreen } from "@/components/LockedScreen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { UniverseView } from "@/features/universe/UniverseView";
import type { StackScreenProps } from "@/navigation/routes";
import { useEntitlement } from "@/state/EntitlementContext";

export function UniverseScreen({ navigation }: StackScreenProps<"Universe">): ReactNode {
  return useEntitlement().isSubscriber ? (
    <UniverseView onSelectObject={({ id }) => navigation.navigate("ObjectDetail", { dsoId: id })} />
  ) : (
    <LockedScreen
      header={<ScreenHeader title="Universe view" hasBackButton />}
      label="Universe view"
      icon="infinite-outline"
      message="Universe view lays the catalogue out in 3D, from the Sun’s neighbourhood to the distant galaxies."
    />
  );
}
