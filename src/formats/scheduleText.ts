import type { Dso } from "@/models/dso";
import type { Interval } from "@/models/interval";
import type { ScheduleConstraint } from "@/planning/nightSchedule";

import { getObjectShortName, getObjectTitle } from "./objectText";

type FormatTime = (timeMs: number) => string;

/** "otherTargets": the target has an hour available, but the scheduled targets need that time. */
export type RefusalReason = ScheduleConstraint | "otherTargets";

const REFUSAL_TEXTS: Record<RefusalReason, string> = {
  darkness: "needs an hour of darkness, and this night has less.",
  horizon: "does not stay above your horizon and 20° for a full dark hour on this night.",
  clock: "has less than an hour left above your horizon and 20°.",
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
      const startText = blocks[index - 1]?.endMs === startMs ? "until " : `${formatTime(startMs)}–`;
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
