import type { EquatorialPosition } from "./coordinates";

/** J2000 positions of the corners of an image as it is displayed. Some images are mirrored. */
export type PictureCorners = readonly [
  bottomLeft: EquatorialPosition,
  bottomRight: EquatorialPosition,
  topRight: EquatorialPosition,
  topLeft: EquatorialPosition,
];

/** A bundled square photograph of the sky, with its attribution. */
export interface Picture {
  id: string;
  /** Asset module of a baseline JPEG file. */
  source: number;
  widthPx: number;
  heightPx: number;
  /** What the photograph shows, such as "M 31". */
  subject: string;
  credit: string;
  licence: string;
  licenceUrl: string | null;
  sourceUrl: string | null;
  corners: PictureCorners;
  center: EquatorialPosition;
  /** Angle from `center` to the farthest corner. */
  radiusDeg: number;
  /** Brightness of the sky near the edge of the photograph, 0 to 1. */
  backgroundLevel: number;
  /** True when `corners` are accurate enough to draw the picture among catalogue stars. */
  isRegistered: boolean;
}

/** A square inside a picture, in fractions of the picture's side from its top-left corner. */
export interface PictureCrop {
  centerX: number;
  centerY: number;
  size: number;
}

export interface ObjectPicture {
  picture: Picture;
  crop: PictureCrop;
}
