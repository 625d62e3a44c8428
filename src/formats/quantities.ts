/** Rounds `value` and groups its thousands: "11,967". */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ",");
}

/** Formats a count with a noun that has a regular plural: "1 target", "2,400 targets". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? "" : "s"}`;
}

/** Formats a fraction from 0 to 1 as "58%". */
export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}

/** Formats an angle to whole degrees, with a true minus sign: "89°", "−4°". */
export function formatDegrees(angleDeg: number): string {
  return `${Math.round(angleDeg)}°`.replace("-", "−");
}
