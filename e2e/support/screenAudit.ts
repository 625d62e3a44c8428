import type { Page } from "@playwright/test";
import sharp from "sharp";

/** Returns a description of each control on the top screen that has no name or is under 44 points. */
export function findAccessFaults(page: Page) {
  return page.evaluate(() => {
    const selector =
      "[role=button], [role=link], [role=switch], [role=slider], [role=radio], [role=tab], input";
    return [...document.querySelectorAll<HTMLElement>(selector)]
      .filter((control) => control.offsetWidth > 0 && !control.closest("[aria-hidden=true]"))
      .flatMap(({ ariaLabel, textContent, offsetWidth, offsetHeight, outerHTML }) => {
        const name = ariaLabel ?? textContent;
        if (!/\w/.test(name)) return [`No name: ${outerHTML.slice(0, 120)}`];
        return Math.min(offsetWidth, offsetHeight) < 44
          ? [`${name}: ${offsetWidth} × ${offsetHeight}`]
          : [];
      });
  });
}

/** Counts the pixels of a PNG whose green or blue is over a third of their red, ignoring near black. */
export async function countNonRedPixels(png: Buffer) {
  const rgbBytes = await sharp(png).removeAlpha().raw().toBuffer();
  let pixelCount = 0;
  for (let offset = 0; offset < rgbBytes.length; offset += 3) {
    if (Math.max(rgbBytes[offset + 1], rgbBytes[offset + 2]) > rgbBytes[offset] / 3 + 8)
      pixelCount++;
  }
  return pixelCount;
}
