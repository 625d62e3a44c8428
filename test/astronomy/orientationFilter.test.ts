import { computeCameraDirection, createAttitude } from "@/astronomy/attitude";
import {
  computeTrueAttitude,
  createOrientationState,
  updateOrientation,
} from "@/astronomy/orientationFilter";
import { clamp } from "@/utils/math";

import { createMotionTrace, TRACE_FIELD } from "../support/motionTrace";

function getScanningPose(seconds) {
  return {
    azDeg: 20 + 70 * Math.sin(seconds / 3),
    altDeg: 35 + 25 * Math.sin(seconds / 2),
    rollDeg: 15 * Math.sin(seconds),
  };
}

/** Returns a 40 degree compass error from second 20 to second 50, with linear edges. */
function createDisturbance(rampSeconds) {
  return (seconds) => 40 * clamp(Math.min(seconds - 20, 50 - seconds) / rampSeconds, 0, 1);
}

function getWrongFirstHeadingDeg(seconds) {
  return seconds < 3 ? 25 : 0;
}

describe.each(["ios", "android"])("simulated %s trace", (platform) => {
  function startTrace(options = {}) {
    return createMotionTrace({ platform, getPose: getScanningPose, ...options });
  }

  test("finds true north within 1 degree in the first 2 s", () => {
    const trace = startTrace();
    trace.runUntil(2);

    expect(trace.getState().status).toBe("tracking");
    expect(trace.runUntil(20)).toBeLessThan(1);
  });

  test.each([0.01, 1, 3])(
    "stays within 2 degrees through a 30 s, 40 degree disturbance with a %d s onset",
    (rampSeconds) => {
      const trace = startTrace({ getCompassErrorDeg: createDisturbance(rampSeconds) });
      trace.runUntil(10);

      expect(trace.runUntil(90)).toBeLessThan(2);
    },
  );

  test("ignores the compass only while the disturbance lasts", () => {
    const trace = startTrace({ getCompassErrorDeg: createDisturbance(1) });

    const statuses = [19, 21, 49, 54].map((seconds) => {
      trace.runUntil(seconds);
      return trace.getState().status;
    });

    expect(statuses).toEqual(["tracking", "ignoringCompass", "ignoringCompass", "tracking"]);
  });

  test("converges on a compass that disagrees by less than 15 degrees", () => {
    const trace = startTrace({ getCompassErrorDeg: (seconds) => (seconds < 3 ? 11 : 0) });
    trace.runUntil(30);

    expect(trace.runUntil(120)).toBeLessThan(2);
  });

  test.each([
    ["horizon", (seconds) => ({ azDeg: 70, altDeg: 20 * Math.sin(seconds) })],
    ["zenith", (seconds) => ({ azDeg: 70, altDeg: 90 + 20 * Math.sin(seconds) })],
    ["north point", (seconds) => ({ azDeg: 20 * Math.sin(seconds), altDeg: 30 })],
  ])("does not jump when the camera crosses the %s", (_name, getPose) => {
    const trace = startTrace({ getPose });
    trace.runUntil(2);

    expect(trace.runUntil(30)).toBeLessThan(0.5);
  });

  test.each([
    ["moving", getScanningPose],
    ["stationary", () => ({ azDeg: 200, altDeg: 40 })],
  ])("is within 2 degrees after 10 minutes of gyroscope bias on a %s device", (_name, getPose) => {
    const trace = startTrace({ getPose, gyroBiasDegPerSecond: [0.3, 0.5, -0.4] });
    trace.runUntil(590);

    expect(trace.runUntil(600)).toBeLessThan(2);
  });

  test("stays within 2 degrees throughout 10 minutes of residual gyroscope bias", () => {
    const trace = startTrace({ gyroBiasDegPerSecond: [0.1, 0.1, -0.1] });
    trace.runUntil(2);

    expect(trace.runUntil(600)).toBeLessThan(2);
  });

  test("recovers from a first heading that is 25 degrees wrong after 45 s", () => {
    const trace = startTrace({ getCompassErrorDeg: getWrongFirstHeadingDeg });
    trace.runUntil(45);
    expect(trace.runUntil(47)).toBeGreaterThan(23);

    trace.runUntil(50);

    expect(trace.runUntil(90)).toBeLessThan(1);
  });

  test("keeps ignoring a steady compass while the field strength is abnormal", () => {
    const trace = startTrace({
      getCompassErrorDeg: (seconds) => (seconds < 10 ? 0 : 40),
      getFieldStrength: (seconds) => (seconds < 10 ? 50 : 85),
    });
    trace.runUntil(2);

    expect(trace.runUntil(120)).toBeLessThan(2);
  });

  test("keeps ignoring a compass whose disagreement fluctuates", () => {
    const trace = startTrace({
      getCompassErrorDeg: (seconds) => (seconds < 10 ? 0 : 40 + 15 * Math.sin(seconds / 2)),
    });
    trace.runUntil(2);

    expect(trace.runUntil(120)).toBeLessThan(2);
  });

  test("stays within 0.5 degrees after a Moon tap with a biased compass", () => {
    const trace = startTrace({ getCompassErrorDeg: () => 9 });
    trace.runUntil(5);

    trace.alignOnCentredBody();

    expect(trace.getState().offsetDeg).toBeCloseTo(-9, 0);
    expect(trace.runUntil(120)).toBeLessThan(0.5);
  });

  test("keeps a star alignment when the ignored compass is accepted again", () => {
    const trace = startTrace({ getCompassErrorDeg: getWrongFirstHeadingDeg });
    trace.runUntil(10);

    trace.alignOnCentredBody();

    expect(trace.runUntil(120)).toBeLessThan(0.5);
    expect(trace.getState()).toMatchObject({ status: "tracking", offsetDeg: expect.closeTo(0, 0) });
  });

  test("keeps an alignment made during a disturbance after the disturbance ends", () => {
    const trace = startTrace({
      getCompassErrorDeg: (seconds) => 9 + createDisturbance(0.01)(seconds),
    });
    trace.runUntil(30);

    trace.alignOnCentredBody();

    expect(trace.runUntil(120)).toBeLessThan(0.5);
  });
});

describe("sample timing", () => {
  function createSample(timestampMs, azDeg) {
    return {
      timestampMs,
      compassAttitude: createAttitude({ azDeg: azDeg - TRACE_FIELD.declinationDeg, altDeg: 30 }),
      angularVelocityRadPerSecond: { x: 0, y: 0, z: 0 },
      fieldStrengthMicrotesla: null,
    };
  }

  const trackingState = updateOrientation(
    createOrientationState(createSample(0, 100), TRACE_FIELD, 0),
    createSample(2000, 100),
  );

  test("skips a sample with a repeated timestamp", () => {
    expect(updateOrientation(trackingState, createSample(2000, 140))).toBe(trackingState);
  });

  test("follows a turn made during a short gap in the samples", () => {
    const state = updateOrientation(trackingState, createSample(3000, 190));

    expect(state.status).toBe("tracking");
    expect(computeCameraDirection(computeTrueAttitude(state)).azDeg).toBeCloseTo(190);
  });

  test("finds north again after a long gap in the samples", () => {
    expect(updateOrientation(trackingState, createSample(60_000, 190)).status).toBe("findingNorth");
  });
});
