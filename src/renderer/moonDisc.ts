import { Matrix3, Vector3 } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import {
  computeScreenAngleRad,
  createUprightOrientation,
  type ScreenPoint,
} from "@/astronomy/projection";
import type { SkySnapshot } from "@/astronomy/solarSystem";
import { combineRotations, invertRotation, rotateVector } from "@/astronomy/vector";
import { skyColors } from "@/theme/skyColors";
import moonImage from "@assets/textures/moon.jpg";

import type { GlScene } from "./glScene";
import { parseColor } from "./materials";
import type { SkyFrame } from "./skyLayer";
import { copyRotation } from "./skyMaterials";
import { SpriteBatch } from "./spriteBatch";

interface MoonDisc {
  sprites: SpriteBatch;
  draw(frame: SkyFrame, snapshot: SkySnapshot, center: ScreenPoint, radius: number): void;
}

const MOON_COLOR = parseColor(skyColors.bodies.Moon);

// The disc frame has x to the west, y to J2000 north and z away from the observer.
// vParameters: radius, and the opacity of the unlit side.
const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D uSurface;
  uniform mat3 uDiscToSelenographic;
  uniform vec3 uSunDirection;

  void main() {
    vec2 point = vOffset / max(vParameters.x, length(vOffset));
    vec3 normal = vec3(point, -sqrt(max(1.0 - dot(point, point), 0.0)));
    vec3 surface = uDiscToSelenographic * normal;
    vec2 uv = vec2(0.5 + atan(surface.y, surface.x) / (2.0 * PI), acos(clamp(surface.z, -1.0, 1.0)) / PI);
    // The Lommel-Seeliger law: regolith is evenly bright at full Moon, unlike a matte sphere.
    float incidence = max(dot(normal, uSunDirection), 0.0);
    float sunlight = min(2.2 * incidence / (incidence - normal.z + 0.02), 1.15);
    float lit = smoothstep(0.0, 0.9, sunlight);
    float earthshine = 0.11;
    vec3 albedo = sqrt(texture2D(uSurface, uv).ggg) * vColor.rgb * 1.3;
    float opacity = mix(vParameters.y, 1.0, lit);
    vec3 color = albedo * max(sunlight, earthshine * vParameters.y) / max(opacity, min(sunlight, 1.0) + 0.001);
    float coverage = clamp((vParameters.x - length(vOffset)) * uPixelRatio + 0.5, 0.0, 1.0);
    gl_FragColor = encodePaint(color, coverage * opacity);
  }
`;

/** Draws the Moon as a sunlit sphere, which gives its true phase, tilt and libration. */
export function createMoonDisc(scene: GlScene): MoonDisc {
  const uniforms = {
    uSurface: scene.createTextureUniform(moonImage),
    uDiscToSelenographic: { value: new Matrix3() },
    uSunDirection: { value: new Vector3() },
  };
  const sprites = new SpriteBatch(scene.screenUniforms, 1, {
    fragmentShader: FRAGMENT_SHADER,
    uniforms,
  });
  return {
    sprites,
    draw({ projection, darkness }, { bodies, j2000ToSelenographic }, center, radius) {
      const direction = convertEquatorialToVector(bodies.Moon);
      const j2000ToDisc = createUprightOrientation(direction);
      // The Sun is so distant that its direction from the Moon is within 0.15° of ours.
      uniforms.uSunDirection.value.copy(
        rotateVector(j2000ToDisc, convertEquatorialToVector(bodies.Sun)),
      );
      copyRotation(
        uniforms.uDiscToSelenographic.value,
        combineRotations(invertRotation(j2000ToDisc), j2000ToSelenographic),
      );
      sprites.add({
        ...center,
        halfWidth: radius + 1,
        halfHeight: radius + 1,
        angleRad: computeScreenAngleRad(projection, direction, j2000ToDisc[0]),
        color: MOON_COLOR,
        opacity: 1,
        parameters: [radius, darkness],
      });
    },
  };
}
