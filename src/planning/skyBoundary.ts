import { MS_PER_SIDEREAL_DEGREE } from "@/astronomy/ephemeris";
import { MS_PER_SIDEREAL_DAY, type TargetPath } from "@/astronomy/targetPath";
import type { Interval } from "@/models/interval";
import { clamp, DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";

/** Divides the 10-degree step of a profile, so that each of its corners is a vertex. */
const MAX_AZIMUTH_STEP_DEG = 2.5;
/** Ends the subdivision at a celestial pole, where the hour angle is discontinuous. */
const MIN_AZIMUTH_STEP_DEG = 0.0005;
const BANDS_PER_DEGREE = 10;

/** The east half of the sky has hour angles from -180 to 0, the west half from 0 to 180. */
interface Vertex {
  azDeg: number;
  hourAngleDeg: number;
  decDeg: number;
}

interface Segment {
  minDecDeg: number;
  maxDecDeg: number;
  /** Time after transit at which a target at `minDecDeg` crosses the segment. */
  offsetMs: number;
  offsetMsPerDecDeg: number;
}

/**
 * A closed line round the zenith, in hour angle and declination. In those coordinates the line is
 * fixed and a target moves along one declination, so its crossings need no time sampling.
 */
export interface SkyBoundary {
  /** A target between these two declinations is below the line at its lower transit. */
  southLimitDecDeg: number;
  northLimitDecDeg: number;
  /** The segments that touch each declination band, indexed by `getBandIndex`. */
  segmentsByBand: Segment[][];
}

function getBandIndex(decDeg: number): number {
  return Math.floor((decDeg + 90) * BANDS_PER_DEGREE);
}

function addSegment(segmentsByBand: Segment[][], start: Vertex, end: Vertex): void {
  if (start.decDeg === end.decDeg) return;
  const south = start.decDeg < end.decDeg ? start : end;
  const slope = (end.hourAngleDeg - start.hourAngleDeg) / (end.decDeg - start.decDeg);
  const segment = {
    minDecDeg: south.decDeg,
    maxDecDeg: Math.max(start.decDeg, end.decDeg),
    offsetMs: south.hourAngleDeg * MS_PER_SIDEREAL_DEGREE,
    offsetMsPerDecDeg: slope * MS_PER_SIDEREAL_DEGREE,
  };
  const lastIndex = getBandIndex(segment.maxDecDeg);
  for (let index = getBandIndex(segment.minDecDeg); index <= lastIndex; index++) {
    segmentsByBand[index].push(segment);
  }
}

function computeMidpointErrorDeg(start: Vertex, middle: Vertex, end: Vertex): number {
  const hourAngleErrorDeg = (start.hourAngleDeg + end.hourAngleDeg) / 2 - middle.hourAngleDeg;
  const decErrorDeg = (start.decDeg + end.decDeg) / 2 - middle.decDeg;
  return Math.hypot(hourAngleErrorDeg * Math.cos(middle.decDeg * RADIANS_PER_DEGREE), decErrorDeg);
}

/**
 * Converts the line with altitude `getAltitudeDeg(azDeg)`, as seen from latitude `latDeg`, to
 * segments whose middles are within `maxErrorDeg` of it.
 */
export function createSkyBoundary(
  latDeg: number,
  getAltitudeDeg: (azDeg: number) => number,
  maxErrorDeg: number,
): SkyBoundary {
  const sinLat = Math.sin(latDeg * RADIANS_PER_DEGREE);
  const cosLat = Math.cos(latDeg * RADIANS_PER_DEGREE);
  const segmentsByBand = Array.from({ length: getBandIndex(90) + 1 }, (): Segment[] => []);

  function createVertex(azDeg: number, hourAngleSign: number): Vertex {
    const altRad = getAltitudeDeg(azDeg) * RADIANS_PER_DEGREE;
    const up = Math.sin(altRad);
    const east = Math.cos(altRad) * Math.sin(azDeg * RADIANS_PER_DEGREE);
    const north = Math.cos(altRad) * Math.cos(azDeg * RADIANS_PER_DEGREE);
    const hourAngleRad = Math.atan2(Math.abs(east), up * cosLat - north * sinLat);
    return {
      azDeg,
      hourAngleDeg: hourAngleSign * hourAngleRad * DEGREES_PER_RADIAN,
      decDeg: Math.asin(clamp(up * sinLat + north * cosLat, -1, 1)) * DEGREES_PER_RADIAN,
    };
  }

  function subdivideArc(start: Vertex, end: Vertex, hourAngleSign: number): void {
    const middle = createVertex((start.azDeg + end.azDeg) / 2, hourAngleSign);
    const isAccurate = computeMidpointErrorDeg(start, middle, end) <= maxErrorDeg;
    if (isAccurate || end.azDeg - start.azDeg <= MIN_AZIMUTH_STEP_DEG) {
      addSegment(segmentsByBand, start, end);
    } else {
      subdivideArc(start, middle, hourAngleSign);
      subdivideArc(middle, end, hourAngleSign);
    }
  }

  for (let azDeg = 0; azDeg < 360; azDeg += MAX_AZIMUTH_STEP_DEG) {
    const sign = azDeg < 180 ? -1 : 1;
    subdivideArc(createVertex(azDeg, sign), createVertex(azDeg + MAX_AZIMUTH_STEP_DEG, sign), sign);
  }
  return {
    southLimitDecDeg: -90 - latDeg - getAltitudeDeg(180),
    northLimitDecDeg: 90 - latDeg + getAltitudeDeg(0),
    segmentsByBand,
  };
}

/** For the usual two to six values, this is several times faster than `Array.sort`. */
function insertSorted(values: number[], value: number): void {
  let index = values.length;
  for (; index > 0 && values[index - 1] > value; index--) values[index] = values[index - 1];
  values[index] = value;
}

/** Returns the ascending times after transit at which a target at `decDeg` crosses `boundary`. */
function findCrossingOffsetsMs(boundary: SkyBoundary, decDeg: number): number[] {
  const offsetsMs: number[] = [];
  const segments = boundary.segmentsByBand[getBandIndex(decDeg)];
  for (let index = 0; index < segments.length; index++) {
    const segment = segments[index];
    const decOffsetDeg = decDeg - segment.minDecDeg;
    // The half-open range counts a vertex that two segments share exactly once.
    if (decOffsetDeg < 0 || decDeg >= segment.maxDecDeg) continue;
    insertSorted(
      offsetsMs,
      Math.round(segment.offsetMs + decOffsetDeg * segment.offsetMsPerDecDeg),
    );
  }
  return offsetsMs;
}

/** Returns the parts of `range` in which the target is above `boundary`. */
export function findIntervalsAboveBoundary(
  boundary: SkyBoundary,
  { decDeg, transitMs }: TargetPath,
  range: Interval,
): Interval[] {
  const { startMs: rangeStartMs, endMs: rangeEndMs } = range;
  const offsetsMs = findCrossingOffsetsMs(boundary, decDeg);
  const crossingCount = offsetsMs.length;
  const startsAbove = decDeg > boundary.northLimitDecDeg || decDeg < boundary.southLimitDecDeg;
  if (crossingCount === 0) return startsAbove ? [{ startMs: rangeStartMs, endMs: rangeEndMs }] : [];
  if (startsAbove) {
    // The first crossing is a set. Moved one day on, it pairs with the last rise.
    offsetsMs.push(offsetsMs[0] + MS_PER_SIDEREAL_DAY);
    offsetsMs.shift();
  }

  const intervals: Interval[] = [];
  const lastSetMs = transitMs + offsetsMs[crossingCount - 1];
  const firstDayIndex = Math.ceil((rangeStartMs - lastSetMs) / MS_PER_SIDEREAL_DAY);
  let dayTransitMs = transitMs + firstDayIndex * MS_PER_SIDEREAL_DAY;
  while (dayTransitMs + offsetsMs[0] < rangeEndMs) {
    for (let index = 0; index < crossingCount; index += 2) {
      const riseMs = dayTransitMs + offsetsMs[index];
      const setMs = dayTransitMs + offsetsMs[index + 1];
      const startMs = riseMs > rangeStartMs ? riseMs : rangeStartMs;
      const endMs = setMs < rangeEndMs ? setMs : rangeEndMs;
      if (startMs < endMs) intervals.push({ startMs, endMs });
    }
    dayTransitMs += MS_PER_SIDEREAL_DAY;
  }
  return intervals;
}
