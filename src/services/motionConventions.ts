import type { DeviceMotionMeasurement } from "expo-sensors";

import { composeAxisRotations, type MotionSample } from "@/astronomy/attitude";
import { scaleVector } from "@/astronomy/vector";
import { RADIANS_PER_DEGREE } from "@/utils/math";
import { MS_PER_SECOND } from "@/utils/time";

/** Android omits each member until its sensor has reported, whatever the library's type says. */
type Measurement = Partial<Pick<DeviceMotionMeasurement, "rotation" | "rotationRate">>;

/**
 * Converts a `DeviceMotion` event of expo-sensors. Returns null if the event is incomplete.
 *
 * - `rotation` holds z-x-y Euler angles in radians. Magnetic north is the world's x axis on iOS
 *   and its y axis on Android.
 * - `rotationRate` is in degrees per second, about z, y, x on iOS and about x, y, z on Android.
 */
export function convertDeviceMotion(
  { rotation, rotationRate }: Measurement,
  fieldStrengthMicrotesla: number | null,
  platform: string,
): MotionSample | null {
  // Android computes `beta` with an unclamped arcsine, which can be NaN for an upright device.
  if (!rotation || !rotationRate || Number.isNaN(rotation.beta)) return null;

  const isIos = platform === "ios";
  const { alpha, beta, gamma } = rotationRate;
  const rateDegPerSecond = isIos
    ? { x: gamma, y: beta, z: alpha }
    : { x: alpha, y: beta, z: gamma };
  return {
    timestampMs: rotation.timestamp * MS_PER_SECOND,
    compassAttitude: composeAxisRotations(
      ["z", isIos ? rotation.alpha + Math.PI / 2 : rotation.alpha],
      ["x", rotation.beta],
      ["y", rotation.gamma],
    ),
    angularVelocityRadPerSecond: scaleVector(rateDegPerSecond, RADIANS_PER_DEGREE),
    fieldStrengthMicrotesla,
  };
}
