import type { ReactNode } from "react";
import { Rect } from "react-native-svg";

import type { Night } from "@/astronomy/night";
import type { Interval } from "@/models/interval";
import { usePalette } from "@/theme/usePalette";
import { clamp } from "@/utils/math";

import { getTimeX } from "./chartGeometry";

interface NightBandsProps {
  night: Night;
  range: Interval;
  width: number;
  height: number;
}

/** The twilight stages as the background of an SVG chart. */
export function NightBands({ night, range, width, height }: NightBandsProps): ReactNode {
  const palette = usePalette();
  return night.twilightBands.map(({ stage, startMs }) => {
    // Each band runs to the right edge under the later ones, which leaves no antialiased seams.
    const x = clamp(getTimeX(startMs, range, width), 0, width);
    return (
      <Rect key={startMs} x={x} width={width - x} height={height} fill={palette[`${stage}Sky`]} />
    );
  });
}
