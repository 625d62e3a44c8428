import type { GeographicPosition } from "@/models/coordinates";

import { normalizeMinusSigns } from "./numbers";

interface Axis {
  positiveHemisphere: string;
  negativeHemisphere: string;
  limitDeg: number;
}

const LATITUDE: Axis = { positiveHemisphere: "N", negativeHemisphere: "S", limitDeg: 90 };
const LONGITUDE: Axis = { positiveHemisphere: "E", negativeHemisphere: "W", limitDeg: 180 };

const MAX_TEXT_LENGTH = 100;

/** Hemisphere prefix, sign, unsigned angle and hemisphere suffix. */
const COORDINATE_PATTERN = /^([NSEW]?) ?([+-]?) ?(.*?) ?([NSEW]?)$/;

const FIELD = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`;
const DEGREES = `${FIELD}(?: ?[°:] ?| |$)`;
const MINUTES = `${FIELD}(?: ?[':] ?| |$)`;
const SECONDS = `${FIELD}(?: ?")?`;
const ANGLE_PATTERN = new RegExp(`^${DEGREES}(?:${MINUTES}(?:${SECONDS})?)?$`);

/** What can stand between latitude and longitude, least ambiguous first. */
const PAIR_SEPARATORS = [/[;/]|, /g, / /g, /,/g];

/** Reduces `text` to upper case, single spaces, one-letter hemispheres and the marks ° ' ". */
function normalizeCoordinateText(text: string): string {
  return normalizeMinusSigns(text)
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST|[NSEW]/g, (hemisphere) => ` ${hemisphere[0]} `)
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()]+/g, " ")
    .trim();
}

/** Parses degrees with optional minutes and seconds. Only the last field may have a fraction. */
function parseUnsignedAngle(text: string): number | null {
  const match = ANGLE_PATTERN.exec(text);
  if (!match) return null;
  const fields = match
    .slice(1)
    .filter(Boolean)
    .map((field) => Number(field.replace(",", ".")));
  const [degrees, minutes = 0, seconds = 0] = fields;
  const isValid = fields.slice(0, -1).every(Number.isInteger) && minutes < 60 && seconds < 60;
  return isValid ? degrees + minutes / 60 + seconds / 3600 : null;
}

function parseCoordinate(text: string, axis: Axis): number | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const match = COORDINATE_PATTERN.exec(normalizeCoordinateText(text));
  if (!match) return null;

  const [, prefix, sign, angleText, suffix] = match;
  const angleDeg = parseUnsignedAngle(angleText);
  if (angleDeg === null || angleDeg > axis.limitDeg) return null;

  const hemisphere = prefix + suffix;
  if (hemisphere === "") return sign === "-" ? -angleDeg : angleDeg;
  if (hemisphere === axis.positiveHemisphere && sign !== "-") return angleDeg;
  if (hemisphere === axis.negativeHemisphere && sign !== "+") return -angleDeg;
  return null;
}

/** Parses "-33.45", "33,45 S" or "S 33° 27′ 00″" to degrees north, or returns null. */
export function parseLatitude(text: string): number | null {
  return parseCoordinate(text, LATITUDE);
}

/** Parses "-70.67", "70,67 W" or "W 70° 40′ 12″" to degrees east, or returns null. */
export function parseLongitude(text: string): number | null {
  return parseCoordinate(text, LONGITUDE);
}

/** Latitude comes first unless a hemisphere letter says otherwise. */
function parsePosition(firstText: string, secondText: string): GeographicPosition | null {
  const isLongitudeFirst = /[EW]/.test(firstText);
  const lat = parseLatitude(isLongitudeFirst ? secondText : firstText);
  const lon = parseLongitude(isLongitudeFirst ? firstText : secondText);
  return lat === null || lon === null ? null : { lat, lon };
}

/**
 * Parses a pasted pair such as "40.015, -105.27" or `40°00'54"N 105°16'12"W`. Returns null when
 * `text` can be split in several ways, or is a single coordinate such as "52,23" or "52 14".
 */
export function parseCoordinatePair(text: string): GeographicPosition | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (parseLatitude(text) !== null || parseLongitude(text) !== null) return null;

  const pairText = normalizeCoordinateText(text);
  for (const separator of PAIR_SEPARATORS) {
    const positions = [...pairText.matchAll(separator)]
      .map((match) =>
        parsePosition(
          pairText.slice(0, match.index),
          pairText.slice(match.index + match[0].length),
        ),
      )
      .filter((position) => position !== null);
    if (positions.length > 0) return positions.length === 1 ? positions[0] : null;
  }
  return null;
}

function formatCoordinate(angleDeg: number, axis: Axis): string {
  const magnitudeText = Math.abs(angleDeg).toFixed(2);
  const isNegative = angleDeg < 0 && Number(magnitudeText) > 0;
  return `${magnitudeText}° ${isNegative ? axis.negativeHemisphere : axis.positiveHemisphere}`;
}

/** Formats as "40.02° N, 105.27° W". */
export function formatGeographicPosition({ lat, lon }: GeographicPosition): string {
  return `${formatCoordinate(lat, LATITUDE)}, ${formatCoordinate(lon, LONGITUDE)}`;
}
