import {
  computeTracedProfile,
  EMPTY_HORIZON_TRACE,
  extendTrace,
  interruptTrace,
} from "@/planning/horizonTrace";

/** `points` are pairs of azimuth and altitude. */
function recordPoints(points, initialTrace = EMPTY_HORIZON_TRACE) {
  return points.reduce(
    (trace, [azDeg, altDeg]) => extendTrace(trace, { azDeg, altDeg }),
    initialTrace,
  );
}

/** Returns the traced altitudes by azimuth. */
function getTracedAltitudes(trace) {
  const entries = computeTracedProfile(trace).map((altDeg, index) => [index * 10, altDeg]);
  return Object.fromEntries(entries.filter(([, altDeg]) => altDeg !== null));
}

test.each([7, -7])("a full turn in steps of %d degrees fills all 36 values", (stepDeg) => {
  const trace = recordPoints(
    Array.from({ length: 53 }, (_, index) => [123 + index * stepDeg, 24.6]),
  );

  expect(computeTracedProfile(trace)).toEqual(Array(36).fill(25));
});

test("fills only the directions crossed, wrapping at north", () => {
  const trace = recordPoints([
    [348, 12],
    [359.7, 12],
    [14, 12],
  ]);

  expect(getTracedAltitudes(trace)).toEqual({ 350: 12, 0: 12, 10: 12 });
});

test("keeps a narrow peak between two directions", () => {
  const trace = recordPoints([
    [90, 5],
    [92, 5],
    [93, 40],
    [94, 5],
    [100, 5],
  ]);

  expect(getTracedAltitudes(trace)).toEqual({ 90: 40, 100: 5 });
});

test("replaces an earlier pass with a later one", () => {
  const trace = recordPoints([
    [82, 50],
    [98, 50],
    [97, 20],
    [82, 20],
  ]);

  expect(getTracedAltitudes(trace)).toEqual({ 90: 20 });
});

test("keeps the altitude when the phone is lowered", () => {
  const trace = recordPoints([
    [90, 30],
    [90, 10],
    [90, -10],
    [105, -50],
  ]);

  expect(getTracedAltitudes(trace)).toEqual({ 90: 30 });
});

test("records a skyline below the horizontal as 0", () => {
  expect(getTracedAltitudes(recordPoints([[90, -3]]))).toEqual({ 90: 0 });
});

test("records nothing near the zenith", () => {
  expect(
    getTracedAltitudes(
      recordPoints([
        [90, 88],
        [100, 89],
      ]),
    ),
  ).toEqual({});
});

test("does not interpolate across a gap in the samples", () => {
  expect(
    getTracedAltitudes(
      recordPoints([
        [90, 10],
        [150, 10],
      ]),
    ),
  ).toEqual({ 90: 10, 150: 10 });
});

test("does not interpolate across an interruption", () => {
  const trace = recordPoints([[95, 10]], interruptTrace(recordPoints([[85, 10]])));

  expect(getTracedAltitudes(trace)).toEqual({});
});
