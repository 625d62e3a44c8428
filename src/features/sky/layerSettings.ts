import { z } from "zod";

import { getObjectCatalogs } from "@/catalog/designations";
import type { Dso, DsoCatalog } from "@/models/dso";
import type { StoredRecord } from "@/storage/storedRecord";

export const TOGGLED_CATALOGS = ["M", "NGC", "IC", "C", "Sh2"] as const satisfies DsoCatalog[];

export type ToggledCatalog = (typeof TOGGLED_CATALOGS)[number];

const layerSettingsSchema = z.object({
  catalogs: z.array(z.enum(TOGGLED_CATALOGS)).catch([...TOGGLED_CATALOGS]),
  hasPictures: z.boolean().catch(true),
  hasConstellations: z.boolean().catch(true),
  hasMilkyWay: z.boolean().catch(true),
  hasDaylight: z.boolean().catch(true),
  hasGround: z.boolean().catch(true),
  hasHorizontalGrid: z.boolean().catch(false),
  hasEquatorialGrid: z.boolean().catch(false),
});

export type LayerSettings = z.infer<typeof layerSettingsSchema>;

export const LAYER_SETTINGS_RECORD: StoredRecord<LayerSettings> = {
  key: "skyLayers",
  schema: layerSettingsSchema.catch(() => layerSettingsSchema.parse({})),
};

/** Keeps the objects that any of `catalogs` lists. One in no catalogue stays unless all are off. */
export function filterObjectsByCatalog(
  objects: readonly Dso[],
  catalogs: readonly DsoCatalog[],
): readonly Dso[] {
  if (catalogs.length === TOGGLED_CATALOGS.length) return objects;
  return objects.filter((dso) =>
    dso.catalog === "other"
      ? catalogs.length > 0
      : getObjectCatalogs(dso).some((catalog) => catalogs.includes(catalog)),
  );
}
