import {
  formatDeclination,
  formatPositionAngle,
  formatRightAscension,
} from "@/formats/coordinates";

describe("formatRightAscension", () => {
  it("pads each field to two digits", () => {
    expect(formatRightAscension(10.6847)).toBe("00h 42m 44s");
  });

  it("wraps 23:59:59.97 to 0 h", () => {
    expect(formatRightAscension(15 * (23 + 59 / 60 + 59.97 / 3600))).toBe("00h 00m 00s");
  });

  it("wraps a negative angle", () => {
    expect(formatRightAscension(-15)).toBe("23h 00m 00s");
  });
});

describe("formatDeclination", () => {
  it.each([
    [41.269, "+41° 16′ 08″"],
    [-0.82331, "-00° 49′ 24″"],
    [-0.01328, "-00° 00′ 48″"],
    [-1.00833, "-01° 00′ 30″"],
    [-90, "-90° 00′ 00″"],
  ])("formats %d as %s", (decDeg, expected) => {
    expect(formatDeclination(decDeg)).toBe(expected);
  });

  it("carries +10:59:59.7 into the degrees", () => {
    expect(formatDeclination(10 + 59 / 60 + 59.7 / 3600)).toBe("+11° 00′ 00″");
  });

  it("writes a plus sign when the value rounds to zero", () => {
    expect(formatDeclination(-0.00001)).toBe("+00° 00′ 00″");
  });
});

describe("formatPositionAngle", () => {
  it.each([
    [45, "45°"],
    [122.46, "122.5°"],
    [-30, "330°"],
    [359.97, "0°"],
  ])("formats %d as %s", (paDeg, expected) => {
    expect(formatPositionAngle(paDeg)).toBe(expected);
  });
});
