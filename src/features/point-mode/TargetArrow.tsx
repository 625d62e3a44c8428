import { selectionAsync } from "expo-haptics";
import { useEffect, type ReactNode } from "react";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { convertHorizontalToVector } from "@/astronomy/frames";
import { computeScreenAngleRad } from "@/astronomy/projection";
import type { HorizontalPosition } from "@/models/coordinates";
import type { SkyCamera } from "@/renderer/skyCamera";
import { usePalette } from "@/theme/usePalette";

import { CenteredOverlay, CROSSHAIR_RADIUS } from "./Crosshair";
import { isOnTarget } from "./guidance";
import { useViewValue } from "./useViewValue";

const SIZE = 170;
/** Points to the right, from outside the crosshair. */
const ARROW_PATH = "M82 0L54 -13L61 0L54 13Z";

interface TargetArrowProps {
  skyCamera: SkyCamera;
  position: HorizontalPosition;
}

/** An arrow that circles the crosshair to point at `position`, and becomes a ring on arrival. */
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
      <Animated.View testID="target-arrow" style={rotationStyle}>
        <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          {hasArrived ? (
            <Circle r={CROSSHAIR_RADIUS} fill="none" stroke={palette.good} strokeWidth={3} />
          ) : (
            <Path d={ARROW_PATH} fill={palette.accent} stroke={palette.scrim} />
          )}
        </Svg>
      </Animated.View>
    </CenteredOverlay>
  );
}
