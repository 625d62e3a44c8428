import { PixelRatio } from "react-native";
import type { Color, Mesh } from "three";

import { placeLabels, type LabelRequest, type LabelSide } from "@/astronomy/labelPlacement";
import {
  isInViewport,
  type ScreenPoint,
  type ScreenRect,
  type Viewport,
} from "@/astronomy/projection";
import type { GlyphAtlas, LabelFont } from "@/models/glyphAtlas";
import { FADE_DURATION_MS } from "@/theme/metrics";
import { skyColors } from "@/theme/skyColors";
import { clamp } from "@/utils/math";
import glyphAtlasJson from "@assets/textures/glyph-atlas.json";
import glyphImage from "@assets/textures/glyphs.png";

import type { GlScene } from "./glScene";
import { formatGlslColor } from "./materials";
import { SpriteBatch, type Sprite } from "./spriteBatch";

export interface LabelStyle {
  /** `display` has only capitals and digits. */
  font: LabelFont;
  fontSize: number;
  letterSpacing?: number;
  color: Color;
}

export interface Label extends Omit<LabelRequest, "width" | "height"> {
  /** Identifies the label between frames. Of several with one key, the highest priority is kept. */
  key: string;
  text: string;
  style: LabelStyle;
}

interface ShapedGlyph {
  advance: number;
  /** The glyph's cell in atlas pixels: x, y, width and height. */
  cell: readonly number[];
}

interface ShapedText {
  glyphs: ShapedGlyph[];
  advancePx: number;
}

interface VisibleLabel {
  side: LabelSide;
  rect: ScreenRect;
  firstFrameTimeMs: number;
}

const ATLAS: GlyphAtlas = glyphAtlasJson;
const MAX_LABEL_COUNT = 48;
const MAX_GLYPH_COUNT = 768;
const MAX_LABEL_FONT_SCALE = 1.3;
const LINE_HEIGHT = 1.25;
const RENDER_ORDER = 1000;

// vParameters is the glyph's cell.
const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D uGlyphs;

  void main() {
    vec2 pixel = vParameters.xy + vParameters.zw * (0.5 + vec2(0.5, -0.5) * vCorner);
    vec2 uv = pixel / vec2(${ATLAS.widthPx}, ${ATLAS.heightPx});
    float glyphAlpha = texture2D(uGlyphs, uv, -0.6).r;
    // A coarse mipmap level is a blurred glyph, which serves as a shadow on a bright background.
    float edgeFade = 1.0 - smoothstep(0.7, 1.0, max(abs(vCorner.x), abs(vCorner.y)));
    float shadow = min(1.6 * textureLod(uGlyphs, uv, 2.6).r, 0.6) * edgeFade;
    float coverage = mix(shadow, 1.0, glyphAlpha);
    vec3 color = mix(${formatGlslColor(skyColors.outline)}, vColor.rgb, glyphAlpha / max(coverage, 0.001));
    gl_FragColor = encodePaint(color, coverage * vColor.a);
  }
