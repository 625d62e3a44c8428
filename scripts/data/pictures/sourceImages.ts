import path from "node:path";

import sharp, { type Sharp } from "sharp";
import { z } from "zod";

import { convertEquatorialToVector, convertVectorToEquatorial } from "@/astronomy/frames";
import { addVectors } from "@/astronomy/vector";
import type { EquatorialPosition } from "@/models/coordinates";

import { readCsvFile } from "../csvFile";

const IMAGE_DIRECTORY = "stellarium-data/usr/share/stellarium/nebulae/default";

const cornerSchema = z
  .tuple([z.number(), z.number()])
  .transform(([raDeg, decDeg]): EquatorialPosition => ({ raDeg, decDeg }));

const sourceImageSchema = z.object({
  file: z.string(),
  /** Images that share a `pictureId` are the tiles of one mosaic. */
  pictureId: z.string().regex(/^[a-z][a-z0-9_]*$/, "must be a valid Android resource name"),
  subject: z.string(),
  credit: z.string(),
  licence: z.string(),
  sourceUrl: z.httpUrl().optional(),
  widthPx: z.coerce.number(),
  corners: z.preprocess(
    (json: string) => JSON.parse(json),
    z.tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema]),
  ),
  registration: z.enum(["ok", "too few stars", "no match", "offset"]),
});

export type SourceImage = z.infer<typeof sourceImageSchema>;

/** Lists the square images of the source package whose licence allows redistribution. */
export function readSourceImages(): SourceImage[] {
  return readCsvFile(path.join(__dirname, "images.csv"), sourceImageSchema);
}

/** Opens the file of `image` as opaque RGB. */
export function openSourceImage(sourceDirectory: string, image: SourceImage): Sharp {
  return sharp(path.join(sourceDirectory, IMAGE_DIRECTORY, image.file))
    .flatten()
    .toColourspace("srgb");
}

export function computeMeanPosition(positions: readonly EquatorialPosition[]): EquatorialPosition {
  return convertVectorToEquatorial(positions.map(convertEquatorialToVector).reduce(addVectors));
}
