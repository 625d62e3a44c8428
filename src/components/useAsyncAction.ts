import { useRef, useState } from "react";

import { useShowToast } from "./Toast";

const SAVE_FAILURE_MESSAGE =
  "That could not be saved. Check that your phone has free space, then try again.";

/**
 * Wraps an asynchronous user action. A call is ignored while another is running, so a double tap
 * creates no duplicate, and a rejection shows `failureMessage` as a toast.
 *
 * @returns The wrapped action, which never rejects, and whether it is running.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  failureMessage: string = SAVE_FAILURE_MESSAGE,
): [(...parameters: Parameters) => Promise<void>, boolean] {
  const showToast = useShowToast();
  // State lags a render behind, so a second tap in the same frame is caught by the ref.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...parameters: Parameters): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action(...parameters);
    } catch {
      showToast({ message: failureMessage, icon: "alert-circle-outline", color: "bad" });
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
