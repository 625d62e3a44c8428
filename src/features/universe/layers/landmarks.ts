import { Color, MathUtils, type Mesh } from "three";

import { computeScreenDistance, type ScreenPoint } from "@/astronomy/projection";
import type { MappedObject } from "@/astronomy/universeMap";
import type { Dso } from "@/models/dso";
import type { GlScene } from "@/renderer/glScene";
import { parseColor } from "@/renderer/materials";
import { SpriteBatch } from "@/renderer/spriteBatch";
import { universeColors } from "@/theme/universeColors";
import atlas from "@assets/textures/landmark-atlas.json";
import atlasImage from "@assets/textures/landmarks.jpg";

import { MARK_BRIGHTNESS_GLSL, type MapView } from "../mapView";

/** A photograph as it was last drawn. */
export interface VisibleLandmark {
  dso: Dso;
  center: ScreenPoint;
  /** Of its bright part, in points. */
  radius: number;
  opacity: number;
}

/** The radius of a photograph's bright part at the Sun's depth, in view radii. */
const RADIUS_RATIO = 0.095;
/** The half side of a photograph, with its faded edge, as a multiple of that radius. */
const EDGE_SCALE = 1.65;
const NO_TINT = new Color();
/** Room in points for the dot and for antialiasing. */
const STEM_MARGIN = 2;
const STEM_COLOR = parseColor(universeColors.guide);

// vParameters is the column and the row of the tile.
const PHOTOGRAPH_SHADER = /* glsl */ `
  uniform sampler2D uAtlas;

  void main() {
    vec2 uv = (vParameters.xy + 0.5 + vec2(0.5, -0.5) * vCorner) / float(${atlas.columnCount});
    float mask = vColor.a * (1.0 - smoothstep(0.45, 1.0, length(vCorner)));
    vec4 light = encodeLight(1.3 * ${MARK_BRIGHTNESS_GLSL} * mask * texture2D(uAtlas, uv).rgb);
    // The extra alpha dims the symbols behind the photograph.
    gl_FragColor = vec4(light.rgb, mix(light.a, 1.0, 0.5 * mask * mask));
  }
`;

// vParameters.x is the half length. The stem runs along x and ends in a dot on the plane.
const STEM_SHADER = /* glsl */ `
  void main() {
    float line = computeStroke(vOffset.y, 0.7) * step(vOffset.x, vParameters.x);
    float foot = computeStroke(distance(vOffset, vec2(vParameters.x, 0.0)), 2.4);
    float opacity = vColor.a * smoothstep(-1.0, 0.0, vCorner.x);
    gl_FragColor = encodePaint(vColor.rgb, opacity * max(0.3 * line, 0.4 * foot));
  }
`;

/** Includes the faded edge. */
export function isOnPhotograph(point: ScreenPoint, { center, radius }: VisibleLandmark): boolean {
  return computeScreenDistance(point, center) < radius * EDGE_SCALE;
}

/** Returns 1 for a circle that is clear of `landmarks`, falling to 0 as it moves behind one. */
function computeClearance(
  center: ScreenPoint,
  radius: number,
  landmarks: readonly VisibleLandmark[],
): number {
  let minSeparation = Infinity;
  for (const landmark of landmarks) {
    const reach = landmark.radius + radius * landmark.opacity;
    minSeparation = Math.min(minSeparation, computeScreenDistance(center, landmark.center) / reach);
  }
  return MathUtils.smoothstep(minSeparation, 0.3, 1);
}

/** Draws the photographs of the best known objects, each on a stem from the galactic plane. */
export class LandmarkLayer {
  readonly meshes: readonly Mesh[];
  private readonly stems: SpriteBatch;
  private readonly photographs: SpriteBatch;
  private readonly landmarks: (MappedObject & { tileIndex: number })[];

  constructor(scene: GlScene, featuredObjects: readonly MappedObject[]) {
    const objectsById = new Map(featuredObjects.map((object) => [object.dso.id, object]));
    this.landmarks = atlas.dsoIds.flatMap((dsoId, tileIndex) => {
      const object = objectsById.get(dsoId);
      return object ? { ...object, tileIndex } : [];
    });
    this.stems = new SpriteBatch(scene.screenUniforms, atlas.dsoIds.length, {
      fragmentShader: STEM_SHADER,
    });
    this.photographs = new SpriteBatch(scene.screenUniforms, atlas.dsoIds.length, {
      fragmentShader: PHOTOGRAPH_SHADER,
      uniforms: { uAtlas: scene.createTextureUniform(atlasImage) },
    });
    this.meshes = [this.stems.mesh, this.photographs.mesh];
  }

  /** Returns the drawn photographs, best known first. Of two that overlap, the later one shrinks. */
  update(view: MapView): VisibleLandmark[] {
    const visibleLandmarks: VisibleLandmark[] = [];
    this.stems.clear();
    this.photographs.clear();
    for (const { dso, position, radius, tileIndex } of this.landmarks) {
      const emphasis = view.computeEmphasis(radius);
      const center = emphasis > 0 && view.projectPosition(position);
      if (!center) continue;
      const fullRadius = (RADIUS_RATIO * view.uniforms.uScreenRadius.value) / center.depth;
      const opacity = emphasis * computeClearance(center, fullRadius, visibleLandmarks);
      if (opacity === 0) continue;

      const landmark = { dso, center, radius: fullRadius * opacity, opacity };
      visibleLandmarks.push(landmark);
      this.addPhotograph(landmark, tileIndex);
      const foot = view.projectPosition({ x: position.x, y: position.y, z: 0 });
      if (foot) this.addStem(landmark, foot);
    }
    return visibleLandmarks;
  }

  private addPhotograph({ center, radius, opacity }: VisibleLandmark, tileIndex: number): void {
    this.photographs.add({
      x: center.x,
      y: center.y,
      halfWidth: radius * EDGE_SCALE,
      halfHeight: radius * EDGE_SCALE,
      color: NO_TINT,
      opacity,
      parameters: [tileIndex % atlas.columnCount, Math.floor(tileIndex / atlas.columnCount)],
    });
  }

  private addStem({ center, opacity }: VisibleLandmark, foot: ScreenPoint): void {
    const halfLength = computeScreenDistance(center, foot) / 2;
    this.stems.add({
      x: (center.x + foot.x) / 2,
      y: (center.y + foot.y) / 2,
      halfWidth: halfLength + STEM_MARGIN,
      halfHeight: STEM_MARGIN,
      angleRad: Math.atan2(center.y - foot.y, foot.x - center.x),
      color: STEM_COLOR,
      opacity,
      parameters: [halfLength],
    });
  }
}
