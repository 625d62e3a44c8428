import type { DsoType } from "@/models/dso";

/** Each group has a colour and a shape. Red mode has only the shape. */
export const OBJECT_GROUPS = [
  "galaxy",
  "nebula",
  "planetaryNebula",
  "openCluster",
  "globularCluster",
] as const;

export type ObjectGroup = (typeof OBJECT_GROUPS)[number];

export const GROUP_BY_TYPE: Record<DsoType, ObjectGroup> = {
  galaxy: "galaxy",
  "galaxy group": "galaxy",
  "emission nebula": "nebula",
  "reflection nebula": "nebula",
  "dark nebula": "nebula",
  nebula: "nebula",
  "supernova remnant": "nebula",
  "planetary nebula": "planetaryNebula",
  "open cluster": "openCluster",
  "star cloud": "openCluster",
  asterism: "openCluster",
  "globular cluster": "globularCluster",
};
