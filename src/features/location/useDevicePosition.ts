import { useEffect, useRef, useState } from "react";

import type { SiteDraft } from "@/models/site";
import type { LocationFailure } from "@/services/location";
import { useDatabases } from "@/state/DatabasesContext";
import { useServices } from "@/state/ServicesContext";

import { createDraftFromPosition } from "./siteDrafts";

interface DevicePositionRequest {
  isPending: boolean;
  /** Why the most recent request gave no position. */
  failure: LocationFailure | null;
  requestPosition(): Promise<void>;
  /** Discards the pending result, so that a late fix cannot replace a place chosen meanwhile. */
  cancelRequest(): void;
}

/** Asks the phone for its position on demand, and passes it to `onDraft` as a site draft. */
export function useDevicePosition(onDraft: (draft: SiteDraft) => void): DevicePositionRequest {
  const { location } = useServices();
  const { placesDatabase } = useDatabases();
  const [isPending, setIsPending] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function requestPosition(): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsPending(true);

    const result = await location.requestPosition();
    const draft =
      result.status === "found" &&
      (await createDraftFromPosition(placesDatabase, result.position, result.elevationM));
    if (signal.aborted) return;

    setIsPending(false);
    setFailure(result.status === "found" ? null : result.status);
    if (draft) onDraft(draft);
  }

  function cancelRequest(): void {
    controllerRef.current?.abort();
    setIsPending(false);
  }

  return { isPending, failure, requestPosition, cancelRequest };
}
