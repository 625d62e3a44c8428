import type { Dso } from "@/models/dso";
import type { Interval } from "@/models/interval";
import { MIN_USABLE_ALT_DEG } from "@/planning/horizon";
import type { ScheduleConstraint } from "@/planning/nightSchedule";

import { getObjectShortName, getObjectTitle } from "./objectText";
import { formatCount } from "./quantities";

type FormatTime = (timeMs: number) => string;

/** "otherTargets": the target has an hour available, but the scheduled targets need that time. */
export type RefusalReason = ScheduleConstraint | "otherTargets";

/** An en dash and a word joiner, which prevents a line break after it. */
const NON_BREAKING_DASH = "–\u2060";
const NON_BREAKING_SPACE = "\u00a0";
const MAX_NAMED_PROJECT_COUNT = 2;

const REFUSAL_TEXTS: Record<RefusalReason, string> = {
  darkness: "needs an hour of darkness, and this night has less.",
  horizon: `does not stay above your horizon and ${MIN_USABLE_ALT_DEG}° for a full dark hour on this night.`,
  clock: `has less than an hour left above your horizon and ${MIN_USABLE_ALT_DEG}°.`,
  cloud: "has no full clear hour: cloud is forecast while it is up.",
  limits: "has no full hour between your start and end times.",
  otherTargets: "is only up while your other targets need the time. Swap it for one of them.",
};

/** Formats as "Heart 20:15–01:15, then Rosette until 05:30". A block after a gap gives its start. */
export function formatScheduleSummary(
  blocks: readonly (Interval & { dso: Pick<Dso, "commonName" | "designation"> })[],
  formatTime: FormatTime,
): string {
  return blocks
    .map(({ dso, startMs, endMs }, index) => {
      const prefix = index > 0 && index === blocks.length - 1 ? "then " : "";
      const startText =
        blocks[index - 1]?.endMs === startMs
          ? `until${NON_BREAKING_SPACE}`
          : `${formatTime(startMs)}${NON_BREAKING_DASH}`;
      return `${prefix}${getObjectShortName(dso)} ${startText}${formatTime(endMs)}`;
    })
    .join(", ");
}

/** Says why `dso` could not be given a block. */
export function formatRefusal(dso: Dso, reason: RefusalReason): string {
  return `${getObjectTitle(dso)} ${REFUSAL_TEXTS[reason]}`;
}

/** Formats as "No hour is left for Heart or Rosette." */
export function formatDroppedTargets(objects: readonly Dso[]): string {
  return `No hour is left for ${objects.map(getObjectShortName).join(" or ")}.`;
}

/** Names the projects that a suggested schedule leaves out, and says how to add one. */
export function formatOmittedProjects(
  objects: readonly Pick<Dso, "commonName" | "designation">[],
): string {
  const names = objects.slice(0, MAX_NAMED_PROJECT_COUNT).map(getObjectShortName);
  const otherCount = objects.length - names.length;
  const namesText =
    otherCount > 0
      ? `${names.join(", ")} and ${formatCount(otherCount, "other project")}`
      : names.join(" and ");
  return `That leaves out ${namesText}: schedule the night, then tap Edit to add ${objects.length > 1 ? "one" : "it"}.`;
}
