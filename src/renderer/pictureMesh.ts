import { Mesh, PlaneGeometry, Vector3, type IUniform, type Texture } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import type { Picture } from "@/models/picture";

import { createSkyMaterial, type SkyUniforms } from "./skyMaterials";

const SEGMENT_COUNT = 6;

// The corners lie in one plane, so interpolating between them is the picture's gnomonic projection.
const VERTEX_SHADER = /* glsl */ `
  uniform vec3 uCorners[4];
  varying vec2 vUv;

  void main() {
    vUv = vec2(uv.x, 1.0 - uv.y);
    vec3 bottom = mix(uCorners[0], uCorners[1], uv.x);
    vec3 top = mix(uCorners[3], uCorners[2], uv.x);
    gl_Position = convertPointToClip(projectView(uJ2000ToView * normalize(mix(bottom, top, uv.y))));
  }
`;

// The black level rises away from the centre, in proportion to the photograph's own sky. That sky
// fades before the corners, so the outline follows the subject and not the square of the image.
const FRAGMENT_SHADER = /* glsl */ `
  #define EDGE_BLACK_FACTOR 3.0
  #define FALLOFF_EXPONENT 6.0
  uniform sampler2D uPicture;
  uniform float uBackgroundLevel;
  uniform float uBrightness;
  varying vec2 vUv;

  void main() {
    vec3 color = texture2D(uPicture, vUv).rgb;
    float blackLevel = EDGE_BLACK_FACTOR * uBackgroundLevel * pow(length(2.0 * vUv - 1.0), FALLOFF_EXPONENT);
    float blackRatio = blackLevel / max(getPeak(color), 0.004);
    float gain = 1.0 / (1.0 + blackRatio * blackRatio);
    vec2 feather = smoothstep(0.0, 0.14, min(vUv, 1.0 - vUv));
    gl_FragColor = encodeLight(color * gain * feather.x * feather.y * uBrightness);
  }
`;

/** Draws a photograph between its four J2000 corners, as light with feathered edges. */
export function createPictureMesh(
  uniforms: SkyUniforms,
  picture: Picture,
  texture: Texture,
  brightness: IUniform<number>,
): Mesh {
  const corners = picture.corners.map((corner) =>
    new Vector3().copy(convertEquatorialToVector(corner)),
  );
  const material = createSkyMaterial(uniforms, {
    vertexShader: VERTEX_SHADER,
    fragmentShader: FRAGMENT_SHADER,
    uniforms: {
      uCorners: { value: corners },
      uPicture: { value: texture },
      uBackgroundLevel: { value: picture.backgroundLevel },
      uBrightness: brightness,
    },
    isEmissive: true,
  });
  return new Mesh(new PlaneGeometry(1, 1, SEGMENT_COUNT, SEGMENT_COUNT), material);
}
