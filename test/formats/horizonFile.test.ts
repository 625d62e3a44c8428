import { array, assert, double, property } from "fast-check";

import { formatHorizonFile, MAX_HORIZON_FILE_BYTES, parseHorizonFile } from "@/formats/horizonFile";

/** Returns the altitudes at north, east, south and west. */
function parseCardinalAltitudes(text) {
  return parseHorizonFile(text).filter((_, index) => index % 9 === 0);
}

describe("parseHorizonFile", () => {
  const expectedAltitudesDeg = [10, 20.5, 30, 40];

  it.each([
    ["N.I.N.A.", "000.00   10.00\n180 30\n90,20.5\n270;40\n360\t10"],
    ["Stellarium", "# Azimuth(integer) Altitude\n \n0 10\n# hill\n90 20.5\n180 30\n270 40"],
    ["APCC", "# Points 4\r\n# Az Alt\r\n0 10\r\n90 20.5\r\n180 30\r\n270 40\r\n"],
    ["KStars", "# Export (Alt Az)\n#\nHorizon Pier 2\n180 30\n270 40\n0 10\n90 20.5\n180 30"],
    ["Observer Pro", "0,10\n90,20.5,80\n180,30\n270,40"],
    ["AstroPlanner", "Azimuth,Lower,Light Dome\n0,10,50\n90,20.5,50\n180,30,0\n270,40,0"],
    ["TheSkyX", "4\n   10.00\n   20.50\n   30.00\n   40.00\n"],
    ["MountWizzard4", "[[10, 0], [20.5, 90], [30, 180], [40, 270]]"],
  ])("parses the %s format", (_, text) => {
    expect(parseCardinalAltitudes(text)).toEqual(expectedAltitudesDeg);
  });

  it.each([
    ["semicolons and decimal commas", "0;10\n90;20,5\n180,0;30,0\n270;40"],
    ["spaces and decimal commas", "0,0 10,0\n90,0 20,5\n180 30\n270 40"],
    ["quoted decimal commas", '"0,0","10"\n"90","20,5"\n180,30\n270,40'],
    ["comma and space delimiters", "0, 10\n90, 20,5\n180 , 30\n270, 40"],
    ["a byte-order mark and CR line ends", "\ufeff0 10\r90 20.5\r180 30\r270 40"],
    ["a byte-order mark before JSON", "\ufeff[[10,0],[20.5,90],[30,180],[40,270]]"],
    ["a title and empty rows", "2026 survey,,\n,,\n0,10,\n90,20.5,\n,,\n180,30,\n270,40,"],
    [
      "a title that mentions both angles",
      "Altitude and azimuth at home\n0 10\n90 20.5\n180 30\n270 40",
    ],
    ["an altitude-first header", "ALT (deg);AZ (deg)\n10;0\n20,5;90\n30;180\n40;270"],
    ["a header with its own delimiter", "Altitude,Azimuth\n10, 0\n20.5, 90\n30, 180\n40, 270"],
    ["an altitude-first comment", "# Alt Az\n10 0\n20.5 90\n30 180\n40 270"],
    ["an index column", ",azimuth,elevation\n0,0,10\n1,90,20.5\n2,180,30\n3,270,40"],
    ["degree signs and labels", "0° 10°\n90,20.5,big tree\n180 30 roof\n270 40"],
    ["exponent notation", "0.0e+00 1.0e+01\n9e1 2.05E1\n180 30\n270 40"],
    ["TheSkyX values with decimal commas", "4\r\n10,00\r\n20,50\r\n30,00\r\n40,00"],
  ])("accepts %s", (_, text) => {
    expect(parseCardinalAltitudes(text)).toEqual(expectedAltitudesDeg);
  });

  it("blocks the sky through north for a south-facing balcony", () => {
    expect(parseHorizonFile("0 90\n119 90\n120 15\n240 15\n241 90")).toEqual([
      ...Array(13).fill(90),
      ...Array(11).fill(15),
      ...Array(12).fill(90),
    ]);
  });

  it("keeps the higher altitude of a repeated azimuth", () => {
    const altitudesDeg = parseHorizonFile("000 03\n090 02\n090 07\n\n240.5 10.0 # roof");
    expect([altitudesDeg[0], altitudesDeg[9], altitudesDeg[24]]).toEqual([3, 7, 10]);
  });

  it.each([
    ["0 10\n\n90 high", "Line 3: the altitude, “high”, is not a number."],
    ["0 1O\n90 20\n180 30", "Line 1: the altitude, “1O”, is not a number."],
    ["O 10\n90 20\n180 30", "Line 1: the azimuth, “O”, is not a number."],
    ["0,10\neast,20", "Line 2: the azimuth, “east”, is not a number."],
    ["0,10\n90\n180,20", "Line 2: the altitude is missing."],
    ["0,10,5\n90,,5", "Line 2: the altitude is missing."],
    ["0,\n90,\n180,", "Line 1: the altitude is missing."],
    ["400 10\n90 20\n180 30", "Line 1: the azimuth, 400°, is outside 0° to 360°."],
    ["10 0\n30 180", "Line 2: the altitude, 180°, is outside -90° to 90°."],
    ["0,5,10,5\n90,5,20,5", "Line 1: there are too many numbers."],
    ["0 0 90\n90 0 55", "Line 1: the third column, a ceiling or light dome, is not supported"],
    ["Ceiling Balcony\n0 70\n90 70", "Line 1: a ceiling is not supported"],
    ["Horizon A\n0 10\n90 10\nHorizon B\n180 20", "Line 4: a second region starts here."],
    ["360\n2.9\n3.1", "Line 1: the file should hold 360 altitudes, but it has 2."],
    ["[[10, 0], [180, 20]]", "Point 2: the altitude, 180°, is outside"],
    ["[[10, 0], [null, 20]]", "Point 2: this is not a pair of numbers"],
    ["[[10, 0], [20,", "damaged or cut short"],
    ['{"points": []}', "not a list"],
    ["0 0.1\n3.14 0.5\n6.28 0.1", "radians"],
    ["0\0 \u00001\0", "not a plain text file"],
    ["90 20", "at least two points"],
    ["", "at least two points"],
  ])("rejects %j with %j", (text, expectedMessage) => {
    expect(() => parseHorizonFile(text)).toThrow(expectedMessage);
  });

  it("rejects a line over 1,000 characters", () => {
    expect(() => parseHorizonFile("0 10 ".repeat(201))).toThrow("Line 1: this is too long.");
  });

  it("rejects text over the size limit", () => {
    expect(() => parseHorizonFile("#".repeat(MAX_HORIZON_FILE_BYTES + 1))).toThrow("over 1 MB");
  });
});

describe("formatHorizonFile", () => {
  it("writes an azimuth and an altitude for every 10° from 0° to 360°", () => {
    const text = formatHorizonFile(Array.from({ length: 36 }, (_, index) => index + 0.5));
    const rows = text.split("\n").filter((line) => /^\d/.test(line));
    expect(rows).toHaveLength(37);
    expect([rows[0], rows[35], rows[36]]).toEqual(["0 0.5", "350 35.5", "360 0.5"]);
  });

  it("writes a file that imports unchanged", () => {
    const profile = array(double({ min: 0, max: 90, noNaN: true }), {
      minLength: 36,
      maxLength: 36,
    });
    assert(
      property(profile, (altitudesDeg) => {
        expect(parseHorizonFile(formatHorizonFile(altitudesDeg))).toEqual(altitudesDeg);
      }),
      { seed: 1 },
    );
  });
});
