import type { CameraAccess } from "@/services/camera";
import type { PermissionResult } from "@/services/permission";

export interface FakeCameraAccess extends CameraAccess {
  getState(): PermissionResult;
  setState(state: PermissionResult): void;
}

export function createFakeCameraAccess(): FakeCameraAccess {
  let state: PermissionResult = "granted";

  return {
    requestPermission: async () => state,
    getState: () => state,
    setState(nextState) {
      state = nextState;
    },
  };
}
