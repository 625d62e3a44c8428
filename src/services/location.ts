import * as Location from "expo-location";

import type { GeographicPosition } from "@/models/coordinates";
import { runWithTimeout, TimeoutError } from "@/utils/runWithTimeout";
import { MS_PER_SECOND } from "@/utils/time";

import { convertPermissionResponse } from "./permission";

/** Long enough for a first satellite fix without a network. */
const POSITION_TIMEOUT_MS = 45 * MS_PER_SECOND;

/** "blocked" is a denial that only the system settings can reverse. */
export type LocationFailure = "denied" | "blocked" | "servicesOff" | "timeout" | "unavailable";

export type LocationResult =
  | { status: "found"; position: GeographicPosition; elevationM: number }
  | { status: LocationFailure };

export interface LocationSource {
  /** Asks for permission if necessary, then for one position. Never rejects. */
  requestPosition(): Promise<LocationResult>;
}

async function readPosition(): Promise<LocationResult> {
  // High accuracy uses satellites, the only source at a site without a network.
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
  return {
    status: "found",
    position: { lat: coords.latitude, lon: coords.longitude },
    elevationM: Math.round(coords.altitude ?? 0),
  };
}

async function requestDevicePosition(): Promise<LocationResult> {
  // Checked first, because iOS reports the permission as denied while services are off.
  if (!(await Location.hasServicesEnabledAsync())) return { status: "servicesOff" };

  const permission = convertPermissionResponse(await Location.requestForegroundPermissionsAsync());
  if (permission !== "granted") return { status: permission };

  return runWithTimeout(readPosition, POSITION_TIMEOUT_MS);
}

export function createDeviceLocationSource(): LocationSource {
  return {
    requestPosition: () =>
      requestDevicePosition().catch((error: unknown) => ({
        status: error instanceof TimeoutError ? "timeout" : "unavailable",
      })),
  };
}
