import { useRef } from "react";

import { useShowToast } from "./Toast";

const SAVE_FAILURE_MESSAGE =
  "That could not be saved. Check that your phone has free space, then try again.";

/**
 * Wraps an asynchronous user action. A call is ignored while another is running, so a double tap
 * creates no duplicate, and a rejection shows `failureMessage` as a toast.
 *
 * @returns The wrapped action, which never rejects.
 */
export function useGuardedAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  failureMessage: string = SAVE_FAILURE_MESSAGE,
): (...parameters: Parameters) => Promise<void> {
  const showToast = useShowToast();
  const isRunningRef = useRef(false);

  return async function runAction(...parameters) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      await action(...parameters);
    } catch {
      showToast({ message: failureMessage, icon: "alert-circle-outline", color: "bad" });
    } finally {
      isRunningRef.current = false;
    }
  };
}
