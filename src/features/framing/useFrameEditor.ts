import { randomUUID } from "expo-crypto";
import { useState, useSyncExternalStore } from "react";

import { useShowToast } from "@/components/Toast";
import { useAsyncAction } from "@/components/useAsyncAction";
import type { SavedFrame } from "@/models/frame";
import { isMosaic, SINGLE_PANEL_GRID } from "@/planning/mosaic";
import { useEntitlement } from "@/state/EntitlementContext";
import { useFrames } from "@/state/FramesContext";
import { useProjects } from "@/state/ProjectsContext";
import { useServices } from "@/state/ServicesContext";

import { createDraftStore, type DraftStore } from "./draftStore";
import { areDraftsEqual, type FrameDraft } from "./frameDraft";

export interface FrameEditor {
  store: DraftStore;
  /** The committed draft. */
  draft: FrameDraft;
  /** The stored version of the draft; `undefined` before its first save. */
  savedFrame: SavedFrame | undefined;
  hasUnsavedChanges: boolean;
  /** True for a mosaic without a subscription. */
  isReadOnly: boolean;
  isSaving: boolean;
  saveDraft(): Promise<void>;
  /** Continues with a new single frame at the same pose. A saved mosaic stays as it is. */
  copyAsSingleFrame(): void;
}

/** Edits one frame for the component's lifetime. `createDraft` is called once. */
export function useFrameEditor(createDraft: () => FrameDraft): FrameEditor {
  const { clock } = useServices();
  const { frames, saveFrame } = useFrames();
  const { projects } = useProjects();
  const { isSubscriber } = useEntitlement();
  const showToast = useShowToast();
  const [firstDraft] = useState(createDraft);
  const [store] = useState(() => createDraftStore(firstDraft));
  const draft = useSyncExternalStore(store.subscribe, store.getCommittedDraft);
  const savedFrame = frames.find(({ id }) => id === draft.id);
  const baseline = savedFrame ?? firstDraft;

  const [saveDraft, isSaving] = useAsyncAction(async () => {
    // A project logs hours by panel number, so the frame that it uses must keep its grid.
    const needsCopy = projects.some(
      ({ frameId, mosaicCols, mosaicRows }) =>
        frameId === draft.id &&
        (mosaicCols !== draft.mosaicCols || mosaicRows !== draft.mosaicRows),
    );
    const id = needsCopy ? randomUUID() : draft.id;
    await saveFrame({ ...draft, id, savedAt: new Date(clock.getNowMs()).toISOString() });
    store.commitChanges({ id });
    showToast({
      message: needsCopy
        ? "Saved as a new frame. Your project keeps its own panels."
        : "Saved to the Plan tab",
    });
  });

  return {
    store,
    draft,
    savedFrame,
    hasUnsavedChanges: !areDraftsEqual(draft, baseline),
    isReadOnly: !isSubscriber && (isMosaic(draft) || isMosaic(savedFrame ?? draft)),
    isSaving,
    saveDraft,
    copyAsSingleFrame: () => store.commitChanges({ id: randomUUID(), ...SINGLE_PANEL_GRID }),
  };
}
