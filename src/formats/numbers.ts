import { z } from "zod";

export interface NumberFieldOptions {
  /** The field's name at the start of a sentence, such as "Focal length". */
  label: string;
  /** Inclusive. */
  minimum: number;
  /** Inclusive. */
  maximum: number;
  /** Shown after the limits, and accepted after a typed value. */
  unit?: string;
  isInteger?: boolean;
  /** The value of a field left blank. Without it, the field is required. */
  defaultValue?: number;
}

const DECIMAL_PATTERN = /^[+-]?(?:\d+(?:[.,]\d*)?|[.,]\d+)$/;

/** Sign and integer part, thousands separator, and a fraction that starts with another character. */
const GROUPED_PATTERN = /^([+-]?[1-9]\d{0,2}([., '’])\d{3}(?:\2\d{3})*)((?!\2)[.,]\d*)?$/;

/** Replaces U+2212 and the dashes that keyboards substitute for a minus sign with ASCII "-". */
export function normalizeMinusSigns(text: string): string {
  return text.replace(/[\u2010-\u2014\u2212]/g, "-");
}

function normalizeNumberText(text: string): string {
  return normalizeMinusSigns(text)
    .trim()
    .replace(/\s+/g, " ")
    .replace(/^([+-]) /, "$1");
}

/** Returns every value that `text` can denote, decimal reading first: "2,000" gives 2 and 2000. */
function parseReadings(text: string): number[] {
  const numberText = normalizeNumberText(text);
  const readings = DECIMAL_PATTERN.test(numberText) ? [numberText] : [];
  const groupedMatch = GROUPED_PATTERN.exec(numberText);
  if (groupedMatch) {
    const [, integerPart, separator, fraction = ""] = groupedMatch;
    readings.push(integerPart.split(separator).join("") + fraction);
  }
  return readings.map((reading) => Number(reading.replace(",", "."))).filter(Number.isFinite);
}

/**
 * Parses a typed number such as "3,76", "−33.45" or "1 200.5", or returns null. A single comma or
 * point is the decimal separator, so "2,000" is 2.
 */
export function parseDecimal(text: string): number | null {
  return parseReadings(text)[0] ?? null;
}

function formatRangeMessage({ label, minimum, maximum, unit = "" }: NumberFieldOptions): string {
  const unitSuffix = /^[a-zµ]/i.test(unit) ? ` ${unit}` : unit;
  return `${label} must be from ${minimum} to ${maximum}${unitSuffix}`;
}

function removeUnit(text: string, unit = ""): string {
  const lowerCaseText = text.trim().toLowerCase();
  return lowerCaseText.endsWith(unit.toLowerCase())
    ? lowerCaseText.slice(0, lowerCaseText.length - unit.length)
    : lowerCaseText;
}

function parseFieldText(
  text: string,
  options: NumberFieldOptions,
): { value: number } | { message: string } {
  const { label, minimum, maximum, unit, isInteger, defaultValue } = options;
  if (text.trim() === "") {
    return defaultValue === undefined ? { message: `${label} is needed` } : { value: defaultValue };
  }

  const readings = parseReadings(removeUnit(text, unit));
  if (readings.length === 0) return { message: `${label} must be a number` };

  const values = readings.filter((value) => value >= minimum && value <= maximum);
  if (values.length === 0) return { message: formatRangeMessage(options) };

  // Nobody types an integer with three decimals, so an integer field takes the grouped reading.
  const value = values[values.length - 1];
  if (isInteger) {
    return Number.isInteger(value) ? { value } : { message: `${label} must be a whole number` };
  }
  if (values.length > 1) {
    return { message: `This could be ${value} or ${values[0]}. Type ${value}, or fewer decimals` };
  }
  return { value };
}

/**
 * Builds the schema of a form field that converts typed text to a number. The range decides
 * between the two readings of "2,000": 2000 for a focal length, 2 for a reducer. When both are in
 * range, the field reports the ambiguity.
 */
export function createNumberField(options: NumberFieldOptions): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseFieldText(text, options);
    if ("value" in result) return result.value;
    context.addIssue({ code: "custom", message: result.message });
    return z.NEVER;
  });
}
