import {
  formatGeographicPosition,
  parseCoordinatePair,
  parseLatitude,
  parseLongitude,
} from "@/formats/geographicCoordinates";

describe("parseLatitude", () => {
  it.each([
    "-33.45",
    "−33,45",
    "33.45 S",
    "s33.45",
    "33.45° south",
    "-33.45 S",
    "33°27′00″S",
    "33º 27’ 0” S",
    "33°27'0''S",
    "-33 27",
    "-33:27:00",
    "S 33° 27.000'",
  ])("parses %j as -33.45", (text) => {
    expect(parseLatitude(text)).toBeCloseTo(-33.45, 9);
  });

  it.each([
    ["-00:49:23.9", -0.82331],
    ["-00:00:47.8", -0.01328],
    ["-01:00:30", -1.00833],
  ])("applies the sign of %s to every field", (text, expected) => {
    expect(parseLatitude(text)).toBeCloseTo(expected, 5);
  });

  it.each([
    "",
    "N",
    "90.01",
    "40 E",
    "-40 N",
    "N 40 S",
    "40 60",
    "40.5 30",
    "40.015, -105.27",
    "Oslo",
  ])("returns null for %j", (text) => {
    expect(parseLatitude(text)).toBeNull();
  });
});

describe("parseLongitude", () => {
  it.each([
    ["21,01", 21.01],
    ["-70.67", -70.67],
    ["105.270 W", -105.27],
    ["E 180", 180],
  ])("parses %j as %d", (text, expected) => {
    expect(parseLongitude(text)).toBe(expected);
  });

  it.each(["180.1", "20 N", "1e2"])("returns null for %j", (text) => {
    expect(parseLongitude(text)).toBeNull();
  });
});

describe("parseCoordinatePair", () => {
  it.each([
    "40.015, -105.27",
    "40.015,-105.27",
    "(40.015, -105.27)",
    "40.015\t-105.27",
    "40,015 -105,27",
    "40,015; -105,27",
    "40,015, -105,27",
    "40,015,-105,27",
    "40.015° N, 105.27° W",
    "40.015N105.27W",
    "N40.015 W105.27",
    "105.27 W, 40.015 N",
    `40°00'54.0"N 105°16'12.0"W`,
    "N 40° 00.900 W 105° 16.200",
  ])("parses %j", (text) => {
    expect(parseCoordinatePair(text)).toEqual({
      lat: expect.closeTo(40.015, 9),
      lon: expect.closeTo(-105.27, 9),
    });
  });

  it("splits two decimal-comma values at the space", () => {
    expect(parseCoordinatePair("52,23 21,01")).toEqual({ lat: 52.23, lon: 21.01 });
  });

  it.each(["52,23", "52 14", "52.23", "21,01 E"])(
    "returns null for the single coordinate %j",
    (text) => {
      expect(parseCoordinatePair(text)).toBeNull();
    },
  );

  it("returns null when several splits are valid", () => {
    expect(parseCoordinatePair("40 30 10 15")).toBeNull();
  });

  it("returns null when the latitude is out of range", () => {
    expect(parseCoordinatePair("-105.27, 40.015")).toBeNull();
  });
});

describe("formatGeographicPosition", () => {
  it.each([
    [40.016, -105.2705, "40.02° N, 105.27° W"],
    [-33.87, 151.21, "33.87° S, 151.21° E"],
    [-0.001, -0.001, "0.00° N, 0.00° E"],
  ])("formats %d, %d as %s", (lat, lon, expected) => {
    expect(formatGeographicPosition({ lat, lon })).toBe(expected);
  });
});
