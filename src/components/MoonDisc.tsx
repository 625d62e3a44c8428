import type { ReactNode } from "react";
import Svg, { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from "react-native-svg";

import type { MoonState } from "@/astronomy/moon";
import { useActiveSite } from "@/state/NightContext";
import { usePalette } from "@/theme/usePalette";

import { useSvgId } from "./useSvgId";

const RADIUS = 50;
/** How far the soft edge of a sea extends past its radius. */
const FEATHER_SCALE = 1.4;

/** The main seas on a disc of `RADIUS`, lunar north up. */
const MARIA = [
  { name: "Procellarum", cx: -33, cy: -9, rx: 11, ry: 21 },
  { name: "Imbrium", cx: -13, cy: -27, rx: 14, ry: 11 },
  { name: "Serenitatis", cx: 13, cy: -23, rx: 8.5, ry: 8.5 },
  { name: "Tranquillitatis", cx: 24, cy: -7, rx: 10, ry: 9 },
  { name: "Crisium", cx: 41, cy: -15, rx: 4, ry: 6 },
  { name: "Fecunditatis", cx: 38, cy: 7, rx: 5, ry: 9 },
  { name: "Nectaris", cx: 27, cy: 14, rx: 4, ry: 4.5 },
  { name: "Nubium", cx: -15, cy: 15, rx: 9, ry: 10 },
  { name: "Humorum", cx: -29, cy: 21, rx: 4.5, ry: 5 },
];

/** Returns the lit part of a waxing Moon: the right limb, closed by the terminator's half ellipse. */
function createLitPath(illuminatedFraction: number): string {
  const terminatorRadius = Math.abs(2 * illuminatedFraction - 1) * RADIUS;
  const sweepFlag = illuminatedFraction > 0.5 ? 1 : 0;
  return `M0 ${-RADIUS}A${RADIUS} ${RADIUS} 0 0 1 0 ${RADIUS}A${terminatorRadius.toFixed(2)} ${RADIUS} 0 0 ${sweepFlag} 0 ${-RADIUS}Z`;
}

interface MoonDiscProps {
  moon: Pick<MoonState, "moonIlluminatedFraction" | "isMoonWaxing">;
  size: number;
}

/** The Moon's phase, upside down for a site in the southern hemisphere. */
export function MoonDisc({ moon, size }: MoonDiscProps): ReactNode {
  const palette = usePalette();
  const gradientId = useSvgId();
  const isSouthern = useActiveSite().site.lat < 0;
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
      aria-hidden
    >
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.45} stopColor={palette.moonShadow} stopOpacity={0.34} />
          <Stop offset={1} stopColor={palette.moonShadow} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <G transform={`rotate(${isSouthern ? 180 : 0})`}>
        <Circle r={RADIUS} fill={palette.moonShadow} />
        <Path
          d={createLitPath(moon.moonIlluminatedFraction)}
          transform={`rotate(${moon.isMoonWaxing ? 0 : 180})`}
          fill={palette.moonLit}
        />
        {MARIA.map(({ name, cx, cy, rx, ry }) => (
          <Ellipse
            key={name}
            cx={cx}
            cy={cy}
            rx={rx * FEATHER_SCALE}
            ry={ry * FEATHER_SCALE}
            fill={`url(#${gradientId})`}
          />
        ))}
      </G>
    </Svg>
  );
}
