import { DeviceMotion, Magnetometer } from "expo-sensors";
import { Platform } from "react-native";

import type { MotionSample } from "@/astronomy/attitude";
import { computeLength } from "@/astronomy/vector";

import type { MotionSource } from "./motion";
import { convertDeviceMotion } from "./motionConventions";
import { convertPermissionResponse, type PermissionResult } from "./permission";

/** Android emits on the first display frame after the interval, so 16 would drop frames at 60 Hz. */
const MOTION_INTERVAL_MS = 15;
const MAGNETOMETER_INTERVAL_MS = 200;

function subscribeToSensors(listener: (sample: MotionSample) => void): () => void {
  let fieldStrengthMicrotesla: number | null = null;

  Magnetometer.setUpdateInterval(MAGNETOMETER_INTERVAL_MS);
  const magnetometerSubscription = Magnetometer.addListener((field) => {
    // iOS reports a zero vector while the magnetometer is uncalibrated.
    fieldStrengthMicrotesla = computeLength(field) || null;
  });

  DeviceMotion.setUpdateInterval(MOTION_INTERVAL_MS);
  const motionSubscription = DeviceMotion.addListener((measurement) => {
    const sample = convertDeviceMotion(measurement, fieldStrengthMicrotesla, Platform.OS);
    if (sample) listener(sample);
  });

  return () => {
    motionSubscription.remove();
    magnetometerSubscription.remove();
  };
}

async function requestPermission(): Promise<PermissionResult> {
  // On Android expo-sensors would ask for "Physical activity", which guards none of these sensors.
  if (Platform.OS === "android") return "granted";
  return convertPermissionResponse(await DeviceMotion.requestPermissionsAsync());
}

export function createDeviceMotionSource(): MotionSource {
  return {
    isAvailable: async () =>
      (await DeviceMotion.isAvailableAsync()) && Magnetometer.isAvailableAsync(),
    requestPermission,
    subscribe: subscribeToSensors,
  };
}
