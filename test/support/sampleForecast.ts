import { getTonightDate } from "@/astronomy/night";
import type { Site } from "@/models/site";
import { getRequestRange } from "@/planning/forecastCoverage";
import type { ForecastReading } from "@/services/forecastSource";
import { getWallClock } from "@/utils/civilDate";
import { clamp } from "@/utils/math";
import { MS_PER_DAY, MS_PER_HOUR } from "@/utils/time";

interface SampleNight {
  /** Total cloud from 18:00 to 07:00. The daytime takes the nearest value. */
  cloudPct: number[];
  /** Low, mid and high cloud as fractions of the total. */
  layerFractions: [number, number, number];
  /** Rain chance under full cover. */
  rainPct: number;
  minTempC: number;
  dewPointC: number;
  gustKmh: number;
}

const CLEAR_NIGHT: SampleNight = {
  cloudPct: [14, 9, 5, 2, 0, 0, 0, 0, 1, 3, 4, 8, 12, 17],
  layerFractions: [0, 0.2, 1],
  rainPct: 0,
  minTempC: 5,
  dewPointC: -4,
  gustKmh: 9,
};

const OVERCAST_NIGHT: SampleNight = {
  cloudPct: [84, 91, 97, 100, 100, 100, 100, 98, 100, 96, 93, 90, 88, 85],
  layerFractions: [0.95, 0.8, 0.45],
  rainPct: 75,
  minTempC: 7,
  dewPointC: 6,
  gustKmh: 44,
};

/** Each list starts with tonight and repeats. */
const SAMPLE_NIGHTS = {
  clear: [CLEAR_NIGHT],
  cloudy: [OVERCAST_NIGHT],
  sample: [
    {
      cloudPct: [72, 58, 41, 18, 8, 4, 2, 3, 9, 21, 44, 66, 74, 81],
      layerFractions: [0.3, 0.42, 0.9],
      rainPct: 18,
      minTempC: 5,
      dewPointC: 4,
      gustKmh: 12,
    },
    CLEAR_NIGHT,
    {
      cloudPct: [12, 15, 19, 26, 38, 27, 49, 63, 78, 86, 92, 95, 97, 99],
      layerFractions: [0.2, 0.65, 0.95],
      rainPct: 35,
      minTempC: 9,
      dewPointC: 3,
      gustKmh: 33,
    },
    OVERCAST_NIGHT,
    { ...OVERCAST_NIGHT, cloudPct: [96, 92, 88, 81, 77, 70, 64, 66, 58, 49, 42, 36, 28, 22] },
    { ...CLEAR_NIGHT, cloudPct: [55, 61, 52, 47, 39, 33, 22, 14, 8, 6, 11, 32, 40, 46] },
    { ...CLEAR_NIGHT, cloudPct: [38, 35, 31, 20, 12, 7, 3, 2, 2, 5, 13, 30, 34, 37] },
  ],
} satisfies Record<string, SampleNight[]>;

export type SampleWeather = keyof typeof SAMPLE_NIGHTS;

const DAILY_TEMPERATURE_RANGE_C = 11;
const COLDEST_HOUR_AFTER_NOON = 17;

function createReading(timeMs: number, night: SampleNight, hourAfterNoon: number): ForecastReading {
  const cloudIndex = clamp(hourAfterNoon - 6, 0, night.cloudPct.length - 1);
  const cloudTotal = night.cloudPct[cloudIndex];
  const [cloudLow, cloudMid, cloudHigh] = night.layerFractions.map((fraction) =>
    Math.round(cloudTotal * fraction),
  );
  const warmthFraction = Math.sin((Math.PI * (hourAfterNoon - COLDEST_HOUR_AFTER_NOON)) / 24) ** 2;
  const tempC = night.minTempC + DAILY_TEMPERATURE_RANGE_C * warmthFraction;
  const humidityPct = Math.round(100 * Math.exp(-0.068 * (tempC - night.dewPointC)));
  return {
    time: new Date(timeMs).toISOString(),
    cloudTotal,
    cloudLow,
    cloudMid,
    cloudHigh,
    precipProb: Math.round(night.rainPct * (cloudTotal / 100) ** 2),
    tempC,
    dewPointC: night.dewPointC,
    humidityPct,
    gustKmh: night.gustKmh * (0.7 + 0.3 * warmthFraction),
    visibilityM: 60_000 - 450 * humidityPct,
  };
}

/** Returns synthetic readings for the hours that a real request at `nowMs` would cover. */
export function createSampleReadings(
  weather: SampleWeather,
  site: Site,
  dayCount: number,
  nowMs: number,
): ForecastReading[] {
  const nights: SampleNight[] = SAMPLE_NIGHTS[weather];
  const firstNoonMs = Date.parse(getTonightDate(site, nowMs)) + MS_PER_DAY / 2;
  const { startMs, endMs } = getRequestRange(site.tz, dayCount, nowMs);
  const readings: ForecastReading[] = [];
  for (let timeMs = startMs; timeMs < endMs; timeMs += MS_PER_HOUR) {
    const elapsedMs = getWallClock(timeMs, site.tz).getTime() - firstNoonMs;
    const nightIndex = Math.floor(elapsedMs / MS_PER_DAY);
    const hourAfterNoon = Math.floor((elapsedMs - nightIndex * MS_PER_DAY) / MS_PER_HOUR);
    const night = nights[Math.abs(nightIndex) % nights.length];
    readings.push(createReading(timeMs, night, hourAfterNoon));
  }
  return readings;
}
