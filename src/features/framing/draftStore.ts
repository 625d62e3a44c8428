import type { FramePose } from "@/planning/framePose";
import { createEmitter } from "@/utils/emitter";

import type { FrameDraft } from "./frameDraft";

/**
 * Holds the frame being edited, outside React. A gesture previews poses, which the sky draws at
 * once, and commits when it ends. The screen renders only for the committed draft.
 */
export interface DraftStore {
  getCommittedDraft(): FrameDraft;
  /** Includes the pose of a gesture in progress. */
  getLiveDraft(): FrameDraft;
  previewPose(changes: Partial<FramePose>): void;
  /** Commits the previewed pose together with `changes`. */
  commitChanges(changes?: Partial<FrameDraft>): void;
  /** Calls `listener` after every preview and commit. Returns the unsubscribe function. */
  subscribe(listener: () => void): () => void;
}

export function createDraftStore(initialDraft: FrameDraft): DraftStore {
  const { subscribe, notifyListeners } = createEmitter();
  let committedDraft = initialDraft;
  let liveDraft = initialDraft;

  function setLiveDraft(draft: FrameDraft): void {
    liveDraft = draft;
    notifyListeners();
  }

  return {
    getCommittedDraft: () => committedDraft,
    getLiveDraft: () => liveDraft,
    previewPose: (changes) => setLiveDraft({ ...liveDraft, ...changes }),
    commitChanges(changes) {
      committedDraft = { ...liveDraft, ...changes };
      setLiveDraft(committedDraft);
    },
    subscribe,
  };
}
