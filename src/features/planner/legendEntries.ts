import type { LegendEntry } from "@/components/ChartLegend";

export const HOURS_LEGEND: readonly LegendEntry[] = [
  { label: "Moon-free hours", color: "accent", mark: "area" },
  { label: "Moonlit hours", color: "muted", mark: "area" },
];

export const NAUTICAL_LEGEND: readonly LegendEntry[] = [
  { label: "Twilight only", color: "deepSky", mark: "line" },
];
