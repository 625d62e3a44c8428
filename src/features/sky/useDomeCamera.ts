import { useWindowDimensions } from "react-native";

import { convertHorizontalToVector } from "@/astronomy/frames";
import type { SkyCamera } from "@/renderer/skyCamera";
import { useSkyCamera } from "@/renderer/useSkyCamera";
import { useActiveSite } from "@/state/NightContext";

const INITIAL_FOV_DEG = 70;
const MIN_TALL_WINDOW_HEIGHT = 780;

/** Opens towards the equator, where targets culminate, with the horizon above the time panel. */
export function useDomeCamera(): SkyCamera {
  const { site } = useActiveSite();
  const isTallWindow = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const position = { azDeg: site.lat < 0 ? 0 : 180, altDeg: isTallWindow ? 30 : 12 };
  return useSkyCamera({ direction: convertHorizontalToVector(position), fovDeg: INITIAL_FOV_DEG });
}
