import { useCallback } from "react";

import type { PermissionResult } from "@/services/permission";
import { useServices } from "@/state/ServicesContext";
import { useAsyncResult } from "@/state/useAsyncResult";

export type MotionAccess = PermissionResult | "checking" | "unavailable";

/** Asks whenever `isVisible` becomes true, so a change in the system settings applies on return. */
export function useMotionAccess(isVisible: boolean): [MotionAccess, requestAgain: () => void] {
  const { motion } = useServices();
  const requestAccess = useCallback(
    async (): Promise<MotionAccess> =>
      (await motion.isAvailable()) ? motion.requestPermission() : "unavailable",
    [motion],
  );
  const { latestValue, error, retryTask } = useAsyncResult(isVisible ? requestAccess : null);
  return [error ? "unavailable" : (latestValue ?? "checking"), retryTask];
}
