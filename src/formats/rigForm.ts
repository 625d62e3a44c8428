import { z } from "zod";

import { createNumberField, type NumberFieldOptions } from "./numbers";

const MAX_RIG_NAME_LENGTH = 80;

const SENSOR_SIDE = { minimum: 100, maximum: 20000, unit: "px", isInteger: true };

/** The label, unit and limits of each number of a rig. */
export const RIG_NUMBER_FIELDS = {
  focalMm: { label: "Focal length", minimum: 50, maximum: 4000, unit: "mm" },
  apertureMm: { label: "Aperture", minimum: 1, maximum: 2000, unit: "mm" },
  reducer: { label: "Reducer", minimum: 0.3, maximum: 2, unit: "×", defaultValue: 1 },
  sensorWpx: { label: "Sensor width", ...SENSOR_SIDE },
  sensorHpx: { label: "Sensor height", ...SENSOR_SIDE },
  pixelUm: { label: "Pixel size", minimum: 1, maximum: 20, unit: "µm" },
} satisfies Record<string, NumberFieldOptions>;

export const rigFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Give this rig a name")
    .max(MAX_RIG_NAME_LENGTH, `Keep the name to ${MAX_RIG_NAME_LENGTH} characters`),
  focalMm: createNumberField(RIG_NUMBER_FIELDS.focalMm),
  apertureMm: createNumberField(RIG_NUMBER_FIELDS.apertureMm),
  reducer: createNumberField(RIG_NUMBER_FIELDS.reducer),
  sensorWpx: createNumberField(RIG_NUMBER_FIELDS.sensorWpx),
  sensorHpx: createNumberField(RIG_NUMBER_FIELDS.sensorHpx),
  pixelUm: createNumberField(RIG_NUMBER_FIELDS.pixelUm),
});

/** The form's typed text. */
export type RigFormInput = z.input<typeof rigFormSchema>;

/** A rig without `id` and `isActive`. */
export type RigFormOutput = z.output<typeof rigFormSchema>;

/** Returns the form's initial text: the fields of `rig`, or a blank form with no reducer. */
export function createRigFormInput(rig: Partial<RigFormOutput> = {}): RigFormInput {
  return {
    name: rig.name ?? "",
    focalMm: String(rig.focalMm ?? ""),
    apertureMm: String(rig.apertureMm ?? ""),
    reducer: String(rig.reducer ?? RIG_NUMBER_FIELDS.reducer.defaultValue),
    sensorWpx: String(rig.sensorWpx ?? ""),
    sensorHpx: String(rig.sensorHpx ?? ""),
    pixelUm: String(rig.pixelUm ?? ""),
  };
}
