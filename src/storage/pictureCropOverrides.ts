import type { PictureCrop } from "@/models/picture";

interface CropOverride extends PictureCrop {
  pictureId: string;
}

/**
 * Model-labelled crops by object id, for objects whose computed crop includes a black margin or is
 * badly composed. `null` rejects a picture in which the object is not recognisable.
 */
export const CROP_OVERRIDES: Readonly<Partial<Record<string, CropOverride | null>>> = {
  "M 8": { pictureId: "m8", centerX: 0.68, centerY: 0.56, size: 0.42 },
  "M 16": { pictureId: "m16", centerX: 0.51, centerY: 0.53, size: 0.52 },
  "M 17": { pictureId: "m17", centerX: 0.39, centerY: 0.52, size: 0.54 },
  "M 33": { pictureId: "m33", centerX: 0.52, centerY: 0.5, size: 0.68 },
  "M 42": { pictureId: "m42", centerX: 0.65, centerY: 0.41, size: 0.4 },
  "M 98": { pictureId: "m98", centerX: 0.57, centerY: 0.32, size: 0.64 },
  "NGC 292": null,
  "NGC 404": { pictureId: "n404", centerX: 0.5, centerY: 0.58, size: 0.8 },
  "NGC 1999": null,
  "NGC 2264": { pictureId: "n2264", centerX: 0.51, centerY: 0.58, size: 0.68 },
  "NGC 3324": { pictureId: "eta_carinae", centerX: 0.76, centerY: 0.11, size: 0.18 },
  "NGC 3372": { pictureId: "eta_carinae", centerX: 0.51, centerY: 0.46, size: 0.58 },
  "NGC 3576": { pictureId: "n3603", centerX: 0.69, centerY: 0.5, size: 0.38 },
  "NGC 4038": { pictureId: "n4038_9", centerX: 0.53, centerY: 0.49, size: 0.66 },
  "NGC 6726": { pictureId: "n6726", centerX: 0.61, centerY: 0.45, size: 0.44 },
  "NGC 6781": { pictureId: "n6781", centerX: 0.5, centerY: 0.5, size: 0.8 },
  "NGC 7000": { pictureId: "n7000", centerX: 0.39, centerY: 0.37, size: 0.66 },
  "IC 63": { pictureId: "cas", centerX: 0.35, centerY: 0.72, size: 0.46 },
  "IC 434": { pictureId: "ic434", centerX: 0.53, centerY: 0.41, size: 0.56 },
  "IC 447": { pictureId: "ic2169", centerX: 0.5, centerY: 0.58, size: 0.74 },
  "IC 1295": { pictureId: "ic1295", centerX: 0.5, centerY: 0.5, size: 0.94 },
  "IC 1396": { pictureId: "ic1396", centerX: 0.5, centerY: 0.48, size: 0.7 },
  "IC 2118": { pictureId: "ic2118", centerX: 0.44, centerY: 0.23, size: 0.4 },
  "Abell 426": { pictureId: "perseus_cluster", centerX: 0.28, centerY: 0.55, size: 0.5 },
  "Abell 1656": { pictureId: "coma_cluster", centerX: 0.45, centerY: 0.47, size: 0.4 },
  LMC: { pictureId: "lmc", centerX: 0.51, centerY: 0.52, size: 0.76 },
  "vdB 152": { pictureId: "vdb152", centerX: 0.58, centerY: 0.7, size: 0.52 },
};
