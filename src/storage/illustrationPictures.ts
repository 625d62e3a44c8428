import type { Picture } from "@/models/picture";

import { listPictures } from "./pictureLibrary";

function getPicture(pictureId: string): Picture {
  const picture = listPictures().find(({ id }) => id === pictureId);
  if (!picture) throw new Error(`pictureId must name a bundled picture, received "${pictureId}"`);
  return picture;
}

export const ANDROMEDA_PICTURE = getPicture("m31");
export const RHO_OPHIUCHI_PICTURE = getPicture("rho_ophiuchi");
