import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import type { TextAction } from "@/components/TextButton";
import { useOpenSystemSettings } from "@/components/useOpenSystemSettings";

import type { CameraBackground, CameraFailure } from "./useCameraBackground";
import type { MotionFailure, Pointing } from "./usePointing";

const MOTION_MESSAGES: Record<MotionFailure, string> = {
  denied: "Motion access is off, so the sky cannot follow you.",
  blocked: "Motion access is off under Privacy & Security › Motion & Fitness.",
  unavailable: "This phone lacks the gyroscope or compass needed to follow its movement.",
  timeout: "The motion sensors are not responding.",
};

const CAMERA_MESSAGES: Record<CameraFailure, string> = {
  denied: "Camera access is off, so only the map is shown.",
  blocked: "Camera access is off, so only the map is shown.",
  error: "The camera could not start. Another app may be using it.",
};

interface PointingNoticesProps {
  pointing: Pointing;
  background: CameraBackground;
  /** What to do on this screen without motion sensors. */
  fallbackAdvice: string;
}

export function PointingNotices({
  pointing,
  background,
  fallbackAdvice,
}: PointingNoticesProps): ReactNode {
  const openSettings = useOpenSystemSettings();

  function createAction(
    failure: MotionFailure | CameraFailure,
    retryRequest: () => void,
  ): TextAction | undefined {
    if (failure === "blocked") return { label: "Settings", onPress: openSettings };
    if (failure === "denied") return { label: "Allow", onPress: retryRequest };
    return failure === "error" ? { label: "Retry", onPress: retryRequest } : undefined;
  }

  if (pointing.failure) {
    return (
      <Notice
        icon="hand-left-outline"
        color="caution"
        message={`${MOTION_MESSAGES[pointing.failure]} ${fallbackAdvice}`}
        action={createAction(pointing.failure, pointing.requestAccess)}
      />
    );
  }
  if (pointing.isIgnoringCompass) {
    return (
      <Notice
        icon="magnet-outline"
        color="caution"
        message="Something is pulling the compass, so the gyroscope is holding the sky steady. Step away from metal."
      />
    );
  }
  return (
    background.failure && (
      <Notice
        icon="camera-outline"
        color="caution"
        message={CAMERA_MESSAGES[background.failure]}
        action={createAction(background.failure, background.startCamera)}
      />
    )
  );
}
