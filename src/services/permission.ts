import type { PermissionResponse } from "expo";

/** "blocked" is a denial that only the system settings can reverse. */
export type PermissionResult = "granted" | "denied" | "blocked";

export function convertPermissionResponse(response: PermissionResponse): PermissionResult {
  if (response.granted) return "granted";
  return response.canAskAgain ? "denied" : "blocked";
}
