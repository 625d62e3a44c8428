import { selectionAsync } from "expo-haptics";
import { useEffect, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { convertHorizontalToVector } from "@/astronomy/frames";
import { computeScreenAngleRad } from "@/astronomy/projection";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyCamera } from "@/renderer/skyCamera";
import { usePalette } from "@/theme/usePalette";

import { CenteredOverlay, RETICLE_PATH } from "./Crosshair";
import { isOnTarget } from "./guidance";
import { useViewValue } from "./useViewValue";

const CANVAS_PROPS = { width: 170, height: 170, viewBox: "-85 -85 170 170" };
/** Points to the right, from outside the crosshair. */
const ARROW_PATH = "M82 0L54 -13L61 0L54 13Z";

interface TargetArrowProps {
  skyCamera: SkyCamera;
  position: HorizontalPosition;
}

/** An arrow that circles the crosshair to point at `position`, and turns it green on arrival. */
export function TargetArrow({ skyCamera, position }: TargetArrowProps): ReactNode {
  const palette = usePalette();
  const hasArrived = useViewValue(skyCamera, (view) => isOnTarget(view, position));
  const angleRad = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${(-angleRad.get()).toFixed(3)}rad` }],
  }));

  useEffect(() => {
    const direction = convertHorizontalToVector(position);
    function updateAngle(): void {
      angleRad.set(
        computeScreenAngleRad(skyCamera.getProjection(), skyCamera.getDirection(), direction),
      );
    }
    updateAngle();
    return skyCamera.subscribe(updateAngle);
  }, [angleRad, skyCamera, position]);

  useEffect(() => {
    if (hasArrived) void selectionAsync();
  }, [hasArrived]);

  return (
    <CenteredOverlay>
      {hasArrived ? (
        <Svg {...CANVAS_PROPS}>
          <Path
            d={RETICLE_PATH}
            fill="none"
            stroke={palette.good}
            strokeWidth={3}
            strokeLinecap="round"
          />
        </Svg>
      ) : (
        <Animated.View testID="target-arrow" style={rotationStyle}>
          <Svg {...CANVAS_PROPS}>
            <Path d={ARROW_PATH} fill={palette.accent} stroke={palette.scrim} />
          </Svg>
        </Animated.View>
      )}
    </CenteredOverlay>
  );
}
