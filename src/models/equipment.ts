import type { Rig } from "./rig";

/** Camera lenses count as telescopes. */
export type EquipmentCategory = "telescope" | "camera" | "smartTelescope";

export type Optics = Pick<Rig, "focalMm" | "apertureMm">;
export type Sensor = Pick<Rig, "sensorWpx" | "sensorHpx" | "pixelUm">;

/** A product whose published figures fill part of a rig. A smart telescope has both parts. */
export interface EquipmentPreset {
  /** Brand and model, such as "ZWO Seestar S50". Unique among the presets. */
  name: string;
  /** The model alone, such as "Seestar S50". */
  model: string;
  category: EquipmentCategory;
  optics?: Optics;
  sensor?: Sensor;
}
