import type { ReactNode } from "react";
import { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import type { EquatorialPosition } from "@/models/coordinates";
import type { Star } from "@/models/star";
import { STAR_TINTS, useStarColor, type StarTint } from "@/theme/objectColors";

import type { ChartPoint } from "./chartGeometry";
import { createEllipsePath, getChartPoint } from "./finderChartGeometry";
import { useSvgId } from "./useSvgId";

const DOT_RADIUS = { min: 0.45, perMag: 0.27, max: 2.4 };
/** Keeps the few stars of a narrow field from all getting the smallest dot. */
const MIN_MAG_RANGE = 3.5;
const MIN_HALOED_DOT_RADIUS = 1.1;
const HALO_SCALE = 5;

interface StarDot {
  point: ChartPoint;
  radius: number;
  tint: StarTint;
}

interface FinderStarsProps {
  /** Brightest first. */
  stars: readonly Star[];
  center: EquatorialPosition;
  pointsPerArcmin: number;
  /** Adds colours and halos. Without them all stars are one SVG element. */
  isDetailed: boolean;
}

function getStarTint({ colorIndex }: Star): StarTint {
  if (colorIndex < 0.2) return "blue";
  return colorIndex < 1 ? "white" : "orange";
}

function createDotsPath(dots: readonly StarDot[]): string {
  return dots.map(({ point, radius }) => createEllipsePath(point, radius)).join("");
}

/** The catalogue stars of a finder chart, sized by magnitude. */
export function FinderStars({
  stars,
  center,
  pointsPerArcmin,
  isDetailed,
}: FinderStarsProps): ReactNode {
  const plainColor = useStarColor("white");
  if (stars.length === 0) return null;

  const smallestDotMag = Math.max(stars[stars.length - 1].mag, stars[0].mag + MIN_MAG_RANGE);
  const dots = stars.map((star) => ({
    point: getChartPoint(center, star, pointsPerArcmin),
    radius: Math.min(
      DOT_RADIUS.min + DOT_RADIUS.perMag * (smallestDotMag - star.mag),
      DOT_RADIUS.max,
    ),
    tint: getStarTint(star),
  }));

  if (!isDetailed) return <Path d={createDotsPath(dots)} fill={plainColor} />;
  return STAR_TINTS.map((tint) => (
    <TintedDots key={tint} tint={tint} dots={dots.filter((dot) => dot.tint === tint)} />
  ));
}

function TintedDots({ tint, dots }: { tint: StarTint; dots: readonly StarDot[] }): ReactNode {
  const color = useStarColor(tint);
  const haloId = useSvgId();
  return (
    <>
      <Defs>
        <RadialGradient id={haloId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.75} />
          <Stop offset={0.4} stopColor={color} stopOpacity={0.18} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      {dots
        .filter(({ radius }) => radius >= MIN_HALOED_DOT_RADIUS)
        .map(({ point: [x, y], radius }, index) => (
          <Circle key={index} cx={x} cy={y} r={radius * HALO_SCALE} fill={`url(#${haloId})`} />
        ))}
      <Path d={createDotsPath(dots)} fill={color} />
    </>
  );
}
