import type { AppDriver } from "./fixtures";

/** A house to the north, a tree to the east and a hedge to the west. */
export const GARDEN_HORIZON_TEXT =
  "0 34\n20 41\n40 34\n50 12\n80 14\n100 38\n110 46\n120 36\n140 10\n220 8\n250 26\n280 24\n300 14\n340 15\n";

/** Makes the next file pick return `text`. */
export async function setPickedHorizonFile({ page }: AppDriver, text: string) {
  await page.evaluate(
    (fileText) => devServices.fileExchange.setPickedFile("garden.hrz", fileText),
    text,
  );
}
