import {
  computeDeviceRotation,
  createAttitude,
  rotateHeading,
  type MotionSample,
} from "@/astronomy/attitude";
import { scaleVector } from "@/astronomy/vector";
import type { HorizontalPosition } from "@/models/coordinates";
import type { MotionSource } from "@/services/motion";
import type { PermissionResult } from "@/services/permission";
import { clamp, normalizeSignedDegrees } from "@/utils/math";
import { MS_PER_SECOND } from "@/utils/time";

/** In the state "silent", the sensors exist and are permitted but emit no sample. */
export type FakeMotionState = PermissionResult | "unavailable" | "silent";

export interface FakeMotionSource extends MotionSource {
  getState(): FakeMotionState;
  setState(state: FakeMotionState): void;
  getDirection(): HorizontalPosition;
  /** Turns the rear camera towards `direction`, whose azimuth is magnetic. */
  setDirection(direction: HorizontalPosition): void;
  getDisturbance(): number;
  /** Deflects the compass by `disturbanceDeg` while the gyroscope reports no rotation. */
  setDisturbance(disturbanceDeg: number): void;
  getSubscriberCount(): number;
}

const SAMPLE_INTERVAL_MS = 20;
const MAX_STEP_DEG = 3;

function stepTowards(start: HorizontalPosition, end: HorizontalPosition): HorizontalPosition {
  const azDifferenceDeg = normalizeSignedDegrees(end.azDeg - start.azDeg);
  return {
    azDeg: start.azDeg + clamp(azDifferenceDeg, -MAX_STEP_DEG, MAX_STEP_DEG),
    altDeg: start.altDeg + clamp(end.altDeg - start.altDeg, -MAX_STEP_DEG, MAX_STEP_DEG),
  };
}

export function createFakeMotionSource(): FakeMotionSource {
  let state: FakeMotionState = "granted";
  let targetDirection: HorizontalPosition = { azDeg: 180, altDeg: 30 };
  let disturbanceDeg = 0;
  let subscriberCount = 0;

  function addSampleListener(listener: (sample: MotionSample) => void): () => void {
    let direction = targetDirection;
    let timestampMs = Date.now();

    function createNextSample(): MotionSample {
      const previousAttitude = createAttitude(direction);
      direction = stepTowards(direction, targetDirection);
      timestampMs += SAMPLE_INTERVAL_MS;
      const attitude = createAttitude(direction);
      return {
        timestampMs,
        compassAttitude: rotateHeading(attitude, disturbanceDeg),
        angularVelocityRadPerSecond: scaleVector(
          computeDeviceRotation(previousAttitude, attitude),
          MS_PER_SECOND / SAMPLE_INTERVAL_MS,
        ),
        fieldStrengthMicrotesla: null,
      };
    }

    // A late tick delivers every sample that is due, as the event queue of a real sensor does.
    const intervalId = setInterval(() => {
      while (timestampMs < Date.now()) {
        const sample = createNextSample();
        if (state !== "silent") listener(sample);
      }
    }, SAMPLE_INTERVAL_MS);

    subscriberCount += 1;
    return () => {
      subscriberCount -= 1;
      clearInterval(intervalId);
    };
  }

  return {
    isAvailable: async () => state !== "unavailable",
    requestPermission: async () => (state === "denied" || state === "blocked" ? state : "granted"),
    subscribe: addSampleListener,
    getState: () => state,
    setState(nextState) {
      state = nextState;
    },
    getDirection: () => targetDirection,
    setDirection(direction) {
      targetDirection = direction;
    },
    getDisturbance: () => disturbanceDeg,
    setDisturbance(nextDisturbanceDeg) {
      disturbanceDeg = nextDisturbanceDeg;
    },
    getSubscriberCount: () => subscriberCount,
  };
}
