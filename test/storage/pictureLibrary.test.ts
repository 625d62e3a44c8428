import path from "node:path";

import sharp from "sharp";

import { CROP_OVERRIDES } from "@/storage/pictureCropOverrides";
import { findObjectPicture, listPictures, listRegisteredPictures } from "@/storage/pictureLibrary";

import { loadCatalog } from "../support/loadCatalog";

let objects;

beforeAll(async () => {
  objects = await loadCatalog();
});

function getObject(id) {
  return objects.find((dso) => dso.id === id);
}

describe("listPictures", () => {
  test("describes a square baseline JPEG file for every picture", async () => {
    for (const { id, widthPx } of listPictures()) {
      const filePath = path.join(__dirname, `../../assets/pictures/${id}.jpg`);

      expect(await sharp(filePath).metadata()).toMatchObject({
        format: "jpeg",
        isProgressive: false,
        width: widthPx,
        height: widthPx,
      });
    }
  });

  test("links every Creative Commons licence", () => {
    const unlinkedPictures = listPictures().filter(
      ({ licence, licenceUrl }) => licence.startsWith("CC") && !licenceUrl,
    );

    expect(unlinkedPictures).toEqual([]);
  });
});

describe("listRegisteredPictures", () => {
  test("excludes only the picture with a measured offset", () => {
    const registeredPictures = listRegisteredPictures();

    const excludedPictures = listPictures().filter(
      (picture) => !registeredPictures.includes(picture),
    );

    expect(excludedPictures.map((picture) => picture.id)).toEqual(["n891"]);
  });
});

describe("findObjectPicture", () => {
  test("returns the object's picture with its attribution", () => {
    expect(findObjectPicture(getObject("M 31")).picture).toMatchObject({
      id: "m31",
      credit: "LEE ang HG731GZ",
      licence: "CC BY 3.0",
    });
  });

  test("crops the Eastern and Western Veil from opposite sides of one picture", () => {
    const easternVeil = findObjectPicture(getObject("NGC 6992"));
    const westernVeil = findObjectPicture(getObject("NGC 6960"));

    expect(easternVeil.picture).toBe(westernVeil.picture);
    expect(easternVeil.crop.centerX).toBeLessThan(0.35);
    expect(westernVeil.crop.centerX).toBeGreaterThan(0.65);
  });

  test("uses a neighbour's picture that shows the object in detail", () => {
    expect(findObjectPicture(getObject("M 110")).picture.id).toBe("m31");
  });

  test("returns null for an object that spans few pixels of a neighbour's picture", () => {
    expect(findObjectPicture(getObject("NGC 604"))).toBeNull();
  });

  test("returns null for an object outside every picture", () => {
    expect(findObjectPicture(getObject("M 51"))).toBeNull();
  });

  test("applies every crop override to a catalogue object", () => {
    for (const [id, override] of Object.entries(CROP_OVERRIDES)) {
      const result = findObjectPicture(getObject(id));

      expect(result && { pictureId: result.picture.id, ...result.crop }).toEqual(override);
    }
  });

  test("keeps every crop inside its picture", () => {
    for (const { crop } of objects.flatMap((dso) => findObjectPicture(dso) ?? [])) {
      const offset = Math.max(Math.abs(crop.centerX - 0.5), Math.abs(crop.centerY - 0.5));

      expect(offset + crop.size / 2).toBeLessThanOrEqual(0.5);
    }
  });

  test("keeps at least 175 pixels in a crop, or nearly all of a smaller picture", () => {
    for (const { picture, crop } of objects.flatMap((dso) => findObjectPicture(dso) ?? [])) {
      expect(crop.size * picture.widthPx).toBeGreaterThan(Math.min(175, 0.9 * picture.widthPx));
    }
  });
});
