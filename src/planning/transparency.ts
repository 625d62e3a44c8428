import type { ForecastHour } from "@/models/forecast";

import type { VerdictRating } from "./verdicts";

/** Under this much cloud, the clarity of the air is of no use. */
const MIN_OVERCAST_CLOUD_PCT = 70;

/** Best first. An hour takes the first rating whose three limits it meets. */
const RATING_LIMITS = [
  { rating: "good", maxHumidityPct: 80, minVisibilityM: 20_000, maxHighCloudPct: 10 },
  { rating: "fair", maxHumidityPct: 92, minVisibilityM: 10_000, maxHighCloudPct: 35 },
] as const;

export type Transparency = VerdictRating | "overcast" | "unknown";

/** A rule of thumb from surface weather. It knows nothing of smoke, dust or moisture aloft. */
export function estimateTransparency(hour: ForecastHour): Transparency {
  const { cloudTotal, cloudHigh, humidityPct, visibilityM } = hour;
  if (cloudTotal !== null && cloudTotal >= MIN_OVERCAST_CLOUD_PCT) return "overcast";
  if (cloudHigh === null || humidityPct === null || visibilityM === null) return "unknown";
  const limits = RATING_LIMITS.find(
    ({ maxHumidityPct, minVisibilityM, maxHighCloudPct }) =>
      humidityPct <= maxHumidityPct &&
      visibilityM >= minVisibilityM &&
      cloudHigh <= maxHighCloudPct,
  );
  return limits?.rating ?? "poor";
}
