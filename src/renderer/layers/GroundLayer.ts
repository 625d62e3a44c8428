import { useCallback } from "react";
import { MathUtils } from "three";

import { convertHorizontalToVector, convertVectorToHorizontal } from "@/astronomy/frames";
import { isInViewport, projectDirection } from "@/astronomy/projection";
import { COMPASS_POINTS, DEGREES_PER_COMPASS_POINT } from "@/formats/compass";
import { HORIZON_POINT_COUNT } from "@/models/site";
import { getHorizonAltitudeDeg } from "@/planning/horizon";
import { computeClearanceDeg } from "@/planning/targetPass";
import { skyColors } from "@/theme/skyColors";
import { DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";

import type { LabelStyle } from "../labelBatch";
import { formatGlslColor, parseColor } from "../materials";
import { LABEL_PRIORITIES, type SkyFrame, type SkyLabel, type SkyLayer } from "../skyLayer";
import { createFullScreenMesh } from "../skyMaterials";
import type { SkyScene } from "../skyScene";
import { useSkyLayer } from "../useSkyLayer";

interface GroundLayerProps {
  /** The site's horizon profile. */
  altitudesDeg: readonly number[];
  /** Below 1, the sky and its labels show through. At 0 only the skyline is drawn. */
  opacity?: number;
}

/** The `opacity` that shows a target below the horizon. */
export const TRANSLUCENT_GROUND_OPACITY = 0.55;

const CARDINAL_STYLE: LabelStyle = {
  font: "display",
  fontSize: 18,
  color: parseColor(skyColors.compass),
};
const INTERCARDINAL_STYLE: LabelStyle = { ...CARDINAL_STYLE, fontSize: 13, letterSpacing: 1 };
/** Points from the skyline down to the centre of a compass label. */
const COMPASS_OFFSET = 18;

const FRAGMENT_SHADER = /* glsl */ `
  #define POINT_COUNT ${HORIZON_POINT_COUNT}
  uniform float uAltitudesDeg[POINT_COUNT];
  uniform float uOpacity;
  uniform float uDaylight;

  vec3 getGroundColor(float azimuth, float depth) {
    // Decorative ridges, all below the skyline, each nearer one with less haze.
    float haze = 0.45 + 0.55 * exp(-7.0 * depth);
    for (float ridge = 1.0; ridge < 3.5; ridge++) {
      float wave = sin(azimuth * (8.0 - ridge) + 2.3 * ridge) + 0.4 * sin(azimuth * (17.0 - 2.0 * ridge) + ridge);
      float ridgeDepth = ridge * (0.012 + 0.02 * ridge + 0.011 * wave);
      haze *= 1.0 - 0.34 * clamp((depth - ridgeDepth) * uScale, 0.0, 1.0);
    }
    vec3 night = mix(${formatGlslColor(skyColors.nightGround)}, ${formatGlslColor(skyColors.nightGroundHaze)}, haze);
    vec3 day = mix(${formatGlslColor(skyColors.dayGround)}, ${formatGlslColor(skyColors.dayGroundHaze)}, haze);
    return mix(night, day, uDaylight) * (1.0 - 0.75 * uRedMode);
  }

  void main() {
    vec3 direction = getDirection();
    float azimuth = atan(direction.x, direction.y);
    float position = fract(azimuth / (2.0 * PI)) * float(POINT_COUNT);
    int index = int(position) % POINT_COUNT;
    float skylineDeg = mix(uAltitudesDeg[index], uAltitudesDeg[(index + 1) % POINT_COUNT], fract(position));
    float depth = radians(skylineDeg) - atan(direction.z, length(direction.xy));
    float depthPoints = depth / max(length(vec2(dFdx(depth), dFdy(depth))) * uPixelRatio, 1e-9);
    if (depthPoints < -2.0) discard;

    float coverage = clamp(depthPoints * uPixelRatio + 0.5, 0.0, 1.0);
    vec4 ground = encodePaint(getGroundColor(azimuth, max(depth, 0.0)), coverage * uOpacity);
    float lineOpacity = mix(0.9, 0.4, uOpacity) * computeStroke(depthPoints, 1.0);
    vec4 line = encodePaint(${formatGlslColor(skyColors.skyline)}, lineOpacity);
    gl_FragColor = line + ground * (1.0 - line.a);
  }
`;

function listCompassLabels(frame: SkyFrame, altitudesDeg: readonly number[]): SkyLabel[] {
  const offsetDeg = (COMPASS_OFFSET / frame.projection.scale) * DEGREES_PER_RADIAN;
  return COMPASS_POINTS.map((text, index) => {
    const azDeg = index * DEGREES_PER_COMPASS_POINT;
    const altDeg = getHorizonAltitudeDeg(altitudesDeg, azDeg) - offsetDeg;
    return {
      key: text,
      text,
      style: text.length === 1 ? CARDINAL_STYLE : INTERCARDINAL_STYLE,
      anchor: projectDirection(
        frame.horizontalProjection,
        convertHorizontalToVector({ azDeg, altDeg }),
      ),
      markRadius: 0,
      priority: LABEL_PRIORITIES.compass,
    };
  });
}

function createGroundLayer(
  scene: SkyScene,
  altitudesDeg: readonly number[],
  opacity: number,
): SkyLayer {
  const maxSkylineSine = Math.sin(Math.max(...altitudesDeg) * RADIANS_PER_DEGREE);
  const uDaylight = { value: 0 };
  const mesh = createFullScreenMesh(scene.uniforms, "horizontal", {
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      uAltitudesDeg: { value: new Float32Array(altitudesDeg) },
      uOpacity: { value: opacity },
      uDaylight,
    },
  });
  return {
    order: "ground",
    objects: [mesh],
    update(frame) {
      uDaylight.value = MathUtils.smoothstep(frame.sunAltDeg, -8, 8);
      return listCompassLabels(frame, altitudesDeg).filter(({ anchor }) =>
        isInViewport(frame.projection, anchor),
      );
    },
    isOccluding(direction) {
      if (opacity < 1 || direction.z > maxSkylineSine) return false;
      return computeClearanceDeg(convertVectorToHorizontal(direction), altitudesDeg) < 0;
    },
  };
}

/** The ground, shaped by the user's horizon, with the compass points along its skyline. */
export function GroundLayer({ altitudesDeg, opacity = 1 }: GroundLayerProps): null {
  useSkyLayer(
    useCallback(
      (scene) => createGroundLayer(scene, altitudesDeg, opacity),
      [altitudesDeg, opacity],
    ),
  );
  return null;
}
