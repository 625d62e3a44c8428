import fc from "fast-check";

import { formatClockTime } from "@/formats/time";
import { HOURLY_VARIABLES, parseForecastResponse } from "@/services/openMeteoResponse";
import { MS_PER_HOUR } from "@/utils/time";

import { createResponseBody } from "../support/forecastServer";

function createTwoHourBody(hourlyOverrides?: Record<string, unknown>) {
  return createResponseBody("2027-10-07T22:00", 2, 0, hourlyOverrides);
}

function parseTwoHours(hourlyOverrides?: Record<string, unknown>) {
  return parseForecastResponse(createTwoHourBody(hourlyOverrides), 0);
}

describe("values", () => {
  test("maps each variable to its field", () => {
    expect(parseTwoHours()[0]).toEqual({
      time: "2027-10-07T22:00:00.000Z",
      cloudTotal: 12,
      cloudLow: 5,
      cloudMid: 8,
      cloudHigh: 10,
      precipProb: 3,
      tempC: 4.5,
      dewPointC: -1.5,
      humidityPct: 65,
      gustKmh: 14,
      visibilityM: 24_000,
    });
  });

  test("parses a minimal reply, without an offset or the optional variables", () => {
    const body = JSON.parse(
      '{"hourly":{"time":["2025-03-01T22:00"],"cloud_cover":[12],"cloud_cover_low":[5],"cloud_cover_mid":[8],"cloud_cover_high":[10],"precipitation_probability":[3],"temperature_2m":[4.5]}}',
    );

    expect(parseForecastResponse(body, -7 * MS_PER_HOUR)).toMatchObject([
      { time: "2025-03-02T05:00:00.000Z", cloudTotal: 12, tempC: 4.5, dewPointC: null },
    ]);
  });

  test("takes rain chance and gusts from the following element", () => {
    const readings = parseTwoHours({ precipitation_probability: [0, 60], wind_gusts_10m: [5, 40] });

    expect(readings).toMatchObject([
      { precipProb: 60, gustKmh: 40 },
      { precipProb: null, gustKmh: null },
    ]);
  });

  test.each([null, -1, 101, "12"])("reads a cloud value of %p as unknown", (value) => {
    expect(parseTwoHours({ cloud_cover: [value, 0] })).toMatchObject([
      { cloudTotal: null },
      { cloudTotal: 0 },
    ]);
  });
});

describe("labels", () => {
  test.each([
    ["Europe/Paris", 3600, "2023-03-26T04:00", "2023-03-26T03:00:00.000Z", "05:00"],
    ["America/Toronto", -18_000, "2026-03-08T02:00", "2026-03-08T07:00:00.000Z", "03:00"],
    ["Asia/Kolkata", 19_800, "2027-10-07T22:00", "2027-10-07T17:00:00.000Z", "22:30"],
    ["Asia/Kathmandu", 20_700, "2027-10-07T22:00", "2027-10-07T17:00:00.000Z", "22:45"],
    ["America/St_Johns", -12_600, "2027-01-09T22:00", "2027-01-10T01:00:00.000Z", "21:30"],
  ])(
    "%s, offset %i: stores %s as %s and shows %s",
    (tz, offsetSeconds, label, instant, clockTime) => {
      const [{ time }] = parseForecastResponse(createResponseBody(label, 1, offsetSeconds), 0);

      expect(time).toBe(instant);
      expect(formatClockTime(Date.parse(time), { tz, is24HourClock: true })).toBe(clockTime);
    },
  );
});

describe("invalid responses", () => {
  test.each([
    [{ temperature_2m: [4] }, "temperature_2m has 1 values, expected 2"],
    [{ cloud_cover_low: undefined }, "body.hourly.cloud_cover_low"],
    [{ cloud_cover: [null, null] }, "cloud_cover has no known value"],
    [{ time: ["2027-10-07T22:00", "2027-02-30T23:00"] }, "body.hourly.time.1"],
    [{ time: ["2027-10-07T22:00", "2027-10-07T22:00"] }, "time must list consecutive whole hours"],
    [{ time: ["2027-10-07T22:30", "2027-10-07T23:30"] }, "time must list consecutive whole hours"],
  ])("rejects %j and names the cause", (hourlyOverrides, expectedMessage) => {
    expect(() => parseTwoHours(hourlyOverrides)).toThrow(expectedMessage);
  });

  test("gives valid readings or a named error for 10,000 seeded inputs", () => {
    const value = fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.integer({ min: -200, max: 200 }));
    const series = fc.oneof(value, fc.array(value, { minLength: 1, maxLength: 3 }));
    const body = fc.oneof(
      fc.jsonValue(),
      fc
        .dictionary(fc.constantFrom("time", ...HOURLY_VARIABLES), series, { maxKeys: 2 })
        .map(createTwoHourBody),
      value.map((offset) => ({ ...createTwoHourBody(), utc_offset_seconds: offset })),
    );

    function hasValidOutcome(input: unknown) {
      try {
        return parseForecastResponse(input, 0).every(
          ({ time, ...fields }) =>
            Date.parse(time) % MS_PER_HOUR === 0 &&
            Object.values(fields).every((field) => field === null || Number.isFinite(field)),
        );
      } catch (error) {
        return (error as Error).message.startsWith("Invalid forecast response: ");
      }
    }

    fc.assert(
      fc.property(body, (input) => expect(hasValidOutcome(input)).toBe(true)),
      { numRuns: 10_000, seed: 2027 },
    );
  });
});
