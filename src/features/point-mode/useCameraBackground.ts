import { useState } from "react";

import { useServices } from "@/state/ServicesContext";

export type CameraFailure = "denied" | "blocked" | "error";

export interface CameraBackground {
  isOn: boolean;
  failure: CameraFailure | null;
  /** Asks for the camera permission first. Never rejects. */
  startCamera(): Promise<void>;
  /** Also clears `failure`. */
  stopCamera(): void;
  reportError(): void;
}

export function useCameraBackground(): CameraBackground {
  const { camera } = useServices();
  const [state, setState] = useState<CameraFailure | "granted" | "off">("off");
  return {
    isOn: state === "granted",
    failure: state === "granted" || state === "off" ? null : state,
    startCamera: () => camera.requestPermission().then(setState, () => setState("error")),
    stopCamera: () => setState("off"),
    reportError: () => setState("error"),
  };
}
