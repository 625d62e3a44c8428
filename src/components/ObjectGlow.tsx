import type { ReactNode } from "react";
import { Defs, Ellipse, G, RadialGradient, Stop } from "react-native-svg";

import type { Dso, DsoType } from "@/models/dso";
import { useObjectColors, type ObjectColors } from "@/theme/objectColors";

import { useSvgId } from "./useSvgId";

interface BrightnessProfile {
  stops: readonly (readonly [offset: number, color: keyof ObjectColors, opacity: number])[];
  /** Radii of the contour lines, as fractions of the object's. */
  contours: readonly number[];
}

const CONCENTRATED: BrightnessProfile = {
  stops: [
    [0, "core", 1],
    [0.1, "core", 0.9],
    [0.3, "halo", 0.55],
    [0.65, "halo", 0.22],
    [1, "halo", 0],
  ],
  contours: [0.35, 0.55, 0.77],
};
const DIFFUSE: BrightnessProfile = {
  stops: [
    [0, "core", 0.62],
    [0.35, "halo", 0.5],
    [0.7, "halo", 0.22],
    [1, "halo", 0],
  ],
  contours: [0.45, 0.72],
};
const SHELL: BrightnessProfile = {
  stops: [
    [0, "core", 0.3],
    [0.42, "core", 0.6],
    [0.66, "halo", 0.6],
    [0.82, "halo", 0.16],
    [1, "halo", 0],
  ],
  contours: [0.62],
};
const SILHOUETTE: BrightnessProfile = {
  stops: [
    [0, "core", 0.95],
    [0.4, "core", 0.8],
    [0.75, "halo", 0.35],
    [1, "halo", 0],
  ],
  contours: [0.45, 0.72],
};
const SPARSE: BrightnessProfile = {
  stops: [
    [0, "halo", 0.34],
    [0.6, "halo", 0.16],
    [1, "halo", 0],
  ],
  contours: [],
};

const PROFILES_BY_TYPE: Record<DsoType, BrightnessProfile> = {
  galaxy: CONCENTRATED,
  "galaxy group": SPARSE,
  "emission nebula": DIFFUSE,
  nebula: DIFFUSE,
  "reflection nebula": DIFFUSE,
  "dark nebula": SILHOUETTE,
  "planetary nebula": SHELL,
  "supernova remnant": SHELL,
  "open cluster": SPARSE,
  "globular cluster": CONCENTRATED,
  "star cloud": SPARSE,
  asterism: SPARSE,
};

/** The glow fades out beyond the catalogue outline. */
const GLOW_SCALE = 1.25;
/** Lines would hide a smaller glow. */
const MIN_OUTLINED_RADIUS = 12;

/** A soft SVG shape round the origin with the object's true size and angle, north up and east left. */
export function ObjectGlow({
  dso,
  pointsPerArcmin,
}: {
  dso: Dso;
  pointsPerArcmin: number;
}): ReactNode {
  const colors = useObjectColors(dso.type);
  const gradientId = useSvgId();
  const { stops, contours } = PROFILES_BY_TYPE[dso.type];
  const ry = Math.max(2, (dso.majArcmin / 2) * pointsPerArcmin);
  const rx = Math.max(2, ((dso.minArcmin ?? dso.majArcmin) / 2) * pointsPerArcmin);
  return (
    <G transform={`rotate(${-(dso.paDeg ?? 90)})`}>
      <Defs>
        <RadialGradient id={gradientId}>
          {stops.map(([offset, color, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={colors[color]} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse rx={rx * GLOW_SCALE} ry={ry * GLOW_SCALE} fill={`url(#${gradientId})`} />
      {ry >= MIN_OUTLINED_RADIUS && (
        <>
          {contours.map((fraction) => (
            <Ellipse
              key={fraction}
              rx={rx * fraction}
              ry={ry * fraction}
              fill="none"
              stroke={colors.halo}
              strokeOpacity={0.3}
              strokeWidth={0.6}
            />
          ))}
          <Ellipse
            rx={rx}
            ry={ry}
            fill="none"
            stroke={colors.halo}
            strokeOpacity={0.75}
            strokeWidth={0.8}
            strokeDasharray="2 3"
          />
        </>
      )}
    </G>
  );
}
