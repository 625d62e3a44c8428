import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";

import { ChartLabel } from "@/components/ChartLabel";
import { useLayoutWidth } from "@/components/useLayoutWidth";
import { formatCompassPoint } from "@/formats/compass";
import { HORIZON_POINT_COUNT, HORIZON_STEP_DEG } from "@/models/site";
import type { TracedProfile } from "@/planning/horizonTrace";
import type { SkyCamera } from "@/renderer/skyCamera";
import { usePalette } from "@/theme/usePalette";

import { useViewValue } from "./useViewValue";

const PLOT_HEIGHT = 40;
const HEIGHT = PLOT_HEIGHT + 18;
const MIN_BAR_HEIGHT = 4;
const BAR_WIDTH_FRACTION = 0.7;
const MIN_FULL_SCALE_DEG = 40;
const CARDINAL_AZIMUTHS_DEG = [0, 90, 180, 270];

interface TraceStripProps {
  skyCamera: SkyCamera;
  profile: TracedProfile;
}

/** One bar per direction, gold once traced, with a cursor on the direction of the crosshair. */
export function TraceStrip({ skyCamera, profile }: TraceStripProps): ReactNode {
  const palette = usePalette();
  const [width, measureWidth] = useLayoutWidth();
  const cursorIndex = useViewValue(
    skyCamera,
    ({ azDeg }) => Math.round(azDeg / HORIZON_STEP_DEG) % HORIZON_POINT_COUNT,
  );
  const columnWidth = width / HORIZON_POINT_COUNT;
  const fullScaleDeg = Math.max(MIN_FULL_SCALE_DEG, ...profile.map((altDeg) => altDeg ?? 0));

  function createBarPath(index: number, altDeg: number): string {
    const barHeight = MIN_BAR_HEIGHT + ((PLOT_HEIGHT - MIN_BAR_HEIGHT) * altDeg) / fullScaleDeg;
    return `M${(index + 0.5) * columnWidth} ${PLOT_HEIGHT}v${-barHeight}`;
  }

  return (
    <View aria-hidden onLayout={measureWidth}>
      <Svg width={width} height={HEIGHT}>
        <Rect
          x={cursorIndex * columnWidth}
          width={columnWidth}
          height={PLOT_HEIGHT + 2}
          rx={2}
          fill={palette.value}
          opacity={0.25}
        />
        <Path
          d={profile.map((_, index) => createBarPath(index, 0)).join("")}
          stroke={palette.muted}
          strokeWidth={columnWidth * BAR_WIDTH_FRACTION}
        />
        <Path
          d={profile
            .map((altDeg, index) => (altDeg === null ? "" : createBarPath(index, altDeg)))
            .join("")}
          stroke={palette.accent}
          strokeWidth={columnWidth * BAR_WIDTH_FRACTION}
        />
        {CARDINAL_AZIMUTHS_DEG.map((azDeg) => (
          <ChartLabel key={azDeg} x={(azDeg / HORIZON_STEP_DEG) * columnWidth} y={HEIGHT - 2}>
            {formatCompassPoint(azDeg)}
          </ChartLabel>
        ))}
      </Svg>
    </View>
  );
}
