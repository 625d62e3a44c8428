import type { Dso } from "@/models/dso";

export function isInTier(dso: Dso, isSubscriber: boolean): boolean {
  return isSubscriber || dso.tier === "free";
}

/** Returns the objects that the user's tier includes. */
export function filterObjectsByTier(
  objects: readonly Dso[],
  isSubscriber: boolean,
): readonly Dso[] {
  return isSubscriber ? objects : objects.filter((dso) => isInTier(dso, isSubscriber));
}
