import { useCallback, useMemo, type ReactNode } from "react";
import Svg, { Circle, G } from "react-native-svg";

import { findNeighbors } from "@/catalog/neighbors";
import type { Dso } from "@/models/dso";
import { FIELD_LIMITING_MAG } from "@/models/star";
import { useCatalog } from "@/state/CatalogContext";
import { useDatabases } from "@/state/DatabasesContext";
import { useAsyncResult } from "@/state/useAsyncResult";
import { loadFieldStars } from "@/storage/starRepository";
import { usePalette } from "@/theme/usePalette";
import { clamp } from "@/utils/math";

import { ChartLabel } from "./ChartLabel";
import { getChartPoint } from "./finderChartGeometry";
import { FinderStars } from "./FinderStars";
import { ObjectGlow } from "./ObjectGlow";

/** Diameter of the graduated ring as a fraction of the chart's shorter side. */
const RING_FRACTION = { thumbnail: 0.88, large: 0.62 };
/** A smaller object gets a wider margin, which brings catalogue stars into its field. */
const WIDE_OBJECT_ARCMIN = 20;
const LARGE_CHART_MIN_SIZE = 200;
/** Keeps the star density the same at every chart size. */
const AREA_PER_STAR = 160;
const MAX_NEIGHBOR_COUNT = 10;

/** Returns the angular diameter of the ring on the finder chart of `dso`. */
export function getFinderRingArcmin(dso: Dso): number {
  return clamp(dso.majArcmin * (dso.majArcmin < WIDE_OBJECT_ARCMIN ? 2 : 1.3), 2, 1800);
}

/** A chart of catalogue stars and the object's outline, for an object without a photograph. */
export function FinderChart({
  dso,
  width,
  height,
}: {
  dso: Dso;
  width: number;
  height: number;
}): ReactNode {
  const palette = usePalette();
  const { starsDatabase } = useDatabases();
  const { objects } = useCatalog();
  const shorterSide = Math.min(width, height);
  const isLarge = shorterSide >= LARGE_CHART_MIN_SIZE;
  const ringRadius = (shorterSide * RING_FRACTION[isLarge ? "large" : "thumbnail"]) / 2;
  const pointsPerArcmin = (2 * ringRadius) / getFinderRingArcmin(dso);
  const fieldRadiusDeg = Math.hypot(width, height) / 2 / pointsPerArcmin / 60;

  const { value: stars = [], isPending } = useAsyncResult(
    useCallback(() => {
      // Star counts triple per magnitude, so a wide field needs only the brighter ones.
      const limitingMag = Math.min(FIELD_LIMITING_MAG, 13 - 4 * Math.log10(fieldRadiusDeg));
      return loadFieldStars(starsDatabase, dso, fieldRadiusDeg, limitingMag);
    }, [starsDatabase, dso, fieldRadiusDeg]),
  );
  const drawnStars = stars.slice(0, (width * height) / AREA_PER_STAR);
  // Neighbours appear with the stars, which keeps their SVG elements out of a card's first render.
  const neighbors = useMemo(() => {
    if (isPending) return [];
    return findNeighbors(objects, dso, fieldRadiusDeg)
      .filter((other) => other.majArcmin < getFinderRingArcmin(dso))
      .slice(0, MAX_NEIGHBOR_COUNT);
  }, [objects, dso, fieldRadiusDeg, isPending]);
  const ring = { fill: "none", stroke: palette.accent };

  return (
    <Svg width={width} height={height} style={{ backgroundColor: palette.nightSky }}>
      <G transform={`translate(${width / 2} ${height / 2})`}>
        <Circle
          {...ring}
          r={ringRadius}
          fill={palette.astronomicalSky}
          fillOpacity={0.4}
          strokeOpacity={0.45}
          strokeWidth={0.8}
        />
        {isLarge && (
          <>
            <Circle
              {...ring}
              r={ringRadius + 3}
              strokeOpacity={0.55}
              strokeWidth={6}
              strokeDasharray={`1 ${((ringRadius + 3) * Math.PI) / 36 - 1}`}
            />
            <Circle {...ring} r={ringRadius * 1.5} strokeOpacity={0.14} />
            <Circle {...ring} r={ringRadius * 2} strokeOpacity={0.09} />
            <ChartLabel x={0} y={-ringRadius - 13} textAnchor="middle" color="accent">
              N
            </ChartLabel>
            <ChartLabel x={-ringRadius - 18} y={4} textAnchor="middle" color="accent">
              E
            </ChartLabel>
          </>
        )}
        {[dso, ...neighbors].map((drawnDso) => (
          <G
            key={drawnDso.id}
            transform={`translate(${getChartPoint(dso, drawnDso, pointsPerArcmin)
              .map((value) => value.toFixed(1))
              .join(" ")})`}
          >
            <ObjectGlow dso={drawnDso} pointsPerArcmin={pointsPerArcmin} />
          </G>
        ))}
        <FinderStars
          stars={drawnStars}
          center={dso}
          pointsPerArcmin={pointsPerArcmin}
          isDetailed={isLarge}
        />
      </G>
    </Svg>
  );
}
