import { formatFieldOfView, formatFocalRatio, formatImageScale } from "@/formats/rigText";
import type { EquipmentPreset, Optics, Sensor } from "@/models/equipment";
import type { Rig } from "@/models/rig";
import { computeFieldOfView, computeFocalRatio, computeImageScale } from "@/planning/optics";

function formatOptics(optics: Optics): string {
  return `${optics.focalMm} mm ${formatFocalRatio(computeFocalRatio({ ...optics, reducer: 1 }))}`;
}

function formatSensor({ sensorWpx, sensorHpx, pixelUm }: Sensor): string {
  return `${sensorWpx} × ${sensorHpx} px · ${pixelUm} µm`;
}

/** Formats the parts that `preset` has: "250 mm f/5 · 1920 × 1080 px · 2.9 µm". */
export function formatPresetFigures({ optics, sensor }: EquipmentPreset): string {
  return [optics && formatOptics(optics), sensor && formatSensor(sensor)]
    .filter(Boolean)
    .join(" · ");
}

/** Formats as "3.37° × 2.25° · 1.94″/px". */
export function formatRigFigures(rig: Rig): string {
  return `${formatFieldOfView(computeFieldOfView(rig))} · ${formatImageScale(computeImageScale(rig))}`;
}
