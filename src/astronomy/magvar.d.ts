declare module "magvar" {
  export const MODEL_EPOCH: number;
  export const MODEL_VALID_UNTIL: number;

  /** `declination` is in degrees, east positive. `f` is the total intensity in nanotesla. */
  export function magneticField(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date,
  ): { declination: number; f: number };
}
