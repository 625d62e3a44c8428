import type { ReactNode } from "react";

import { ListRow, RowGroup } from "@/components/ListRow";
import { useOpenFraming } from "@/components/useOpenFraming";
import { formatFieldOfView, formatRigFit } from "@/formats/rigText";
import type { Dso } from "@/models/dso";
import type { Rig } from "@/models/rig";
import { computeFieldOfView } from "@/planning/optics";
import { computeRigFit } from "@/planning/rigFit";
import { useRigs } from "@/state/RigsContext";

/** Framing opens at position angle 0, where an elongated target can need more panels than this. */
function describeBestFit(dso: Dso, rig: Rig): string {
  const fit = computeRigFit(dso, rig);
  const dependsOnAngle = fit.kind === "mosaic" && dso.paDeg !== undefined;
  return formatRigFit(fit) + (dependsOnAngle ? " at the best angle" : "");
}

/** How `dso` sits in the active rig's frame. Renders nothing without a rig. */
export function RigFitRow({ dso }: { dso: Dso }): ReactNode {
  const openFraming = useOpenFraming(dso.id);
  const { activeRig } = useRigs();
  return (
    activeRig && (
      <RowGroup>
        <ListRow
          icon="scan-outline"
          title={describeBestFit(dso, activeRig)}
          detail={`${activeRig.name} · ${formatFieldOfView(computeFieldOfView(activeRig))}`}
          onPress={openFraming}
        />
      </RowGroup>
    )
  );
}
