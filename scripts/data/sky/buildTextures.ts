import { mkdir } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import { buildGlyphAtlas } from "./buildGlyphAtlas";

const SOURCE_SUBDIRECTORY = "stellarium-data/usr/share/stellarium/textures";
const TEXTURE_DIRECTORY = path.resolve(__dirname, "../../../assets/textures");

/** Writes the Milky Way, the Moon and the label glyphs. expo-gl decodes only JPEG and PNG. */
export async function buildTextures(sourceDirectory: string): Promise<void> {
  const textureSourceDirectory = path.join(sourceDirectory, SOURCE_SUBDIRECTORY);
  await mkdir(TEXTURE_DIRECTORY, { recursive: true });

  // The median filter removes the photographed stars, which the star layer draws from a catalogue.
  await sharp(path.join(textureSourceDirectory, "milkyway.png"))
    .removeAlpha()
    .median(3)
    .jpeg({ quality: 95, chromaSubsampling: "4:4:4" })
    .toFile(path.join(TEXTURE_DIRECTORY, "milky-way.jpg"));

  await sharp(path.join(textureSourceDirectory, "moon.png"))
    .jpeg({ quality: 88 })
    .toFile(path.join(TEXTURE_DIRECTORY, "moon.jpg"));

  await buildGlyphAtlas(TEXTURE_DIRECTORY);
}
