import type { OutlookRating } from "@/planning/nightOutlook";
import type { ColorName } from "@/theme/palettes";

export const OUTLOOK_COLORS: Record<OutlookRating, ColorName> = {
  good: "good",
  mixed: "caution",
  cloudy: "secondary",
  unknown: "secondary",
};
