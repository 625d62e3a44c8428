import { createNumberField, parseDecimal } from "@/formats/numbers";

describe("parseDecimal", () => {
  it.each([
    ["3.76", 3.76],
    ["3,76", 3.76],
    ["−33.45", -33.45],
    ["– 5", -5],
    [" +7 ", 7],
    [",5", 0.5],
    ["5.", 5],
    ["001.93", 1.93],
    ["2,000", 2],
    ["1 200", 1200],
    ["1\u202f200,5", 1200.5],
    ["1,234.5", 1234.5],
    ["1.234,5", 1234.5],
  ])("parses %j as %d", (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(["", "-", ".", "abc", "1.2.3", "3 76", "0x10", "1e3", "Infinity", "12px", "--5"])(
    "returns null for %j",
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it("returns null when the value overflows", () => {
    expect(parseDecimal("9".repeat(400))).toBeNull();
  });
});

describe("createNumberField", () => {
  const fields = {
    focalLength: createNumberField({
      label: "Focal length",
      minimum: 50,
      maximum: 4000,
      unit: "mm",
    }),
    reducer: createNumberField({
      label: "Reducer",
      minimum: 0.3,
      maximum: 2,
      unit: "×",
      defaultValue: 1,
    }),
    width: createNumberField({ label: "Width", minimum: 1, maximum: 20000, isInteger: true }),
    elevation: createNumberField({ label: "Elevation", minimum: -500, maximum: 9000 }),
  };

  it.each(["50", "4000"])("accepts the limit %s", (text) => {
    expect(fields.focalLength.parse(text)).toBe(Number(text));
  });

  it("accepts the unit after the value", () => {
    expect(fields.focalLength.parse("400 MM")).toBe(400);
  });

  it("returns defaultValue for blank text", () => {
    expect(fields.reducer.parse(" ")).toBe(1);
  });

  it.each([
    ["focalLength", "2,000", 2000],
    ["focalLength", "2.800", 2800],
    ["reducer", "2,000", 2],
    ["width", "6,248", 6248],
    ["width", "2,000", 2000],
  ])("resolves the separator of %s %j to %d", (fieldName, text, expected) => {
    expect(fields[fieldName].parse(text)).toBe(expected);
  });

  it.each([
    ["focalLength", "", "Focal length is needed"],
    ["focalLength", "long", "Focal length must be a number"],
    ["focalLength", "49.9", "Focal length must be from 50 to 4000 mm"],
    ["reducer", "3", "Reducer must be from 0.3 to 2×"],
    ["width", "100.5", "Width must be a whole number"],
    ["elevation", "1,624", "This could be 1624 or 1.624. Type 1624, or fewer decimals"],
  ])("rejects %s %j with %j", (fieldName, text, expectedMessage) => {
    expect(fields[fieldName].safeParse(text).error.issues).toMatchObject([
      { message: expectedMessage },
    ]);
  });
});
