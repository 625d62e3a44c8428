import { MathUtils } from "three";

import { computeScreenAngleRad, type Projection, type ScreenPoint } from "@/astronomy/projection";
import type { Vector } from "@/astronomy/vector";
import type { Dso, DsoType } from "@/models/dso";
import { skyColors } from "@/theme/skyColors";
import { RADIANS_PER_DEGREE } from "@/utils/math";

import { parseColor } from "./materials";
import type { Sprite } from "./spriteBatch";

/** The symbols of printed star atlases. */
const SYMBOLS = {
  ellipse: 0,
  dottedEllipse: 1,
  crossedCircle: 2,
  spikedCircle: 3,
  box: 4,
  dottedBox: 5,
};

const SYMBOL_BY_TYPE: Record<DsoType, number> = {
  galaxy: SYMBOLS.ellipse,
  "galaxy group": SYMBOLS.ellipse,
  "emission nebula": SYMBOLS.box,
  "reflection nebula": SYMBOLS.box,
  "dark nebula": SYMBOLS.dottedBox,
  nebula: SYMBOLS.box,
  "planetary nebula": SYMBOLS.spikedCircle,
  "supernova remnant": SYMBOLS.box,
  "open cluster": SYMBOLS.dottedEllipse,
  "globular cluster": SYMBOLS.crossedCircle,
  "star cloud": SYMBOLS.dottedEllipse,
  asterism: SYMBOLS.dottedEllipse,
};

const COLOR = parseColor(skyColors.deepSky);
const NORTH_POLE: Vector = { x: 0, y: 0, z: 1 };
const SPIKE_LENGTH = 3.5;
const MIN_MINOR_RADIUS = 2.5;

// vParameters: major radius, minor radius and symbol. The major axis is the sprite's x axis.
export const SYMBOL_FRAGMENT_SHADER = /* glsl */ `
  float getEllipseDistance(vec2 point, vec2 radii) {
    float level = length(point / radii);
    return level * (level - 1.0) / length(point / (radii * radii));
  }

  // The corners round off as the box grows, since no nebula fills them.
  float getBoxDistance(vec2 point, vec2 radii) {
    float cornerRadius = mix(0.4, 0.9, smoothstep(8.0, 40.0, radii.x)) * radii.y;
    return length(max(point - 0.9 * radii + cornerRadius, 0.0)) - cornerRadius;
  }

  void main() {
    vec2 point = max(abs(vOffset), 0.001);
    vec2 radii = vParameters.xy;
    int symbol = int(vParameters.z + 0.5);
    bool isBox = symbol == ${SYMBOLS.box} || symbol == ${SYMBOLS.dottedBox};
    float edge = isBox ? getBoxDistance(point, radii) : getEllipseDistance(point, radii);
    float coverage = computeStroke(edge, 1.0);
    float axes = computeStroke(min(point.x, point.y), 0.9);

    if (symbol == ${SYMBOLS.dottedEllipse} || symbol == ${SYMBOLS.dottedBox}) {
      float dotCount = 4.0 * max(floor(0.16 * (radii.x + radii.y)), 2.0);
      float phase = cos(dotCount * atan(point.y / radii.y, point.x / radii.x));
      coverage = computeStroke(edge, 1.25) * smoothstep(-0.3, 0.3, phase);
    } else if (symbol == ${SYMBOLS.crossedCircle}) {
      coverage = max(coverage, axes * step(edge, 0.0) * step(-9.0, edge));
    } else if (symbol == ${SYMBOLS.spikedCircle}) {
      coverage = max(coverage, axes * step(0.0, edge));
    }
    gl_FragColor = encodePaint(vColor.rgb, coverage * vColor.a);
  }
`;

/** Returns the symbol of `dso` with its true proportions and position angle. */
export function createSymbolSprite(
  projection: Projection,
  { dso, direction }: { dso: Dso; direction: Vector },
  center: ScreenPoint,
  radius: number,
): Sprite {
  // Without a position angle an elongated symbol would point in an arbitrary direction.
  const isOriented = dso.paDeg !== undefined && dso.majArcmin > 0;
  const axisRatio = isOriented ? (dso.minArcmin ?? dso.majArcmin) / dso.majArcmin : 1;
  const minorRadius = Math.max(radius * axisRatio, MIN_MINOR_RADIUS);
  const northAngleRad = computeScreenAngleRad(projection, direction, NORTH_POLE);
  return {
    x: center.x,
    y: center.y,
    halfWidth: radius + SPIKE_LENGTH,
    halfHeight: minorRadius + SPIKE_LENGTH,
    angleRad: northAngleRad + (dso.paDeg ?? 0) * RADIANS_PER_DEGREE,
    color: COLOR,
    // A large outline is fainter, so that it does not compete with the picture inside it.
    opacity:
      0.62 -
      0.42 * MathUtils.smoothstep(radius, 6, 36) -
      0.11 * MathUtils.smoothstep(radius, 36, 110),
    parameters: [radius, minorRadius, SYMBOL_BY_TYPE[dso.type]],
  };
}

/** Returns half the height on screen of the ellipse of a sprite from `createSymbolSprite`. */
export function computeSymbolHalfHeight({ angleRad = 0, parameters }: Sprite): number {
  const [majorRadius, minorRadius] = parameters;
  return Math.hypot(majorRadius * Math.sin(angleRad), minorRadius * Math.cos(angleRad));
}
