import type { Dso } from "@/models/dso";

/** Returns the objects that the user's tier includes. */
export function filterObjectsByTier(
  objects: readonly Dso[],
  isSubscriber: boolean,
): readonly Dso[] {
  return isSubscriber ? objects : objects.filter((dso) => dso.tier === "free");
}
