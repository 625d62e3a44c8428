import { array, assert, constantFrom, integer, oneof, property, string, tuple } from "fast-check";

import {
  parseCoordinatePair,
  parseLatitude,
  parseLongitude,
} from "@/formats/geographicCoordinates";
import { HorizonFileError, parseHorizonFile } from "@/formats/horizonFile";
import { createNumberField, parseDecimal } from "@/formats/numbers";

const numberText = oneof(
  integer({ min: -10, max: 370 }).map(String),
  integer({ min: 0, max: 9000 }).map((value) => String(value / 100)),
);
const token = oneof(
  { arbitrary: numberText, weight: 4 },
  { arbitrary: constantFrom(...` ,.;:-−+°'"#\tNSEWe[]{`, ", ", "Az", "Alt", "1e999"), weight: 4 },
  { arbitrary: string({ unit: "binary", maxLength: 3 }), weight: 1 },
);
const fieldText = array(token, { maxLength: 6 }).map((tokens) => tokens.join(""));
const pairText = tuple(numberText, constantFrom(" ", ",", ", ", ";", "\t"), numberText).map(
  (parts) => parts.join(""),
);
const lineText = oneof(fieldText, pairText);
const fileText = oneof(
  array(oneof(lineText, pairText), { maxLength: 6 }).map((lines) => lines.join("\n")),
  array(lineText, { maxLength: 3 }).map((entries) => `[[${entries.join("],[")}]]`),
);

function assertForSeededInputs(arbitrary, predicate) {
  assert(property(arbitrary, predicate), { seed: 1, numRuns: 10_000 });
}

describe("parsers on 10,000 seeded inputs", () => {
  it.each([
    ["parseDecimal", parseDecimal, Number.MAX_VALUE],
    ["parseLatitude", parseLatitude, 90],
    ["parseLongitude", parseLongitude, 180],
  ])("%s returns null or a value in range", (_, parseText, limit) => {
    assertForSeededInputs(fieldText, (text) => {
      const value = parseText(text);
      return value === null || Math.abs(value) <= limit;
    });
  });

  it("parseCoordinatePair returns null or a position in range", () => {
    assertForSeededInputs(lineText, (text) => {
      const position = parseCoordinatePair(text);
      return position === null || (Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180);
    });
  });

  it("a number field returns a value in range or a message that names the field", () => {
    const field = createNumberField({ label: "Pixel size", minimum: 1, maximum: 20, unit: "µm" });
    assertForSeededInputs(fieldText, (text) => {
      const { data, error } = field.safeParse(text);
      return error ? error.issues[0].message.startsWith("Pixel size") : data >= 1 && data <= 20;
    });
  });

  it("parseHorizonFile returns 36 altitudes in range or throws HorizonFileError", () => {
    assertForSeededInputs(fileText, (text) => {
      try {
        const altitudesDeg = parseHorizonFile(text);
        return (
          altitudesDeg.length === 36 && altitudesDeg.every((altDeg) => altDeg >= 0 && altDeg <= 90)
        );
      } catch (error) {
        return error instanceof HorizonFileError;
      }
    });
  });
});
