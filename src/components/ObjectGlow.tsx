import type { ReactNode } from "react";
import { Defs, Ellipse, G, Path, RadialGradient, Stop } from "react-native-svg";

import type { Dso, DsoType } from "@/models/dso";
import { useObjectColors, type ObjectColors } from "@/theme/objectColors";

import { createLinePath } from "./chartGeometry";
import { computeHatchChords } from "./finderChartGeometry";
import { useSvgId } from "./useSvgId";

interface BrightnessProfile {
  stops: readonly (readonly [offset: number, color: keyof ObjectColors, opacity: number])[];
  /** Marks the extent of an object whose real shape the catalogue does not give. */
  isHatched?: boolean;
}

const CONCENTRATED: BrightnessProfile = {
  stops: [
    [0, "core", 1],
    [0.1, "core", 0.9],
    [0.3, "halo", 0.55],
    [0.65, "halo", 0.22],
    [1, "halo", 0],
  ],
};
const DIFFUSE: BrightnessProfile = {
  stops: [
    [0, "core", 0.46],
    [0.5, "core", 0.34],
    [0.8, "core", 0.14],
    [1, "core", 0],
  ],
  isHatched: true,
};
const SILHOUETTE: BrightnessProfile = {
  stops: [
    [0, "core", 0.95],
    [0.7, "core", 0.8],
    [1, "core", 0],
  ],
  isHatched: true,
};
const SPARSE: BrightnessProfile = {
  stops: [
    [0, "halo", 0.34],
    [0.6, "halo", 0.16],
    [1, "halo", 0],
  ],
};

const PROFILES_BY_TYPE: Record<DsoType, BrightnessProfile> = {
  galaxy: CONCENTRATED,
  "galaxy group": SPARSE,
  "emission nebula": DIFFUSE,
  nebula: DIFFUSE,
  "reflection nebula": DIFFUSE,
  "dark nebula": SILHOUETTE,
  "planetary nebula": DIFFUSE,
  "supernova remnant": DIFFUSE,
  "open cluster": SPARSE,
  "globular cluster": CONCENTRATED,
  "star cloud": SPARSE,
  asterism: SPARSE,
};

/** The glow fades out beyond the catalogue outline. */
const GLOW_SCALE = 1.25;
/** Lines would hide a smaller glow. */
const MIN_OUTLINED_RADIUS = 12;
const HATCH_SPACING = 4;
const HATCH_ANGLE_DEG = 45;

/** Adding `paDeg` cancels the object's rotation, so all hatching runs the same way on screen. */
function createHatchPath(rx: number, ry: number, paDeg: number): string {
  return computeHatchChords(rx, ry, HATCH_SPACING, HATCH_ANGLE_DEG + paDeg)
    .map(createLinePath)
    .join("");
}

/** The SVG symbol of the object's type, round the origin at its true size and angle, north up and east left. */
export function ObjectGlow({
  dso,
  pointsPerArcmin,
}: {
  dso: Dso;
  pointsPerArcmin: number;
}): ReactNode {
  const colors = useObjectColors(dso.type);
  const gradientId = useSvgId();
  const { stops, isHatched } = PROFILES_BY_TYPE[dso.type];
  const ry = Math.max(2, (dso.majArcmin / 2) * pointsPerArcmin);
  const rx = Math.max(2, ((dso.minArcmin ?? dso.majArcmin) / 2) * pointsPerArcmin);
  const paDeg = dso.paDeg ?? 90;
  const isOutlined = ry >= MIN_OUTLINED_RADIUS;
  return (
    <G transform={`rotate(${-paDeg})`}>
      <Defs>
        <RadialGradient id={gradientId}>
          {stops.map(([offset, color, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={colors[color]} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse rx={rx * GLOW_SCALE} ry={ry * GLOW_SCALE} fill={`url(#${gradientId})`} />
      {isOutlined && isHatched && (
        <Path
          d={createHatchPath(rx, ry, paDeg)}
          stroke={colors.halo}
          strokeOpacity={0.4}
          strokeWidth={0.6}
        />
      )}
      {isOutlined && (
        <Ellipse
          rx={rx}
          ry={ry}
          fill="none"
          stroke={colors.halo}
          strokeOpacity={0.8}
          strokeWidth={0.8}
          strokeDasharray={isHatched ? undefined : "2 3"}
        />
      )}
    </G>
  );
}
