import * as Location from "expo-location";

import type { GeographicPosition } from "@/models/coordinates";
import { MS_PER_SECOND } from "@/utils/time";

const POSITION_TIMEOUT_MS = 20 * MS_PER_SECOND;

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

  const permission = await Location.requestForegroundPermissionsAsync();
  if (!permission.granted) return { status: permission.canAskAgain ? "denied" : "blocked" };

  // getCurrentPositionAsync has no timeout of its own.
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve({ status: "timeout" }), POSITION_TIMEOUT_MS);
    readPosition()
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

export function createDeviceLocationSource(): LocationSource {
  return {
    requestPosition: () => requestDevicePosition().catch(() => ({ status: "unavailable" })),
  };
}
