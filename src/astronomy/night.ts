import { Body, HourAngle, KM_PER_AU, Observer } from "astronomy-engine";

import type { Interval } from "@/models/interval";
import type { Site } from "@/models/site";
import { addDays, getCivilDate, getCivilTimeMs } from "@/utils/civilDate";
import { subtractIntervals } from "@/utils/intervals";
import { DEGREES_PER_RADIAN, normalizeSignedDegrees } from "@/utils/math";
import { MS_PER_DAY } from "@/utils/time";

import { createAltitudeSeries, findIntervalsAbove } from "./altitudeSearch";
import {
  createEphemeris,
  type Ephemeris,
  type EphemerisBody,
  getGeocentricVector,
  getSiderealTimeDeg,
  getTopocentricVector,
} from "./ephemeris";
import { computeElevationDeg, convertVectorToEquatorial, DEGREES_PER_HOUR } from "./frames";
import { computeMoonState, type MoonState } from "./moon";
import { BODY_RADII_KM } from "./solarSystem";
import { createTwilightBands, TWILIGHT_ALTITUDES_DEG, type TwilightBand } from "./twilight";
import { computeLength } from "./vector";

const HORIZON_REFRACTION_DEG = 34 / 60;
const BODY_RADII_AU: Record<EphemerisBody, number> = {
  sun: BODY_RADII_KM.Sun / KM_PER_AU,
  moon: BODY_RADII_KM.Moon / KM_PER_AU,
};
const MS_PER_SOLAR_DEGREE = MS_PER_DAY / 360;
const MAX_SUN_DECLINATION_DEG_PER_DAY = 0.41;

export type WindowKind = "astronomical" | "nautical";

/** The time with the Sun below -18 degrees or, on a night without any, below -12 degrees. */
export interface ImagingWindow extends Interval {
  kind: WindowKind;
}

/**
 * One night at one site, from solar noon (`startMs`) to the next (`endMs`). An event that does not
 * occur in that range is `null`; of two, the first is given. The Moon's state is at solar midnight.
 */
export interface Night extends Interval, MoonState {
  /** Civil date of the evening in the site's zone. */
  date: string;
  solarMidnightMs: number;
  window: ImagingWindow | null;
  sunsetMs: number | null;
  sunriseMs: number | null;
  civilDuskMs: number | null;
  civilDawnMs: number | null;
  nauticalDuskMs: number | null;
  nauticalDawnMs: number | null;
  astronomicalDuskMs: number | null;
  astronomicalDawnMs: number | null;
  /** Consecutive bands that cover the night. */
  twilightBands: TwilightBand[];
  minSunAltDeg: number;
  moonriseMs: number | null;
  moonsetMs: number | null;
  moonUpIntervals: Interval[];
  ephemeris: Ephemeris;
}

/** Returns the Sun's upper transit nearest to 12:00 on the site's clock, to within 15 seconds. */
function estimateSolarNoonMs(site: Site, date: string): number {
  const clockNoonMs = getCivilTimeMs(date, 12, site.tz);
  const observer = new Observer(site.lat, site.lon, 0);
  const hourAngleDeg = HourAngle(Body.Sun, new Date(clockNoonMs), observer) * DEGREES_PER_HOUR;
  return Math.round(clockNoonMs - normalizeSignedDegrees(hourAngleDeg) * MS_PER_SOLAR_DEGREE);
}

/** Returns the instant near `estimateMs` at which the Sun has `hourAngleDeg`. */
function findSunHourAngleMs(
  ephemeris: Ephemeris,
  hourAngleDeg: number,
  estimateMs: number,
): number {
  const { raDeg } = convertVectorToEquatorial(getGeocentricVector(ephemeris, "sun", estimateMs));
  const errorDeg = getSiderealTimeDeg(ephemeris, estimateMs) - raDeg - hourAngleDeg;
  return Math.round(estimateMs - normalizeSignedDegrees(errorDeg) * MS_PER_SOLAR_DEGREE);
}

/** Returns the parts of `range` in which the refracted upper limb of `body` is above the horizon. */
function findUpIntervals(ephemeris: Ephemeris, body: EphemerisBody, range: Interval): Interval[] {
  const upperLimb = createAltitudeSeries((timeMs) => {
    const vector = getTopocentricVector(ephemeris, body, timeMs);
    const radiusDeg = (BODY_RADII_AU[body] / computeLength(vector)) * DEGREES_PER_RADIAN;
    return computeElevationDeg(vector) + radiusDeg;
  }, range);
  return findIntervalsAbove(upperLimb, -HORIZON_REFRACTION_DEG);
}

