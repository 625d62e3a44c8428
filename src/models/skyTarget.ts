import type { Dso } from "./dso";
import type { NamedStar } from "./star";

export const BODY_NAMES = [
  "Sun",
  "Moon",
  "Mercury",
  "Venus",
  "Mars",
  "Jupiter",
  "Saturn",
  "Uranus",
  "Neptune",
] as const;

export type BodyName = (typeof BODY_NAMES)[number];

/** Anything that can be selected in the sky. */
export type SkyTarget =
  { kind: "dso"; dso: Dso } | { kind: "star"; star: NamedStar } | { kind: "body"; name: BodyName };

/** Returns a string that is equal for equal targets only. */
export function getTargetKey(target: SkyTarget): string {
  if (target.kind === "body") return target.name;
  return target.kind === "dso" ? target.dso.id : `HIP ${target.star.id}`;
}
