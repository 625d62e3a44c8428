import { writeFile } from "node:fs/promises";
import path from "node:path";

import sharp, { type OverlayOptions } from "sharp";

import type { GlyphAtlas, LabelFont } from "@/models/glyphAtlas";

interface FontSource {
  font: LabelFont;
  pangoName: string;
  modulePath: string;
  characters: string;
}

const PRINTABLE_ASCII = String.fromCharCode(...Array.from({ length: 95 }, (_, code) => code + 32));

const FONT_SOURCES: FontSource[] = [
  {
    font: "body",
    pangoName: "Inter Medium",
    modulePath: "@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf",
    characters: `${PRINTABLE_ASCII}°′″’·×−–áãèéíöüαβγδεζηθκλμξπρστχω`,
  },
  {
    font: "display",
    pangoName: "Cinzel SemiBold",
    modulePath: "@expo-google-fonts/cinzel/600SemiBold/Cinzel_600SemiBold.ttf",
    characters: " ABCDEFGHIJKLMNOPQRSTUVWXYZÖ0123456789",
  },
];

const LAYOUT = { widthPx: 1024, heightPx: 512, fontSizePx: 42, cellHeightPx: 64, paddingPx: 6 };

/**
 * Renders `text` between sentinels that reach the font's highest and lowest points. sharp trims
 * text to its ink, so they give every glyph the same baseline and keep its side bearings.
 */
async function renderBetweenSentinels(
  source: FontSource,
  text: string,
): Promise<{ png: Buffer; width: number; height: number }> {
  const markup = Array.from(text, (character) => `&#${character.codePointAt(0)};`).join("");
  const { data, info } = await sharp({
    text: {
      text: `ÖQ|   ${markup}   |QÖ`,
      font: `${source.pangoName} ${LAYOUT.fontSizePx}`,
      fontfile: require.resolve(source.modulePath),
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
  return { png: data, width: info.width, height: info.height };
}

/** Writes the label glyphs as white on black, and their positions. A phone has no canvas text. */
export async function buildGlyphAtlas(outputDirectory: string): Promise<void> {
  const atlas: GlyphAtlas = { ...LAYOUT, glyphs: { body: {}, display: {} } };
  const cells: OverlayOptions[] = [];
  let x = 0;
  let y = 0;

  for (const source of FONT_SOURCES) {
    const sentinels = await renderBetweenSentinels(source, "");
    const left = Math.round(sentinels.width / 2) - LAYOUT.paddingPx;
    const topMargin = Math.round((LAYOUT.cellHeightPx - sentinels.height) / 2);
    for (const character of source.characters) {
      const { png, width, height } = await renderBetweenSentinels(source, character);
      const advance = width - sentinels.width;
      const cellWidth = advance + 2 * LAYOUT.paddingPx;
      if (x + cellWidth > LAYOUT.widthPx) {
        x = 0;
        y += LAYOUT.cellHeightPx;
      }
      const input = await sharp(png).extract({ left, top: 0, width: cellWidth, height }).toBuffer();
      cells.push({ input, left: x, top: y + topMargin });
      atlas.glyphs[source.font][character] = { x, y, advance };
      x += cellWidth;
    }
  }

  await sharp({
    create: { width: LAYOUT.widthPx, height: LAYOUT.heightPx, channels: 3, background: "black" },
  })
    .composite(cells)
    .png({ palette: true })
    .toFile(path.join(outputDirectory, "glyphs.png"));
  await writeFile(path.join(outputDirectory, "glyph-atlas.json"), JSON.stringify(atlas));
}
