import { CircleGeometry, Mesh } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { computeMapRadius, LINEAR_DISTANCE_LY } from "@/astronomy/universeMap";
import { scaleVector } from "@/astronomy/vector";
import { formatDistance } from "@/formats/objectText";
import type { Label, LabelStyle } from "@/renderer/labelBatch";
import {
  createMaterial,
  formatGlslColor,
  parseColor,
  type ScreenUniforms,
} from "@/renderer/materials";
import { universeColors } from "@/theme/universeColors";
import { RADIANS_PER_DEGREE } from "@/utils/math";

import { VIEW_GLSL, type MapView } from "../mapView";
import type { OrbitPose } from "../orbitCamera";

const RING_DISTANCES_LY = [1e2, 1e3, 1e4, 1e5, 1e6, 1e7, 1e8, 1e9];
const RINGS = RING_DISTANCES_LY.map((distanceLy) => ({
  text: formatDistance(distanceLy).replace("light-years", "ly"),
  radius: computeMapRadius(distanceLy),
}));
const PLANE_RADIUS = RINGS[RINGS.length - 1].radius + 0.2;

/** The Milky Way as a flat disc, in round figures. */
const CENTER_DISTANCE_LY = 26_000;
const DISC_RADIUS_LY = 50_000;

/** Above every object label. */
const GUIDE_PRIORITY = 1000;
/** A guide that is nearer than this to the Sun on screen has no label. In view radii. */
const MIN_LABELLED_RATIO = 0.18;
const MIN_CENTER_LABEL_RATIO = 0.5;

/** The Milky Way's labels stand this far outside what they name. In view radii. */
const LABEL_OFFSET_RATIO = 0.1;

const SUN_STYLE: LabelStyle = { font: "body", fontSize: 13, color: parseColor(universeColors.sun) };
const RING_STYLE: LabelStyle = {
  font: "body",
  fontSize: 12,
  color: parseColor(universeColors.ringLabel),
};
const GALAXY_STYLE: LabelStyle = {
  font: "display",
  fontSize: 12,
  letterSpacing: 1.6,
  color: parseColor(universeColors.guide),
};

const VERTEX_SHADER = /* glsl */ `
  varying vec2 vPosition;

  void main() {
    vPosition = position.xy;
    gl_Position = projectionMatrix * viewMatrix * vec4(position, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  ${VIEW_GLSL}
  varying vec2 vPosition;
  const float LINEAR_LY = float(${LINEAR_DISTANCE_LY});

  // The change of a value per point on screen.
  float computeSlope(float value) {
    return max(length(vec2(dFdx(value), dFdy(value))) * uPixelRatio, 1e-6);
  }

  float computeRings(float radius, float distanceLy) {
    float exponent = max(floor(log(distanceLy) / log(10.0) + 0.5), float(${Math.log10(RING_DISTANCES_LY[0])}));
    float ringRadius = log(1.0 + pow(10.0, exponent) / LINEAR_LY) / log(10.0);
    float ring = computeStroke((radius - ringRadius) / computeSlope(radius), 0.9);
    // Ticks every 10 degrees of galactic longitude.
    float tickPhase = sin(18.0 * atan(vPosition.y, vPosition.x));
    float tick = computeStroke(tickPhase / computeSlope(tickPhase), 0.9)
      * step(ringRadius - 0.016 * min(uViewRadius, 2.0 * ringRadius), radius) * step(radius, ringRadius);
    float ratio = ringRadius / uViewRadius;
    // The ring is interrupted where its label stands, on the side nearest to the camera.
    float labelOffset = abs(gl_FragCoord.x / uPixelRatio - uCenter.x) - 3.4 * min(exponent, 8.0);
    float labelGap = (1.0 - smoothstep(14.0, 22.0, labelOffset))
      * step(0.0, dot(vPosition, cameraPosition.xy)) * step(${MIN_LABELLED_RATIO}, ratio);
    return 0.55 * max(ring, tick) * (1.0 - labelGap) * (1.0 - smoothstep(1.1, 2.6, ratio));
  }

  vec3 computeMilkyWay(vec2 positionLy) {
    vec2 offset = (positionLy - vec2(${CENTER_DISTANCE_LY}, 0.0)) / float(${DISC_RADIUS_LY});
    float discRadius = min(length(offset), 4.0);
    float dash = step(0.0, sin(90.0 * atan(vPosition.y, vPosition.x)));
    float edge = dash * computeStroke((discRadius - 1.0) / computeSlope(discRadius), 1.0);
    float disc = (1.0 - smoothstep(0.55, 1.15, discRadius)) * pow(length(vPosition) / 2.6, 4.0);
    vec3 glow = 0.42 * disc * ${formatGlslColor(universeColors.galacticDisc)}
      + 0.8 * exp(-7.0 * discRadius) * ${formatGlslColor(universeColors.galacticCore)};
    return glow * (1.0 - 0.7 * uRedMode) + 0.4 * edge * ${formatGlslColor(universeColors.guide)};
  }

  void main() {
    float radius = max(length(vPosition), 1e-3);
    float distanceLy = LINEAR_LY * (pow(10.0, radius) - 1.0);
    vec3 rings = computeRings(radius, distanceLy) * ${formatGlslColor(universeColors.ring)};
    gl_FragColor = encodeLight(rings + computeMilkyWay(vPosition / radius * distanceLy));
  }
`;

