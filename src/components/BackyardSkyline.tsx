import type { ReactNode } from "react";
import { G, Path, Rect } from "react-native-svg";

import { usePalette } from "@/theme/usePalette";

/** The drawing's width in its own units. The origin is its bottom-left corner. */
export const SKYLINE_WIDTH = 400;

/** The pivot of the telescope's tube, in the drawing's units. */
export const TELESCOPE_PIVOT = { x: 104, y: -68 };

/** Returns a conifer of five tiers that stands at `x`, `baseY`. */
function createTreePath(x: number, baseY: number, height: number): string {
  const tiers = [1, 0.8, 0.6, 0.41, 0.23].map((depth) => {
    const halfWidth = height * (0.04 + 0.2 * depth);
    const bottomY = baseY - height * (1 - depth);
    const topY = Math.max(bottomY - height * 0.42, baseY - height);
    return `M${x - halfWidth} ${bottomY}L${x} ${topY}L${x + halfWidth} ${bottomY}Z`;
  });
  return tiers.join("");
}

const GROUND_PATH = "M-4 4V-22C40-30 80-33 120-31S200-17 260-18 350-25 404-21V4Z";
const HOUSE_PATH = "M272-16V-40H267L295-60 307-51.5V-59H313V-47L323-40H318V-35H337L343-28H340V-16Z";
const TRIPOD_PATH = "M88-29 100.5-57V-68H107.5V-57L120-29H117.5L105.2-53V-29H102.8V-53L90.5-29Z";
const TREE_PATHS = [
  createTreePath(8, -21, 62),
  createTreePath(31, -25, 42),
  createTreePath(250, -16, 24),
  createTreePath(361, -21, 50),
  createTreePath(388, -20, 72),
];
const SCENERY_PATH = [GROUND_PATH, HOUSE_PATH, TRIPOD_PATH, ...TREE_PATHS].join("");

/** Camera, tube, dew shield and guide scope, pointing along +x from the pivot. */
const TUBE_PATH =
  "M-25-4H-18V-2H-12V-4.5H-3V-7H-6V-10.5H9V-7H4V-4.5H15V-6H29V6H15V4.5H-12V2H-18V4H-25Z";

interface BackyardSkylineProps {
  /** The size of the parent `Svg`, along whose bottom edge the skyline stands. */
  width: number;
  height: number;
  telescopeAltDeg?: number;
}

/** The silhouette of a backyard with a telescope, edged in gold. */
export function BackyardSkyline({
  width,
  height,
  telescopeAltDeg = 45,
}: BackyardSkylineProps): ReactNode {
  const palette = usePalette();
  const shapes = (
    <>
      <Path d={SCENERY_PATH} />
      <Path
        d={TUBE_PATH}
        transform={`translate(${TELESCOPE_PIVOT.x} ${TELESCOPE_PIVOT.y}) rotate(${-telescopeAltDeg})`}
      />
    </>
  );
  return (
    <G transform={`translate(0 ${height}) scale(${width / SKYLINE_WIDTH})`}>
      {/* The fill covers the strokes where shapes overlap, which leaves one outline. */}
      <G fill="none" stroke={palette.accent} strokeOpacity={0.55} strokeWidth={1.4}>
        {shapes}
      </G>
      <G fill={palette.background}>{shapes}</G>
      <Rect x={290} y={-39} width={4.5} height={9} fill={palette.accent} />
      <Rect x={295.5} y={-39} width={4.5} height={9} fill={palette.accent} />
    </G>
  );
}
