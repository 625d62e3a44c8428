import type { EquipmentCategory, EquipmentPreset } from "@/models/equipment";
import type { Rig } from "@/models/rig";
import { normalizeSearchText } from "@/utils/text";
import equipmentJson from "@assets/data/equipment.json";

const PRESETS = equipmentJson as EquipmentPreset[];

/** Ignores the spacing of `name`, so that "skywatcher" matches "Sky-Watcher". */
function containsWords(name: string, words: string[]): boolean {
  const searchKey = normalizeSearchText(name).replaceAll(" ", "");
  return words.every((word) => searchKey.includes(word));
}

/** Returns the presets whose name contains every word of `query`, sorted by name. */
export function searchEquipmentPresets(
  query: string,
  category?: EquipmentCategory,
): EquipmentPreset[] {
  const words = normalizeSearchText(query).split(" ");
  return PRESETS.filter(
    (preset) => (!category || preset.category === category) && containsWords(preset.name, words),
  );
}

/** A rig does not store its preset, so a smart telescope is recognised by its figures. */
export function findSmartTelescope(rig: Rig): EquipmentPreset | undefined {
  if (rig.reducer !== 1) return undefined;
  return PRESETS.find(
    ({ optics, sensor }) =>
      optics?.focalMm === rig.focalMm &&
      optics.apertureMm === rig.apertureMm &&
      sensor?.sensorWpx === rig.sensorWpx &&
      sensor.sensorHpx === rig.sensorHpx &&
      sensor.pixelUm === rig.pixelUm,
  );
}
