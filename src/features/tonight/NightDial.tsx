import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, Path, type PathProps } from "react-native-svg";

import type { Night } from "@/astronomy/night";
import { MoonDisc } from "@/components/MoonDisc";
import { Column } from "@/components/Stack";
import type { Interval } from "@/models/interval";
import { useNowMs } from "@/state/useClock";
import { usePalette } from "@/theme/usePalette";
import { MS_PER_DAY, MS_PER_HOUR } from "@/utils/time";

// Radii in a view box that runs from -60 to 60.
const RIM_RADIUS = 59;
const SKY_RADIUS = 45;
const MOON_RADIUS = 32;

/** Returns the point of the dial that is `offsetMs` clockwise from the top. */
function getDialPoint(offsetMs: number, radius: number): { x: number; y: number } {
  const angleRad = (offsetMs / MS_PER_DAY) * 2 * Math.PI;
  return { x: radius * Math.sin(angleRad), y: -radius * Math.cos(angleRad) };
}

function formatDialPoint(offsetMs: number, radius: number): string {
  const { x, y } = getDialPoint(offsetMs, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const HOUR_TICKS_PATH = Array.from({ length: 24 }, (_, hour) => {
  const innerRadius = RIM_RADIUS - (hour % 6 === 0 ? 6 : 3);
  return `M${formatDialPoint(hour * MS_PER_HOUR, RIM_RADIUS)}L${formatDialPoint(hour * MS_PER_HOUR, innerRadius)}`;
}).join("");

interface DialArcProps extends PathProps {
  interval: Interval;
  midnightMs: number;
  radius: number;
}

/** Drawn as two halves, because one SVG arc cannot close a full circle. */
function DialArc({
  interval: { startMs, endMs },
  midnightMs,
  radius,
  ...pathProps
}: DialArcProps): ReactNode {
  const points = [startMs, (startMs + endMs) / 2, endMs].map((timeMs) =>
    formatDialPoint(timeMs - midnightMs, radius),
  );
  return <Path d={`M${points.join(`A${radius} ${radius} 0 0 1 `)}`} fill="none" {...pathProps} />;
}

interface NightDialProps {
  night: Night;
  clearIntervals: readonly Interval[];
  size: number;
}

/** A 24-hour dial with solar midnight at the top: twilight, clear hours, the Moon's hours and now. */
export function NightDial({ night, clearIntervals, size }: NightDialProps): ReactNode {
  const palette = usePalette();
  const nowMs = useNowMs();
  const midnightMs = night.solarMidnightMs;
  const nowPoint = getDialPoint(nowMs - midnightMs, SKY_RADIUS);

  return (
    <Column aria-hidden align="center" justify="center" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="-60 -60 120 120" style={StyleSheet.absoluteFill}>
        <Circle r={RIM_RADIUS} fill="none" stroke={palette.accent} strokeOpacity={0.6} />
        <Path d={HOUR_TICKS_PATH} stroke={palette.accent} strokeOpacity={0.8} />
        {night.twilightBands.map((band) => (
          <DialArc
            key={band.startMs}
            interval={band}
            midnightMs={midnightMs}
            radius={SKY_RADIUS}
            stroke={palette[`${band.stage}Sky`]}
            strokeWidth={12}
          />
        ))}
        {clearIntervals.map((interval) => (
          <DialArc
            key={interval.startMs}
            interval={interval}
            midnightMs={midnightMs}
            radius={SKY_RADIUS}
            stroke={palette.good}
            strokeWidth={4}
            strokeLinecap="round"
          />
        ))}
        {night.moonUpIntervals.map((interval) => (
          <DialArc
            key={interval.startMs}
            interval={interval}
            midnightMs={midnightMs}
            radius={MOON_RADIUS}
            stroke={palette.body}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        ))}
        {nowMs >= night.startMs && nowMs < night.endMs && (
          <Circle
            cx={nowPoint.x}
            cy={nowPoint.y}
            r={4.5}
            fill={palette.accent}
            stroke={palette.background}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      <MoonDisc moon={night} size={size * 0.36} />
    </Column>
  );
}
