import { Euler, MathUtils, Quaternion, Vector3 } from "three";

import {
  alignOrientation,
  computeTrueAttitude,
  createOrientationState,
  updateOrientation,
} from "@/astronomy/orientationFilter";
import { convertDeviceMotion } from "@/services/motionConventions";

// The simulation uses three.js for its rotations, so it shares no mathematics with the filter.

const { degToRad, radToDeg, seededRandom } = MathUtils;

const SAMPLE_RATE_HZ = 60;
const COMPASS_NOISE_DEG = 1.5;
const GYRO_NOISE_DEG_PER_SECOND = 0.3;
export const TRACE_FIELD = { declinationDeg: -12, strengthMicrotesla: 50 };

function createNoise(amplitude) {
  return (2 * seededRandom() - 1) * amplitude;
}

function createPoseQuaternion({ azDeg, altDeg, rollDeg = 0 }) {
  return new Quaternion()
    .setFromEuler(new Euler(degToRad(90 + altDeg), 0, degToRad(-azDeg), "ZXY"))
    .multiply(new Quaternion().setFromAxisAngle(new Vector3(0, 0, 1), degToRad(rollDeg)));
}

/** Differentiates `getPose` numerically. Returns degrees per second in the device frame. */
function computeAngularVelocity(getPose, timeSeconds) {
  const stepSeconds = 1e-5;
  const { x, y, z } = createPoseQuaternion(getPose(timeSeconds))
    .invert()
    .multiply(createPoseQuaternion(getPose(timeSeconds + stepSeconds)));
  return [x, y, z].map((component) => radToDeg((2 * component) / stepSeconds));
}

/** Returns the event that expo-sensors' `DeviceMotion` emits on `platform`. */
function createMeasurement(platform, magneticPose, [x, y, z], timestamp) {
  const euler = new Euler().setFromQuaternion(createPoseQuaternion(magneticPose), "ZXY");
  const rotation = { alpha: euler.z, beta: euler.x, gamma: euler.y, timestamp };
  if (platform === "android") {
    return { rotation, rotationRate: { alpha: x, beta: y, gamma: z, timestamp } };
  }
  return {
    rotation: { ...rotation, alpha: euler.z - Math.PI / 2 },
    rotationRate: { alpha: z, beta: y, gamma: x, timestamp },
  };
}

/** Feeds the filter with noisy sensor events. Each `get...` option takes the time in seconds. */
export function createMotionTrace({
  platform,
  getPose,
  getCompassErrorDeg = () => 0,
  getFieldStrength = () => TRACE_FIELD.strengthMicrotesla,
  gyroBiasDegPerSecond = [0, 0, 0],
}) {
  let state = null;
  let sampleIndex = 0;
  let pose = getPose(0);
  seededRandom(1);

  function processSample() {
    const timeSeconds = sampleIndex++ / SAMPLE_RATE_HZ;
    pose = getPose(timeSeconds);
    const compassErrorDeg = getCompassErrorDeg(timeSeconds) + createNoise(COMPASS_NOISE_DEG);
    const azDeg = pose.azDeg - TRACE_FIELD.declinationDeg + compassErrorDeg;
    const angularVelocity = computeAngularVelocity(getPose, timeSeconds).map(
      (rate, axis) => rate + gyroBiasDegPerSecond[axis] + createNoise(GYRO_NOISE_DEG_PER_SECOND),
    );
    const event = createMeasurement(platform, { ...pose, azDeg }, angularVelocity, timeSeconds);
    const sample = convertDeviceMotion(event, getFieldStrength(timeSeconds), platform);
    state = state
      ? updateOrientation(state, sample)
      : createOrientationState(sample, TRACE_FIELD, 0);
  }

  function measureErrorDeg() {
    const { x, y, z, w } = computeTrueAttitude(state);
    return radToDeg(createPoseQuaternion(pose).angleTo(new Quaternion(x, y, z, w)));
  }

  return {
    /** Advances to `endSeconds` and returns the greatest attitude error on the way, in degrees. */
    runUntil(endSeconds) {
      let maxErrorDeg = 0;
      while (sampleIndex <= endSeconds * SAMPLE_RATE_HZ) {
        processSample();
        maxErrorDeg = Math.max(maxErrorDeg, measureErrorDeg());
      }
      return maxErrorDeg;
    },
    /** Aligns on a body that lies exactly where the device points. */
    alignOnCentredBody() {
      state = alignOrientation(state, pose.azDeg);
    },
    getState: () => state,
  };
}
