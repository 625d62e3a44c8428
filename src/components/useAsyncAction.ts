import { useState } from "react";

import { useGuardedAction } from "./useGuardedAction";

/**
 * Like `useGuardedAction`, for a component that shows a busy state. It renders again when `action`
 * starts and when it ends.
 *
 * @returns The wrapped action, and whether it is running.
 */
export function useAsyncAction<Parameters extends unknown[]>(
  action: (...parameters: Parameters) => Promise<unknown>,
  failureMessage?: string,
): [(...parameters: Parameters) => Promise<void>, boolean] {
  const [isRunning, setIsRunning] = useState(false);
  const runAction = useGuardedAction(async (...parameters: Parameters) => {
    setIsRunning(true);
    try {
      await action(...parameters);
    } finally {
      setIsRunning(false);
    }
  }, failureMessage);
  return [runAction, isRunning];
}
