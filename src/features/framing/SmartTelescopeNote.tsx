import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { useRigs } from "@/state/RigsContext";
import { findSmartTelescope } from "@/storage/equipmentPresets";

import { findMatchingRig, type RigField } from "./frameDraft";

/** Says that the position angle may not apply. Renders nothing unless the rig is a smart telescope. */
export function SmartTelescopeNote({ field }: { field: RigField }): ReactNode {
  const rig = findMatchingRig(field, useRigs().rigs);
  const smartTelescope = rig && findSmartTelescope(rig);
  return (
    smartTelescope && (
      <AppText variant="caption">
        The {smartTelescope.model}’s camera is built in. Its frame is this size, but may lie at
        another angle.
      </AppText>
    )
  );
}
