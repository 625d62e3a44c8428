import { writeFile } from "node:fs/promises";
import path from "node:path";

import { z } from "zod";

import type { EquipmentPreset, Optics, Sensor } from "@/models/equipment";

import { readCsvFile } from "../csvFile";

const OUTPUT_PATH = path.join(__dirname, "../../../assets/data/equipment.json");

const positiveNumber = z.coerce.number().positive();
const productSchema = z.object({ brand: z.string(), model: z.string() });
const opticsSchema = productSchema.extend({
  focal_length_mm: positiveNumber,
  aperture_mm: positiveNumber,
});
const sensorSchema = productSchema.extend({
  sensor_width_px: positiveNumber,
  sensor_height_px: positiveNumber,
  pixel_size_um: positiveNumber,
});
const rowSchema = z.discriminatedUnion("category", [
  opticsSchema.extend({ category: z.literal(["telescope", "lens"]) }),
  sensorSchema.extend({ category: z.literal("camera") }),
  opticsSchema.extend({ ...sensorSchema.shape, category: z.literal("smart_telescope") }),
]);

function createOptics(row: z.infer<typeof opticsSchema>): Optics {
  return { focalMm: row.focal_length_mm, apertureMm: row.aperture_mm };
}

function createSensor(row: z.infer<typeof sensorSchema>): Sensor {
  const isMountedInPortrait = row.model.startsWith("Seestar");
  return {
    sensorWpx: isMountedInPortrait ? row.sensor_height_px : row.sensor_width_px,
    sensorHpx: isMountedInPortrait ? row.sensor_width_px : row.sensor_height_px,
    pixelUm: row.pixel_size_um,
  };
}

function createPreset(row: z.infer<typeof rowSchema>): EquipmentPreset {
  const { brand, model } = row;
  const name = model.startsWith(brand) ? model : `${brand} ${model}`;
  switch (row.category) {
    case "telescope":
    case "lens":
      return { name, model, category: "telescope", optics: createOptics(row) };
    case "camera":
      return { name, model, category: "camera", sensor: createSensor(row) };
    case "smart_telescope":
      return {
        name,
        model,
        category: "smartTelescope",
        optics: createOptics(row),
        sensor: createSensor(row),
      };
  }
}

export function buildEquipment(): Promise<void> {
  const presets = readCsvFile(path.join(__dirname, "equipment.csv"), rowSchema)
    .map(createPreset)
    .sort((first, second) => first.name.localeCompare(second.name, "en", { numeric: true }));
  return writeFile(OUTPUT_PATH, `${JSON.stringify(presets, null, 2)}\n`);
}