`;

function removeDuplicateLabels(labels: readonly Label[]): Label[] {
  const labelsByKey = new Map<string, Label>();
  for (const label of labels) {
    const duplicate = labelsByKey.get(label.key);
    if (!duplicate || label.priority > duplicate.priority) labelsByKey.set(label.key, label);
  }
  return Array.from(labelsByKey.values());
}

/** Draws all text of a scene in one call, from a glyph atlas, without overlaps. */
export class LabelBatch {
  readonly mesh: Mesh;
  private readonly sprites: SpriteBatch;
  private readonly fontScale = clamp(PixelRatio.getFontScale(), 1, MAX_LABEL_FONT_SCALE);
  private readonly shapedTexts: Record<LabelFont, Map<string, ShapedText>> = {
    body: new Map(),
    display: new Map(),
  };
  private visibleLabels = new Map<string, VisibleLabel>();

  constructor(private readonly scene: GlScene) {
    this.sprites = new SpriteBatch(scene.screenUniforms, MAX_GLYPH_COUNT, {
      fragmentShader: FRAGMENT_SHADER,
      uniforms: { uGlyphs: scene.createTextureUniform(glyphImage) },
    });
    this.mesh = this.sprites.mesh;
    this.mesh.renderOrder = RENDER_ORDER;
  }

  /** Replaces the drawn labels with those of `labels` that fit. A new label fades in. */
  update(
    labels: readonly Label[],
    viewport: Viewport,
    obstacles: readonly ScreenRect[],
    frameTimeMs: number,
  ): void {
    const requests = removeDuplicateLabels(labels).map((label) => this.createRequest(label));
    const placements = placeLabels(requests, viewport, obstacles, MAX_LABEL_COUNT);
    const previousLabels = this.visibleLabels;
    this.visibleLabels = new Map();
    this.sprites.clear();

    for (const { request, side, rect } of placements) {
      const { label } = request;
      const firstFrameTimeMs = previousLabels.get(label.key)?.firstFrameTimeMs ?? frameTimeMs;
      const opacity = Math.min((frameTimeMs - firstFrameTimeMs) / FADE_DURATION_MS, 1);
      if (opacity < 1) this.scene.requestRender();
      this.visibleLabels.set(label.key, { side, rect, firstFrameTimeMs });
      this.addGlyphs(label, rect, opacity);
    }
  }

  /** Returns the key of the label that is drawn at `point`. */
  findLabelKey(point: ScreenPoint): string | null {
    for (const [key, { rect }] of this.visibleLabels) {
      if (isInViewport(rect, { x: point.x - rect.x, y: point.y - rect.y })) return key;
    }
    return null;
  }

  /** Characters that the atlas lacks are omitted. */
  private shapeText({ text, style: { font } }: Label): ShapedText {
    const cachedText = this.shapedTexts[font].get(text);
    if (cachedText) return cachedText;
    const glyphs = Array.from(text)
      .flatMap((character) => ATLAS.glyphs[font][character] ?? [])
      .map(({ x, y, advance }) => ({
        advance,
        cell: [x, y, advance + 2 * ATLAS.paddingPx, ATLAS.cellHeightPx],
      }));
    const shapedText = { glyphs, advancePx: glyphs.reduce((sum, glyph) => sum + glyph.advance, 0) };
    this.shapedTexts[font].set(text, shapedText);
    return shapedText;
  }

  private createRequest(label: Label): LabelRequest & { label: Label } {
    const { glyphs, advancePx } = this.shapeText(label);
    const fontSize = label.style.fontSize * this.fontScale;
    const spacingWidth = (glyphs.length - 1) * (label.style.letterSpacing ?? 0);
    return {
      label,
      anchor: label.anchor,
      markRadius: label.markRadius,
      isOutline: label.isOutline,
      outlineHalfHeight: label.outlineHalfHeight,
      priority: label.priority,
      width: (advancePx * fontSize) / ATLAS.fontSizePx + spacingWidth,
      height: fontSize * LINE_HEIGHT,
      preferredSide: this.visibleLabels.get(label.key)?.side ?? label.preferredSide,
    };
  }

  private addGlyphs(label: Label, rect: ScreenRect, opacity: number): void {
    const { fontSize, letterSpacing = 0, color } = label.style;
    const pointsPerPx = (fontSize * this.fontScale) / ATLAS.fontSizePx;
    // `add` copies its argument, so one sprite serves every glyph.
    const sprite: Sprite = {
      x: 0,
      y: rect.y + rect.height / 2,
      halfWidth: 0,
      halfHeight: (ATLAS.cellHeightPx * pointsPerPx) / 2,
      color,
      opacity,
      parameters: [],
    };
    let penX = rect.x;
    for (const { advance, cell } of this.shapeText(label).glyphs) {
      sprite.x = penX + (advance * pointsPerPx) / 2;
      sprite.halfWidth = (advance / 2 + ATLAS.paddingPx) * pointsPerPx;
      sprite.parameters = cell;
      this.sprites.add(sprite);
      penX += advance * pointsPerPx + letterSpacing;
    }
  }
}
