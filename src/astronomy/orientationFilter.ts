import { interpolateLinear, normalizeSignedDegrees } from "@/utils/math";
import { MS_PER_SECOND } from "@/utils/time";

import {
  computeCameraDirection,
  computeDeviceRotation,
  computeHeadingDifferenceDeg,
  rotateHeading,
  type MotionSample,
} from "./attitude";
import type { GeomagneticField } from "./geomagneticField";
import {
  convertRotationVectorToQuaternion,
  multiplyQuaternions,
  type Quaternion,
} from "./quaternion";
import { addVectors, scaleVector, subtractVectors, type Vector } from "./vector";

// A complementary filter for the heading. Tilt is taken from each sample unchanged, because metal
// does not disturb gravity. The heading follows the gyroscope and converges slowly on the compass
// while the two agree.

/** For this long after the first sample, the heading is the compass heading. */
const FINDING_NORTH_MS = 1500;
const MAX_DISAGREEMENT_DEG = 15;
/** A disagreement is steady while its mean stays this close to one value. */
const STEADY_TOLERANCE_DEG = 5;
/** An ignored compass is used again after it has steadily agreed for this long. */
const STEADY_AGREEMENT_MS = 1000;
/** It is also used again after steadily disagreeing, at a normal field strength, for this long. */
const STEADY_DISAGREEMENT_MS = 45_000;
const FIELD_STRENGTH_TOLERANCE_FRACTION = 0.2;

const HEADING_TIME_CONSTANT_MS = 10_000;
const MEAN_TIME_CONSTANT_MS = 500;
const BIAS_TIME_CONSTANT_MS = 60_000;

/** Two angular velocities further apart than this do not describe the rotation between them. */
const MAX_INTEGRATION_STEP_MS = 250;
const MAX_SAMPLE_GAP_MS = 5000;

export type CompassStatus = "findingNorth" | "tracking" | "ignoringCompass";

export interface OrientationState {
  field: GeomagneticField;
  sample: MotionSample;
  status: CompassStatus;
  startMs: number;
  /** The compass heading minus the filtered heading. */
  disagreementDeg: number;
  /** `disagreementDeg` with the compass noise averaged out. */
  meanDisagreementDeg: number;
  /** The start of the current period of steady disagreement. */
  steadyPeriod: { startMs: number; disagreementDeg: number };
  /** The time of the latest sample with an abnormal field strength, or `startMs`. */
  normalFieldStartMs: number;
  gyroBiasRadPerSecond: Vector;
  /** The calibration offset, added to every azimuth. */
  offsetDeg: number;
  /** True once `alignOrientation` has measured the heading against the sky. */
  isAligned: boolean;
}

export function createOrientationState(
  sample: MotionSample,
  field: GeomagneticField,
  offsetDeg: number,
): OrientationState {
  return {
    field,
    sample,
    status: "findingNorth",
    startMs: sample.timestampMs,
    disagreementDeg: 0,
    meanDisagreementDeg: 0,
    steadyPeriod: { startMs: sample.timestampMs, disagreementDeg: 0 },
    normalFieldStartMs: sample.timestampMs,
    gyroBiasRadPerSecond: { x: 0, y: 0, z: 0 },
    offsetDeg,
    isAligned: false,
  };
}

export function updateOrientation(state: OrientationState, sample: MotionSample): OrientationState {
  const elapsedMs = sample.timestampMs - state.sample.timestampMs;
  if (Math.abs(elapsedMs) > MAX_SAMPLE_GAP_MS) {
    return createOrientationState(sample, state.field, state.offsetDeg);
  }
  // Android repeats its latest sample on every display frame.
  if (elapsedMs <= 0) return state;

  if (state.status === "findingNorth") {
    const hasFoundNorth = sample.timestampMs - state.startMs >= FINDING_NORTH_MS;
    return { ...state, sample, status: hasFoundNorth ? "tracking" : "findingNorth" };
  }
  if (elapsedMs > MAX_INTEGRATION_STEP_MS) return { ...state, sample };

  const predictedState = trackSteadiness(integrateGyroscope(state, sample, elapsedMs), elapsedMs);
  return state.status === "tracking"
    ? followCompass(predictedState, elapsedMs)
    : reassessCompass(predictedState);
}

/** Returns the device attitude referenced to true north. */
export function computeTrueAttitude(state: OrientationState): Quaternion {
  const correctionDeg = state.field.declinationDeg + state.offsetDeg - state.disagreementDeg;
  return rotateHeading(state.sample.compassAttitude, correctionDeg);
}

/** Sets `offsetDeg` so that the rear camera has the azimuth `trueAzDeg`. */
export function alignOrientation(state: OrientationState, trueAzDeg: number): OrientationState {
  // Convergence that is still to come would move the sky off the aligned position.
  const settledState = state.status === "tracking" ? acceptCompass(state) : state;
  const errorDeg = trueAzDeg - computeCameraDirection(computeTrueAttitude(settledState)).azDeg;
  const offsetDeg = normalizeSignedDegrees(settledState.offsetDeg + errorDeg);
  return { ...settledState, offsetDeg, isAligned: true };
}

