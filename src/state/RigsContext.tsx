import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { Rig } from "@/models/rig";
import * as repository from "@/storage/rigRepository";

import { createRequiredContext } from "./createRequiredContext";
import { useUserRecords } from "./useUserRecords";

interface RigsState {
  rigs: readonly Rig[];
  /** `undefined` only while there are no rigs. */
  activeRig: Rig | undefined;
  saveRig(rig: Rig): Promise<void>;
  activateRig(rigId: string): Promise<void>;
  deleteRig(rigId: string): Promise<void>;
}

const [RigsContext, useRigs] = createRequiredContext<RigsState>("Rigs");
export { useRigs };

export function RigsProvider({ children }: PropsWithChildren): ReactNode {
  const [rigs, applyWrite] = useUserRecords(repository.listRigs);

  const state = useMemo<RigsState | undefined>(
    () =>
      rigs && {
        rigs,
        activeRig: rigs.find((rig) => rig.isActive) ?? rigs[0],
        saveRig: (rig) => applyWrite((database) => repository.saveRig(database, rig)),
        activateRig: (rigId) => applyWrite((database) => repository.activateRig(database, rigId)),
        deleteRig: (rigId) => applyWrite((database) => repository.deleteRig(database, rigId)),
      },
    [rigs, applyWrite],
  );

  return state && <RigsContext value={state}>{children}</RigsContext>;
}
