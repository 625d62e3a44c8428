import { useMemo, type PropsWithChildren, type ReactNode } from "react";

import type { SavedFrame } from "@/models/frame";
import * as repository from "@/storage/frameRepository";

import { createRequiredContext } from "./createRequiredContext";
import { useUserRecords } from "./useUserRecords";

interface FramesState {
  frames: readonly SavedFrame[];
  saveFrame(frame: SavedFrame): Promise<void>;
  deleteFrame(frameId: string): Promise<void>;
}

const [FramesContext, useFrames] = createRequiredContext<FramesState>("Frames");
export { useFrames };

export function FramesProvider({ children }: PropsWithChildren): ReactNode {
  const [frames, applyWrite] = useUserRecords(repository.listFrames);

  const state = useMemo<FramesState | undefined>(
    () =>
      frames && {
        frames,
        saveFrame: (frame) => applyWrite((database) => repository.saveFrame(database, frame)),
        deleteFrame: (frameId) =>
          applyWrite((database) => repository.deleteFrame(database, frameId)),
      },
    [frames, applyWrite],
  );

  return state && <FramesContext value={state}>{children}</FramesContext>;
}
