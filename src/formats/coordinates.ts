import { normalizeDegrees } from "@/utils/math";

/** The suffixes of the three sexagesimal fields: hours or degrees, minutes and seconds. */
export type SexagesimalUnits = readonly [string, string, string];

const TIME_SECONDS_PER_DEGREE = 240;
const TIME_SECONDS_PER_TURN = 360 * TIME_SECONDS_PER_DEGREE;
const ARCSEC_PER_DEGREE = 3600;

function formatSexagesimal(totalSeconds: number, units: SexagesimalUnits): string {
  const fields = [
    Math.floor(totalSeconds / 3600),
    Math.floor(totalSeconds / 60) % 60,
    totalSeconds % 60,
  ];
  return fields.map((field, index) => String(field).padStart(2, "0") + units[index]).join(" ");
}

/** Formats to whole seconds, as in "00h 42m 44s". A value that rounds to 24 h wraps to 0 h. */
export function formatRightAscension(
  raDeg: number,
  units: SexagesimalUnits = ["h", "m", "s"],
): string {
  const totalSeconds = Math.round(normalizeDegrees(raDeg) * TIME_SECONDS_PER_DEGREE);
  return formatSexagesimal(totalSeconds % TIME_SECONDS_PER_TURN, units);
}

/**
 * Formats to whole arcseconds, as in "+41° 16′ 08″" or "-00° 49′ 24″". The minus sign is ASCII,
 * because N.I.N.A. reads a declination that starts with U+2212 as positive.
 */
export function formatDeclination(
  decDeg: number,
  units: SexagesimalUnits = ["°", "′", "″"],
): string {
  const totalArcsec = Math.round(Math.abs(decDeg) * ARCSEC_PER_DEGREE);
  const sign = decDeg < 0 && totalArcsec > 0 ? "-" : "+";
  return sign + formatSexagesimal(totalArcsec, units);
}

/** Rounds to `decimalCount` decimals, then wraps into [0, 360), so that 359.999 becomes 0. */
export function roundPositionAngle(paDeg: number, decimalCount: number): number {
  return Number(normalizeDegrees(paDeg).toFixed(decimalCount)) % 360;
}

/** Formats to at most one decimal, as in "45°" or "122.5°". */
export function formatPositionAngle(paDeg: number): string {
  return `${roundPositionAngle(paDeg, 1)}°`;
}
