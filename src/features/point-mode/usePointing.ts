import { useEffect, useEffectEvent, useRef, useState } from "react";

import { computeDeviceRotation, type MotionSample } from "@/astronomy/attitude";
import { convertHorizontalToVector } from "@/astronomy/frames";
import { computeGeomagneticField } from "@/astronomy/geomagneticField";
import {
  alignOrientation,
  computeCompassOffsetDeg,
  computeTrueAttitude,
  createOrientationState,
  updateOrientation,
  type CompassStatus,
  type OrientationState,
} from "@/astronomy/orientationFilter";
import type { Quaternion } from "@/astronomy/quaternion";
import { computeLength } from "@/astronomy/vector";
import type { SkyCamera } from "@/renderer/skyCamera";
import { useIsScreenVisible } from "@/renderer/useIsScreenVisible";
import { useSkyCamera } from "@/renderer/useSkyCamera";
import { useActiveSite } from "@/state/NightContext";
import { useServices } from "@/state/ServicesContext";
import { DEGREES_PER_RADIAN } from "@/utils/math";

import { useCompassCalibration } from "./useCompassCalibration";
import { useMotionAccess, type MotionAccess } from "./useMotionAccess";

const FIRST_SAMPLE_TIMEOUT_MS = 3000;
const INITIAL_ALT_DEG = 30;
const INITIAL_FOV_DEG = 50;
/** A fraction of the field of view: about a quarter of a point on a phone. */
const MIN_TURN_FRACTION = 1 / 1500;

/** Why the sky cannot follow the device. */
export type MotionFailure = "denied" | "blocked" | "unavailable" | "timeout";

export interface Pointing {
  skyCamera: SkyCamera;
  /** True once the sky follows the device and north has been found. */
  hasHeading: boolean;
  isIgnoringCompass: boolean;
  failure: MotionFailure | null;
  isAligned: boolean;
  /** Declares the true azimuth of the crosshair and stores the resulting offset. */
  alignHeading(trueAzDeg: number): void;
  /** Discards the offset and finds north again. */
  recalibrateHeading(): void;
  requestAccess(): void;
}

function getFailure(access: MotionAccess, hasTimedOut: boolean): MotionFailure | null {
  if (access === "checking") return null;
  if (access === "granted") return hasTimedOut ? "timeout" : null;
  return access;
}

/** Returns a function that turns `skyCamera`. It skips sub-pixel turns, so a still sky is not redrawn. */
function createAttitudeSetter(skyCamera: SkyCamera): (attitude: Quaternion) => void {
  let drawnAttitude: Quaternion | null = null;
  return (attitude) => {
    const turnRad = drawnAttitude
      ? computeLength(computeDeviceRotation(drawnAttitude, attitude))
      : Infinity;
    if (turnRad * DEGREES_PER_RADIAN < MIN_TURN_FRACTION * skyCamera.getFieldOfView()) return;
    drawnAttitude = attitude;
    skyCamera.setAttitude(attitude);
  };
}

/** Turns a sky camera with the device while the screen is visible. A sample renders no component. */
export function usePointing(): Pointing {
  const { motion, clock } = useServices();
  const { site } = useActiveSite();
  const isVisible = useIsScreenVisible();
  const [access, requestAccess] = useMotionAccess(isVisible);
  const { isLoaded, alignedOffsetDeg, saveCalibration } = useCompassCalibration();
  const [status, setStatus] = useState<CompassStatus | "timeout" | null>(null);
  const filterStateRef = useRef<OrientationState>(null);
  const skyCamera = useSkyCamera({
    direction: convertHorizontalToVector({
      azDeg: site.lat < 0 ? 0 : 180,
      altDeg: INITIAL_ALT_DEG,
    }),
    fovDeg: INITIAL_FOV_DEG,
  });
  const [setAttitude] = useState(() => createAttitudeSetter(skyCamera));

  const handleSample = useEffectEvent((sample: MotionSample) => {
    const previousState = filterStateRef.current;
    const state = previousState
      ? updateOrientation(previousState, sample)
      : createOrientationState(
          sample,
          computeGeomagneticField(site, clock.getNowMs()),
          alignedOffsetDeg ?? 0,
        );
    filterStateRef.current = state;
    setAttitude(computeTrueAttitude(state));
    if (state.status === previousState?.status) return;

    setStatus(state.status);
    // The compass may have returned from a disturbance, which changes its offset from the sky.
    if (state.isAligned && state.status === "tracking") {
      saveCalibration(computeCompassOffsetDeg(state), "moon");
    }
  });

  const areSensorsOn = isVisible && isLoaded && access === "granted";
  useEffect(() => {
    if (!areSensorsOn) return;
    const timer = setTimeout(
      () => setStatus((current) => current ?? "timeout"),
      FIRST_SAMPLE_TIMEOUT_MS,
    );
    const unsubscribe = motion.subscribe((sample) => {
      clearTimeout(timer);
      handleSample(sample);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
      filterStateRef.current = null;
    };
  }, [areSensorsOn, motion]);

  return {
    skyCamera,
    hasHeading: areSensorsOn && (status === "tracking" || status === "ignoringCompass"),
    isIgnoringCompass: status === "ignoringCompass",
    failure: getFailure(access, status === "timeout"),
    isAligned: alignedOffsetDeg !== null,
    alignHeading(trueAzDeg) {
      if (!filterStateRef.current) return;
      filterStateRef.current = alignOrientation(filterStateRef.current, trueAzDeg);
      saveCalibration(computeCompassOffsetDeg(filterStateRef.current), "moon");
    },
    recalibrateHeading() {
      if (!filterStateRef.current) return;
      const { sample, field } = filterStateRef.current;
      filterStateRef.current = createOrientationState(sample, field, 0);
      setStatus(filterStateRef.current.status);
      saveCalibration(0, "auto");
    },
    requestAccess,
  };
}