function findRiseMs(intervalsAbove: Interval[], range: Interval): number | null {
  return intervalsAbove.find(({ startMs }) => startMs > range.startMs)?.startMs ?? null;
}

function findSetMs(intervalsAbove: Interval[], range: Interval): number | null {
  return intervalsAbove.find(({ endMs }) => endMs < range.endMs)?.endMs ?? null;
}

/** Returns the longest part of `range` outside `sunAbove`. Only near a pole are there two. */
function findWindow(kind: WindowKind, sunAbove: Interval[], range: Interval): ImagingWindow | null {
  const [longest] = subtractIntervals([range], sunAbove).sort(
    (a, b) => b.endMs - b.startMs - (a.endMs - a.startMs),
  );
  return longest ? { kind, ...longest } : null;
}

/** Computes the night whose evening falls on the civil `date`, such as "2027-01-09". */
export function computeNight(site: Site, date: string): Night {
  const noonEstimateMs = estimateSolarNoonMs(site, date);
  const ephemeris = createEphemeris(site, noonEstimateMs);
  const solarMidnightMs = findSunHourAngleMs(ephemeris, 180, noonEstimateMs + MS_PER_DAY / 2);
  const range = {
    startMs: findSunHourAngleMs(ephemeris, 0, noonEstimateMs),
    endMs: findSunHourAngleMs(ephemeris, 0, noonEstimateMs + MS_PER_DAY),
  };

  const sunCenter = createAltitudeSeries(
    (timeMs) => computeElevationDeg(getTopocentricVector(ephemeris, "sun", timeMs)),
    range,
  );
  const day = findUpIntervals(ephemeris, "sun", range);
  const civil = findIntervalsAbove(sunCenter, TWILIGHT_ALTITUDES_DEG.civil);
  const nautical = findIntervalsAbove(sunCenter, TWILIGHT_ALTITUDES_DEG.nautical);
  const astronomical = findIntervalsAbove(sunCenter, TWILIGHT_ALTITUDES_DEG.astronomical);
  const moonUpIntervals = findUpIntervals(ephemeris, "moon", range);

  return {
    date,
    ...range,
    solarMidnightMs,
    window:
      findWindow("astronomical", astronomical, range) ?? findWindow("nautical", nautical, range),
    sunsetMs: findSetMs(day, range),
    sunriseMs: findRiseMs(day, range),
    civilDuskMs: findSetMs(civil, range),
    civilDawnMs: findRiseMs(civil, range),
    nauticalDuskMs: findSetMs(nautical, range),
    nauticalDawnMs: findRiseMs(nautical, range),
    astronomicalDuskMs: findSetMs(astronomical, range),
    astronomicalDawnMs: findRiseMs(astronomical, range),
    twilightBands: createTwilightBands({ day, civil, nautical, astronomical, night: [range] }),
    minSunAltDeg: Math.min(...sunCenter.samples.map(({ altDeg }) => altDeg)),
    moonriseMs: findRiseMs(moonUpIntervals, range),
    moonsetMs: findSetMs(moonUpIntervals, range),
    moonUpIntervals,
    ...computeMoonState(ephemeris, solarMidnightMs),
    ephemeris,
  };
}

/**
 * Returns the date of the night in progress at `nowMs` until its window ends (sunrise without a
 * window, solar noon without either), and from then on the date of the coming night.
 */
export function getTonightDate(site: Site, nowMs: number): string {
  // Where the clock is far from solar time, a night can end two civil dates after its own.
  for (let date = addDays(getCivilDate(nowMs, site.tz), -2); ; date = addDays(date, 1)) {
    const night = computeNight(site, date);
    if (nowMs < (night.window?.endMs ?? night.sunriseMs ?? night.endMs)) return date;
  }
}

/** Returns the first date after `date` whose night has a window. Every site has one within a year. */
export function findNextDarkDate(site: Site, date: string): string {
  let night = computeNight(site, addDays(date, 1));
  while (!night.window) {
    // The Sun's lowest altitude changes no faster than its declination, so no dark night is skipped.
    const excessDeg = night.minSunAltDeg - TWILIGHT_ALTITUDES_DEG.nautical;
    const dayCount = Math.max(1, Math.floor(excessDeg / MAX_SUN_DECLINATION_DEG_PER_DAY));
    night = computeNight(site, addDays(night.date, dayCount));
  }
  return night.date;
}
