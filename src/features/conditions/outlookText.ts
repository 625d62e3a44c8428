import { formatHours } from "@/formats/time";
import type { Interval } from "@/models/interval";
import type { NightOutlook } from "@/planning/nightOutlook";
import { sumDurationHours } from "@/utils/intervals";

export interface OutlookText {
  label: string;
  headline: string;
  detail: string;
}

/** Describes a night in a cell of the week strip. `outlook` is `null` for a night without a window. */
export function describeClearHours(outlook: NightOutlook | null): {
  shortText: string;
  spokenText: string;
} {
  if (!outlook) return { shortText: "Light", spokenText: "too light to image" };
  if (outlook.rating === "unknown") return { shortText: "–", spokenText: "no forecast" };
  const { clearHours, unknownHours } = outlook;
  const isUnderOneHour = clearHours > 0 && clearHours < 1;
  const spokenText = `${formatHours(clearHours)} clear and dark`;
  return unknownHours > 0
    ? { shortText: `${Math.floor(clearHours)}+ h`, spokenText: `at least ${spokenText}` }
    : { shortText: isUnderOneHour ? "<1 h" : `${Math.round(clearHours)} h`, spokenText };
}

function describeClearShare({ clearHours, clearIntervals }: NightOutlook, range: Interval): string {
  const darkHours = sumDurationHours([range]);
  if (clearHours === darkHours) return `Clear for all ${formatHours(darkHours)}`;
  const spellText = clearIntervals.length > 1 ? `, in ${clearIntervals.length} spells,` : "";
  return `Clear${spellText} for ${formatHours(clearHours)} of the ${formatHours(darkHours)}`;
}

/** Describes `outlook` over `range`: the imaging window, or what is left of it at `progressMs`. */
export function describeOutlook(
  outlook: NightOutlook,
  range: Interval,
  progressMs: number | undefined,
  formatTime: (timeMs: number) => string,
): OutlookText {
  const { rating, clearWindow, unknownHours } = outlook;
  const isInProgress = progressMs !== undefined;
  const darknessText = isInProgress ? "of darkness left" : "of darkness";
  const unknownText = unknownHours > 0 ? ` No forecast for ${formatHours(unknownHours)}.` : "";

  if (clearWindow) {
    const startText = clearWindow.startMs === progressMs ? "Now" : formatTime(clearWindow.startMs);
    return {
      label: rating === "good" ? "Clear window" : "Short clear window",
      headline: `${startText} – ${formatTime(clearWindow.endMs)}`,
      detail: `${describeClearShare(outlook, range)} ${darknessText}.${unknownText}`,
    };
  }

  const darkHoursText = `${formatHours(sumDurationHours([range]))} ${darknessText}`;
  if (rating === "unknown") {
    return {
      label: "Incomplete forecast",
      headline: "Too early to say",
      detail: `No forecast for ${formatHours(unknownHours)} of the ${darkHoursText}.`,
    };
  }
  return {
    label: "No clear window",
    headline: isInProgress ? "Cloudy until dawn" : "Clouded out",
    detail: `Cloud or a risk of rain through the ${darkHoursText}.${unknownText}`,
  };
}
