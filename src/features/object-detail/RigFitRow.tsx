import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";

import { ListRow, RowGroup } from "@/components/ListRow";
import { formatFieldOfView, formatRigFit } from "@/formats/rigText";
import type { Dso } from "@/models/dso";
import { computeFieldOfView } from "@/planning/optics";
import { computeRigFit } from "@/planning/rigFit";
import { useRigs } from "@/state/RigsContext";

/** How `dso` sits in the active rig's frame. Renders nothing without a rig. */
export function RigFitRow({ dso }: { dso: Dso }): ReactNode {
  const navigation = useNavigation();
  const { activeRig } = useRigs();
  return (
    activeRig && (
      <RowGroup>
        <ListRow
          icon="scan-outline"
          title={formatRigFit(computeRigFit(dso, activeRig))}
          detail={`${activeRig.name} · ${formatFieldOfView(computeFieldOfView(activeRig))}`}
          onPress={() => navigation.navigate("Framing", { dsoId: dso.id })}
        />
      </RowGroup>
    )
  );
}
