import type { Night } from "@/astronomy/night";
import type { Interval } from "@/models/interval";
import { isMoonBright } from "@/planning/brightMoon";
import type { NightOutlook } from "@/planning/nightOutlook";
import type { ColorName } from "@/theme/palettes";
import { sumDurationHours } from "@/utils/intervals";

export interface NightHeadline {
  verdict: string;
  color: ColorName;
  headline: string;
}

export const NO_DARKNESS_HEADLINE: NightHeadline = {
  verdict: "Too light",
  color: "caution",
  headline: "No dark hours",
};

/** Formats as "7 clear dark hours", or in minutes when under an hour. */
function formatDuration(hours: number, adjectives: string): string {
  const [count, unit] =
    hours < 1 ? [Math.ceil(hours * 60), "minute"] : [Number(hours.toFixed(1)), "hour"];
  return `${count} ${adjectives} ${unit}${count === 1 ? "" : "s"}`;
}

/** Gives the verdict on `range`, which is the window of `night` or what is left of it. */
export function createNightHeadline(
  night: Night,
  range: Interval,
  outlook: NightOutlook,
): NightHeadline {
  const darkHours = sumDurationHours([range]);
  const isInProgress = range.startMs !== night.window?.startMs;
  const isEnding = isInProgress && darkHours < 1;
  const suffix = isInProgress ? " left" : "";
  if (isEnding || outlook.rating === "unknown") {
    return {
      verdict: isEnding ? "Dawn is near" : "Imaging window",
      color: "accent",
      headline: formatDuration(darkHours, "dark") + suffix,
    };
  }
  if (outlook.rating === "cloudy") {
    return { verdict: "Cloudy night", color: "bad", headline: `No clear dark hours${suffix}` };
  }

  const headline = formatDuration(outlook.clearHours, "clear dark") + suffix;
  const cloudyHours = darkHours - outlook.clearHours - outlook.unknownHours;
  if (outlook.rating === "mixed" && outlook.unknownHours > cloudyHours) {
    return { verdict: "Partial forecast", color: "accent", headline: `At least ${headline}` };
  }
  if (outlook.rating === "mixed") return { verdict: "Partly clear", color: "caution", headline };

  return isMoonBright(night, outlook.clearIntervals)
    ? { verdict: "Clear, moonlit", color: "caution", headline }
    : { verdict: "Good night", color: "good", headline };
}
