import { writeFile } from "node:fs/promises";
import path from "node:path";

import sharp from "sharp";

import type { PictureCrop } from "@/models/picture";

interface Landmark {
  dsoId: string;
  pictureId: string;
  crop?: Partial<PictureCrop>;
}

const ASSET_DIRECTORY = path.resolve(__dirname, "../../../assets");
const TILE_PX = 192;
const COLUMN_COUNT = 6;

/** At most `COLUMN_COUNT` squared, spread over all directions and distances, best known first. */
const LANDMARKS: readonly Landmark[] = [
  { dsoId: "M 31", pictureId: "m31" },
  { dsoId: "M 42", pictureId: "m42", crop: { centerX: 0.57, centerY: 0.38, size: 0.5 } },
  { dsoId: "M 45", pictureId: "pleiades" },
  { dsoId: "LMC", pictureId: "lmc", crop: { centerY: 0.55, size: 0.85 } },
  { dsoId: "NGC 3372", pictureId: "eta_carinae" },
  { dsoId: "NGC 7293", pictureId: "n7293" },
  { dsoId: "NGC 2237", pictureId: "n2244" },
  { dsoId: "NGC 7000", pictureId: "n7000" },
  { dsoId: "M 13", pictureId: "m13", crop: { size: 0.65 } },
  { dsoId: "NGC 5139", pictureId: "n5139" },
  { dsoId: "M 104", pictureId: "m104", crop: { size: 0.85 } },
  { dsoId: "NGC 253", pictureId: "n253" },
  { dsoId: "IC 4604", pictureId: "rho_ophiuchi", crop: { centerY: 0.45, size: 0.75 } },
  { dsoId: "M 20", pictureId: "m20" },
  { dsoId: "IC 1805", pictureId: "ic1805" },
  { dsoId: "NGC 1499", pictureId: "n1499" },
  { dsoId: "NGC 5128", pictureId: "n5128" },
  { dsoId: "M 64", pictureId: "m64" },
  { dsoId: "M 74", pictureId: "m74", crop: { size: 0.75 } },
  { dsoId: "M 44", pictureId: "m44", crop: { size: 0.7 } },
  { dsoId: "M 7", pictureId: "m7", crop: { size: 0.65 } },
  { dsoId: "NGC 7009", pictureId: "n7009" },
  { dsoId: "NGC 3132", pictureId: "n3132", crop: { size: 0.7 } },
  { dsoId: "NGC 6188", pictureId: "n6188" },
  { dsoId: "NGC 3532", pictureId: "n3532" },
  { dsoId: "NGC 6781", pictureId: "n6781", crop: { size: 0.8 } },
  { dsoId: "NGC 1360", pictureId: "n1360" },
  { dsoId: "Sh2-136", pictureId: "sh2_136" },
  { dsoId: "NGC 7380", pictureId: "n7380" },
  { dsoId: "NGC 2683", pictureId: "n2683" },
  { dsoId: "NGC 6822", pictureId: "n6822" },
  { dsoId: "IC 342", pictureId: "ic342", crop: { size: 0.75 } },
  { dsoId: "NGC 1300", pictureId: "n1300" },
  { dsoId: "NGC 2997", pictureId: "n2997" },
  { dsoId: "NGC 6744", pictureId: "n6744" },
  { dsoId: "M 102", pictureId: "m102", crop: { size: 0.55 } },
];

async function createTile({ pictureId, crop = {} }: Landmark): Promise<Buffer> {
  const { centerX = 0.5, centerY = 0.5, size = 1 } = crop;
  const image = sharp(path.join(ASSET_DIRECTORY, "pictures", `${pictureId}.jpg`));
  const { width } = await image.metadata();
  const sidePx = Math.floor(size * width);
  return image
    .extract({
      left: Math.floor((centerX - size / 2) * width),
      top: Math.floor((centerY - size / 2) * width),
      width: sidePx,
      height: sidePx,
    })
    .resize(TILE_PX)
    .png()
    .toBuffer();
}

/** Packs thumbnails of bundled pictures into the one texture that Universe view draws them from. */
export async function buildLandmarkAtlas(): Promise<void> {
  const tiles = await Promise.all(LANDMARKS.map(createTile));
  const sidePx = COLUMN_COUNT * TILE_PX;
  await sharp({ create: { width: sidePx, height: sidePx, channels: 3, background: "black" } })
    .composite(
      tiles.map((input, index) => ({
        input,
        left: (index % COLUMN_COUNT) * TILE_PX,
        top: Math.floor(index / COLUMN_COUNT) * TILE_PX,
      })),
    )
    .jpeg({ quality: 88, chromaSubsampling: "4:4:4" })
    .toFile(path.join(ASSET_DIRECTORY, "textures/landmarks.jpg"));

  const atlas = { columnCount: COLUMN_COUNT, dsoIds: LANDMARKS.map(({ dsoId }) => dsoId) };
  await writeFile(
    path.join(ASSET_DIRECTORY, "textures/landmark-atlas.json"),
    JSON.stringify(atlas),
  );
}