/** Draws the distance rings and the schematic Milky Way in the galactic plane. */
export function createGuidePlane(screenUniforms: ScreenUniforms, view: MapView): Mesh {
  const material = createMaterial(screenUniforms, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: view.uniforms,
    isEmissive: true,
  });
  return new Mesh(new CircleGeometry(PLANE_RADIUS), material);
}

/** Returns the distance from the Sun to the edge of the disc in a direction within it. */
function computeEdgeDistanceLy(longitudeDeg: number): number {
  const longitudeRad = longitudeDeg * RADIANS_PER_DEGREE;
  const offsetLy = CENTER_DISTANCE_LY * Math.sin(longitudeRad);
  return (
    CENTER_DISTANCE_LY * Math.cos(longitudeRad) + Math.sqrt(DISC_RADIUS_LY ** 2 - offsetLy ** 2)
  );
}

/** Labels the Sun, the near side of each ring and the Milky Way. */
export function listGuideLabels(view: MapView, pose: OrbitPose): Label[] {
  const labels: Label[] = [];

  function addLabel(text: string, style: LabelStyle, radius: number, longitudeDeg: number): void {
    const direction = convertEquatorialToVector({ raDeg: longitudeDeg, decDeg: 0 });
    const anchor = view.projectPosition(scaleVector(direction, radius));
    if (!anchor) return;
    const markRadius = style === SUN_STYLE ? 5 : 0;
    labels.push({
      key: text,
      text,
      style,
      anchor,
      markRadius,
      priority: GUIDE_PRIORITY - labels.length,
    });
  }

  addLabel("Sun", SUN_STYLE, 0, 0);
  for (const { text, radius } of RINGS) {
    if (radius > MIN_LABELLED_RATIO * pose.viewRadius)
      addLabel(text, RING_STYLE, radius, pose.longitudeDeg);
  }
  const offsetRadius = LABEL_OFFSET_RATIO * pose.viewRadius;
  const centerRadius = computeMapRadius(CENTER_DISTANCE_LY);
  const farLongitudeDeg = pose.longitudeDeg + 180;
  const edgeRadius = computeMapRadius(computeEdgeDistanceLy(farLongitudeDeg));
  addLabel("MILKY WAY SKETCH", GALAXY_STYLE, edgeRadius + offsetRadius, farLongitudeDeg);
  if (centerRadius > MIN_CENTER_LABEL_RATIO * pose.viewRadius) {
    addLabel("CENTRE", GALAXY_STYLE, centerRadius + offsetRadius, 0);
  }
  return labels;
}
