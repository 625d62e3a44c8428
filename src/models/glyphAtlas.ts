export type LabelFont = "body" | "display";

/** The top-left corner of a glyph's cell and the glyph's advance, in atlas pixels. */
export interface Glyph {
  x: number;
  y: number;
  advance: number;
}

/** Describes the glyph texture. A cell is the glyph's advance plus `paddingPx` on each side. */
export interface GlyphAtlas {
  widthPx: number;
  heightPx: number;
  fontSizePx: number;
  cellHeightPx: number;
  paddingPx: number;
  glyphs: Record<LabelFont, Partial<Record<string, Glyph>>>;
}
