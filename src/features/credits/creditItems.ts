import type { Picture } from "@/models/picture";
import { listPictures } from "@/storage/pictureLibrary";

import { CREDIT_SECTIONS } from "./creditSources";

/** States the author and licence of each picture that has no page of its own. */
const STELLARIUM_CREDITS_URL = "https://github.com/Stellarium/stellarium/blob/master/CREDITS.md";

export interface Credit {
  name: string;
  usage?: string;
  author: string;
  licence: string;
  licenceUrl: string | null;
  url: string;
  picture?: Picture;
}

/** A section title, or a credit under the title before it. */
export type CreditItem = string | Credit;

function createPictureCredit(picture: Picture): Credit {
  const { subject, credit, licence, licenceUrl, sourceUrl } = picture;
  return {
    name: subject,
    author: credit,
    licence: `${licence}, modified`,
    licenceUrl,
    url: sourceUrl ?? STELLARIUM_CREDITS_URL,
    picture,
  };
}

/** Lists every data source and font, then every picture. */
export function listCreditItems(): CreditItem[] {
  return [
    ...CREDIT_SECTIONS.flatMap(({ title, sources }) => [title, ...sources]),
    "Object pictures",
    ...listPictures().map(createPictureCredit),
  ];
}
