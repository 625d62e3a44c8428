import { formatHours } from "@/formats/time";
import type { Interval } from "@/models/interval";
import type { NightOutlook } from "@/planning/nightOutlook";
import { sumDurationHours } from "@/utils/intervals";

export interface OutlookText {
  label: string;
  title: string;
  message: string;
}

/** Describes a night in a cell of the week strip. `outlook` is `null` for a night without a window. */
export function describeClearHours(outlook: NightOutlook | null): {
  shortText: string;
  spokenText: string;
} {
  if (!outlook) return { shortText: "0 h", spokenText: "too light to image" };
  if (outlook.rating === "unknown") return { shortText: "–", spokenText: "no forecast" };
  const { clearHours, unknownHours } = outlook;
  // Truncates the figure that the card shows. Rounding it could promise more time than there is.
  const wholeHours = Math.floor(Number(clearHours.toFixed(1)));
  const isUnderOneHour = clearHours > 0 && wholeHours === 0;
  const spokenText = `${formatHours(clearHours)} clear and dark`;
  return unknownHours > 0
    ? { shortText: `${wholeHours}+ h`, spokenText: `at least ${spokenText}` }
    : { shortText: isUnderOneHour ? "<1 h" : `${wholeHours} h`, spokenText };
}

/** Describes `outlook` over `range`: the imaging window, or what is left of it at `progressMs`. */
export function describeOutlook(
  { rating, clearWindow, clearIntervals, clearHours, unknownHours }: NightOutlook,
  range: Interval,
  progressMs: number | undefined,
  formatTime: (timeMs: number) => string,
): OutlookText {
  const isInProgress = progressMs !== undefined;
  const darkHours = sumDurationHours([range]);
  const darkText = `${formatHours(darkHours)} of darkness${isInProgress ? " left" : ""}`;
  const unknownText = unknownHours > 0 ? ` No forecast for ${formatHours(unknownHours)}.` : "";

  if (clearWindow) {
    const startText = clearWindow.startMs === progressMs ? "Now" : formatTime(clearWindow.startMs);
    const shareText = clearHours === darkHours ? "all" : `${formatHours(clearHours)} of the`;
    const spellText = clearIntervals.length > 1 ? `, in ${clearIntervals.length} spells` : "";
    return {
      label: clearIntervals.length > 1 ? "Longest clear window" : "Clear window",
      title: `${startText} – ${formatTime(clearWindow.endMs)}`,
      message: `Clear for ${shareText} ${darkText}${spellText}.${unknownText}`,
    };
  }
  if (rating === "unknown") {
    return {
      label: "Incomplete forecast",
      title: "Outlook uncertain",
      message: `No forecast for ${formatHours(unknownHours)} of the ${darkText}.`,
    };
  }
  return {
    label: "No clear window",
    title: "Cloudy night",
    message: `Cloud or a risk of rain through the ${darkText}.${unknownText}`,
  };
}
