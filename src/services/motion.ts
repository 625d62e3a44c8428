import type { MotionSample } from "@/astronomy/attitude";

import type { PermissionResult } from "./permission";

export interface MotionSource {
  /** False on a device that lacks a gyroscope or a magnetometer. */
  isAvailable(): Promise<boolean>;
  /** Shows the system prompt unless the user has already given a final answer. */
  requestPermission(): Promise<PermissionResult>;
  /** Starts the sensors. Returns a function that stops them. */
  subscribe(listener: (sample: MotionSample) => void): () => void;
}