/** Returns the offset that gives a new filter, which starts on the compass, the same heading. */
export function computeCompassOffsetDeg(state: OrientationState): number {
  const ignoredDeg = state.status === "ignoringCompass" ? state.meanDisagreementDeg : 0;
  return normalizeSignedDegrees(state.offsetDeg - ignoredDeg);
}

function computeMagneticAttitude(state: OrientationState): Quaternion {
  return rotateHeading(state.sample.compassAttitude, -state.disagreementDeg);
}

/** Advances the filtered heading to `sample` with the gyroscope alone (trapezoidal rule). */
function integrateGyroscope(
  state: OrientationState,
  sample: MotionSample,
  elapsedMs: number,
): OrientationState {
  const meanVelocity = scaleVector(
    addVectors(state.sample.angularVelocityRadPerSecond, sample.angularVelocityRadPerSecond),
    0.5,
  );
  const deviceRotation = scaleVector(
    subtractVectors(meanVelocity, state.gyroBiasRadPerSecond),
    elapsedMs / MS_PER_SECOND,
  );
  const predictedAttitude = multiplyQuaternions(
    computeMagneticAttitude(state),
    convertRotationVectorToQuaternion(deviceRotation),
  );
  const disagreementDeg = computeHeadingDifferenceDeg(predictedAttitude, sample.compassAttitude);
  return updateGyroBias({ ...state, sample, disagreementDeg }, predictedAttitude);
}

/** A correction that keeps the same direction in the device frame is gyroscope bias. */
function updateGyroBias(
  state: OrientationState,
  uncorrectedAttitude: Quaternion,
): OrientationState {
  const correction = computeDeviceRotation(uncorrectedAttitude, computeMagneticAttitude(state));
  const biasStep = scaleVector(correction, MS_PER_SECOND / BIAS_TIME_CONSTANT_MS);
  return { ...state, gyroBiasRadPerSecond: subtractVectors(state.gyroBiasRadPerSecond, biasStep) };
}

function trackSteadiness(state: OrientationState, elapsedMs: number): OrientationState {
  const { timestampMs } = state.sample;
  const deviationDeg = normalizeSignedDegrees(state.disagreementDeg - state.meanDisagreementDeg);
  const meanDisagreementDeg = normalizeSignedDegrees(
    state.meanDisagreementDeg + (deviationDeg * elapsedMs) / MEAN_TIME_CONSTANT_MS,
  );
  const driftDeg = normalizeSignedDegrees(meanDisagreementDeg - state.steadyPeriod.disagreementDeg);
  return {
    ...state,
    meanDisagreementDeg,
    steadyPeriod:
      Math.abs(driftDeg) <= STEADY_TOLERANCE_DEG
        ? state.steadyPeriod
        : { startMs: timestampMs, disagreementDeg: meanDisagreementDeg },
    normalFieldStartMs: isFieldNormal(state) ? state.normalFieldStartMs : timestampMs,
  };
}

/** An unknown field strength counts as normal, so that it cannot lock the compass out. */
function isFieldNormal({ sample, field }: OrientationState): boolean {
  if (sample.fieldStrengthMicrotesla === null) return true;
  const strengthRatio = sample.fieldStrengthMicrotesla / field.strengthMicrotesla;
  return Math.abs(strengthRatio - 1) <= FIELD_STRENGTH_TOLERANCE_FRACTION;
}

function followCompass(state: OrientationState, elapsedMs: number): OrientationState {
  if (Math.abs(state.disagreementDeg) > MAX_DISAGREEMENT_DEG) {
    const steadyPeriod = { ...state.steadyPeriod, startMs: state.sample.timestampMs };
    return { ...state, status: "ignoringCompass", steadyPeriod };
  }
  const gain = elapsedMs / HEADING_TIME_CONSTANT_MS;
  const disagreementDeg = interpolateLinear(state.disagreementDeg, 0, gain);
  return updateGyroBias({ ...state, disagreementDeg }, computeMagneticAttitude(state));
}

function reassessCompass(state: OrientationState): OrientationState {
  const steadyMs = state.sample.timestampMs - state.steadyPeriod.startMs;
  const normalFieldMs = state.sample.timestampMs - state.normalFieldStartMs;
  const isAgreeing = Math.abs(state.meanDisagreementDeg) <= MAX_DISAGREEMENT_DEG;

  if (isAgreeing && steadyMs >= STEADY_AGREEMENT_MS) return { ...state, status: "tracking" };
  if (Math.min(steadyMs, normalFieldMs) >= STEADY_DISAGREEMENT_MS) return acceptCompass(state);
  return state;
}

/**
 * Moves the filtered heading onto the compass. An aligned heading is known to be right, so there
 * the offset absorbs the step and the true attitude does not change.
 */
function acceptCompass(state: OrientationState): OrientationState {
  const stepDeg = state.meanDisagreementDeg;
  return {
    ...state,
    status: "tracking",
    disagreementDeg: normalizeSignedDegrees(state.disagreementDeg - stepDeg),
    meanDisagreementDeg: 0,
    offsetDeg: state.isAligned
      ? normalizeSignedDegrees(state.offsetDeg - stepDeg)
      : state.offsetDeg,
  };
}
