import { Camera } from "expo-camera";

import { convertPermissionResponse } from "./permission";
import type { PermissionResult } from "./permission";

export interface CameraAccess {
  /** Shows the system prompt unless the user has already given a final answer. */
  requestPermission(): Promise<PermissionResult>;
}

export function createDeviceCameraAccess(): CameraAccess {
  return {
    requestPermission: async () =>
      convertPermissionResponse(await Camera.requestCameraPermissionsAsync()),
  };
}
