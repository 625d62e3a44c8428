import { randomUUID } from "expo-crypto";
import { useState, useSyncExternalStore } from "react";

import { useShowToast } from "@/components/Toast";
import { useAsyncAction } from "@/components/useAsyncAction";
import type { SavedFrame } from "@/models/frame";
import { isMosaic } from "@/planning/mosaic";
import { useEntitlement } from "@/state/EntitlementContext";
import { useFrames } from "@/state/FramesContext";
import { useServices } from "@/state/ServicesContext";

import { createDraftStore, type DraftStore } from "./draftStore";
import { areDraftsEqual, SINGLE_PANEL_GRID, type FrameDraft } from "./frameDraft";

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
  const { isSubscriber } = useEntitlement();
  const showToast = useShowToast();
  const [firstDraft] = useState(createDraft);
  const [store] = useState(() => createDraftStore(firstDraft));
  const draft = useSyncExternalStore(store.subscribe, store.getCommittedDraft);
  const savedFrame = frames.find(({ id }) => id === draft.id);
  const baseline = savedFrame ?? firstDraft;

  const [saveDraft, isSaving] = useAsyncAction(async () => {
    await saveFrame({ ...draft, savedAt: new Date(clock.getNowMs()).toISOString() });
    showToast({ message: "Saved. You will find it in the Plan tab." });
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
