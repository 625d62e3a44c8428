import type { Dso, DsoType } from "@/models/dso";

type NamedObject = Pick<Dso, "commonName" | "designation">;

interface AngularUnit {
  symbol: string;
  sizeArcmin: number;
}

const DEGREE: AngularUnit = { symbol: "°", sizeArcmin: 60 };
const ARCMINUTE: AngularUnit = { symbol: "′", sizeArcmin: 1 };
const ARCSECOND: AngularUnit = { symbol: "″", sizeArcmin: 1 / 60 };

const TYPE_SUFFIX_PATTERN = / (Nebula|Galaxy|Cloud Complex)$/;

/** Titles that are incomplete without their suffix, or would then name a better known object. */
const INDIVISIBLE_TITLE_PATTERN = /('s \w+|^(Bubble|Cocoon|Hidden|Lost) Galaxy|^Saturn Nebula)$/;

/** Returns the common name, or the designation of an object without one. */
export function getObjectTitle(dso: NamedObject): string {
  return dso.commonName ?? dso.designation;
}

/** Returns the title without its type, for labels: "Heart" for the Heart Nebula. */
export function getObjectShortName(dso: NamedObject): string {
  const title = getObjectTitle(dso);
  return INDIVISIBLE_TITLE_PATTERN.test(title) ? title : title.replace(TYPE_SUFFIX_PATTERN, "");
}

function formatObjectType(type: DsoType): string {
  return type[0].toUpperCase() + type.slice(1);
}

/** Returns "M 31 · Galaxy", or "Galaxy in Draco" when the title already is the designation. */
export function formatObjectSubtitle(dso: Dso): string {
  const typeText = formatObjectType(dso.type);
  return getObjectTitle(dso) === dso.designation
    ? `${typeText} in ${dso.constellation}`
    : `${dso.designation} · ${typeText}`;
}

function selectAngularUnit(sizeArcmin: number): AngularUnit {
  if (Math.round(sizeArcmin) >= DEGREE.sizeArcmin) return DEGREE;
  return sizeArcmin >= ARCMINUTE.sizeArcmin ? ARCMINUTE : ARCSECOND;
}

function formatInUnit(sizeArcmin: number, unit: AngularUnit): string {
  const value = sizeArcmin / unit.sizeArcmin;
  const digits = value.toFixed(value < 10 && unit !== ARCSECOND ? 1 : 0);
  return (unit === DEGREE ? digits : Number(digits)) + unit.symbol;
}

/** Formats an angle in the largest unit that it fills: "3.2°", "11′", "1.4′" or "48″". */
export function formatAngularSize(sizeArcmin: number): string {
  return formatInUnit(sizeArcmin, selectAngularUnit(sizeArcmin));
}

/** Formats both axes in the unit of the major axis, or one axis for a round object. */
export function formatObjectSize(dso: Pick<Dso, "majArcmin" | "minArcmin">): string {
  const { majArcmin, minArcmin = majArcmin } = dso;
  if (majArcmin === 0) return "Unknown";
  const unit = selectAngularUnit(majArcmin);
  const majorText = formatInUnit(majArcmin, unit);
  const isBelowResolution = minArcmin < unit.sizeArcmin / 10;
  const minorText = isBelowResolution
    ? formatAngularSize(minArcmin)
    : formatInUnit(minArcmin, unit);
  return majorText === minorText ? majorText : `${majorText} × ${minorText}`;
}

/** Formats to two significant figures: "7,500 light-years", "2.5 million light-years". */
export function formatDistance(distanceLy: number): string {
  const roundedLy = Number(distanceLy.toPrecision(2));
  if (roundedLy >= 1e9) return `${roundedLy / 1e9} billion light-years`;
  if (roundedLy >= 1e6) return `${roundedLy / 1e6} million light-years`;
  return `${String(roundedLy).replace(/\B(?=\d{3}$)/, ",")} light-years`;
}
