import type { ReactNode } from "react";

import { ListRow, RowGroup } from "@/components/ListRow";
import { useOpenFraming } from "@/components/useOpenFraming";
import { formatFieldOfView, formatRigFit } from "@/formats/rigText";
import type { Dso } from "@/models/dso";
import { computeFieldOfView } from "@/planning/optics";
import { computeRigFit } from "@/planning/rigFit";
import { useRigs } from "@/state/RigsContext";

/** How `dso` sits in the active rig's frame. Renders nothing without a rig. */
export function RigFitRow({ dso }: { dso: Dso }): ReactNode {
  const openFraming = useOpenFraming(dso.id);
  const { activeRig } = useRigs();
  return (
    activeRig && (
      <RowGroup>
        <ListRow
          icon="scan-outline"
          title={formatRigFit(computeRigFit(dso, activeRig))}
          detail={`${activeRig.name} · ${formatFieldOfView(computeFieldOfView(activeRig))}`}
          onPress={openFraming}
        />
      </RowGroup>
    )
  );
}
