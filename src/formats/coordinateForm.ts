import { z } from "zod";

import type { GeographicPosition } from "@/models/coordinates";

import { parseCoordinatePair, parseLatitude, parseLongitude } from "./geographicCoordinates";
import { normalizeMinusSigns } from "./numbers";

export type CoordinateAxis = keyof GeographicPosition;

const AXES = {
  lat: { parseText: parseLatitude, message: "Enter a latitude from 0 to 90°" },
  lon: { parseText: parseLongitude, message: "Enter a longitude from 0 to 180°" },
};

const SIGN_PATTERN = /[+-]|north|south|east|west|[nsew]/gi;

/** A decimal keypad has no minus key, so the hemisphere has a control of its own. */
const coordinateInputSchema = z.object({ text: z.string(), isNegative: z.boolean() });

export type CoordinateInput = z.infer<typeof coordinateInputSchema>;

function removeSign(text: string): string {
  return normalizeMinusSigns(text).replace(SIGN_PATTERN, "").trim();
}

function containsSign(text: string): boolean {
  return removeSign(text) !== text.trim();
}

/** A sign or a hemisphere letter in `text` also selects the hemisphere. */
export function changeCoordinateText(
  axis: CoordinateAxis,
  input: CoordinateInput,
  text: string,
): CoordinateInput {
  const angleDeg = AXES[axis].parseText(text);
  const hasSign = angleDeg !== null && containsSign(text);
  if (hasSign) return { text, isNegative: angleDeg < 0 };
  const isSignDeleted = containsSign(input.text) && !containsSign(text);
  return { text, isNegative: input.isNegative && !isSignDeleted };
}

/** Removes any sign from the text, so that it cannot contradict `isNegative`. */
export function changeHemisphere(input: CoordinateInput, isNegative: boolean): CoordinateInput {
  return { text: removeSign(input.text), isNegative };
}

function parseCoordinateInput(
  axis: CoordinateAxis,
  { text, isNegative }: CoordinateInput,
  context: z.RefinementCtx,
): number {
  const angleDeg = AXES[axis].parseText(text);
  if (angleDeg !== null) return isNegative ? -Math.abs(angleDeg) : Math.abs(angleDeg);
  context.addIssue({ code: "custom", path: [axis], message: AXES[axis].message });
  return z.NEVER;
}

/** Converts the two fields to a position. A whole pair pasted as the latitude also counts. */
export const coordinateFormSchema = z
  .object({ lat: coordinateInputSchema, lon: coordinateInputSchema })
  .transform(({ lat, lon }, context): GeographicPosition => {
    const isPairExpected = lon.text === "" && parseLatitude(lat.text) === null;
    const pastedPosition = isPairExpected ? parseCoordinatePair(lat.text) : null;
    return (
      pastedPosition ?? {
        lat: parseCoordinateInput("lat", lat, context),
        lon: parseCoordinateInput("lon", lon, context),
      }
    );
  });

function createCoordinateInput(angleDeg?: number): CoordinateInput {
  if (angleDeg === undefined) return { text: "", isNegative: false };
  // Five decimals resolve one metre.
  return { text: String(Number(Math.abs(angleDeg).toFixed(5))), isNegative: angleDeg < 0 };
}

/** Returns the form's initial values: those of `position`, or blank fields. */
export function createCoordinateFormInput(
  position?: GeographicPosition,
): z.input<typeof coordinateFormSchema> {
  return { lat: createCoordinateInput(position?.lat), lon: createCoordinateInput(position?.lon) };
}
