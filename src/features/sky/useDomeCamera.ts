import { useWindowDimensions } from "react-native";

import { convertHorizontalToVector } from "@/astronomy/frames";
import type { GeographicPosition } from "@/models/coordinates";
import type { SkyCamera } from "@/renderer/skyCamera";
import { useSkyCamera } from "@/renderer/useSkyCamera";
import { useActiveSite } from "@/state/NightContext";

const INITIAL_FOV_DEG = 70;
const MIN_TALL_WINDOW_HEIGHT = 780;

/** Returns the azimuth that faces the equator, where most targets culminate. */
export function getEquatorAzDeg({ lat }: GeographicPosition): number {
  return lat < 0 ? 0 : 180;
}

/** Opens towards the equator, with the horizon above the time panel. */
export function useDomeCamera(): SkyCamera {
  const { site } = useActiveSite();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const position = { azDeg: getEquatorAzDeg(site), altDeg: isTallWindow ? 30 : 12 };
  return useSkyCamera({ direction: convertHorizontalToVector(position), fovDeg: INITIAL_FOV_DEG });
}
