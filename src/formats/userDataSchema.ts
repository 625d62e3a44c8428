import { z } from "zod";

import { HORIZON_POINT_COUNT } from "@/models/site";
import type { UserData } from "@/models/userData";
import { OVERLAP_PCT_LIMITS, PANEL_COUNT_LIMITS } from "@/planning/mosaic";

import { RIG_NUMBER_FIELDS } from "./rigForm";

function createRangeSchema({
  minimum,
  maximum,
}: {
  minimum: number;
  maximum: number;
}): z.ZodNumber {
  return z.number().min(minimum).max(maximum);
}

const text = z.string().min(1);
const instant = z.iso.datetime();
const civilDate = z.iso.date();
const panelCount = createRangeSchema(PANEL_COUNT_LIMITS).int();

const siteSchema = z.object({
  id: text,
  name: text,
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  elevationM: z.number(),
  bortle: z.int().min(1).max(9),
  tz: text,
  isActive: z.boolean(),
});

const horizonSchema = z.object({
  siteId: text,
  altitudesDeg: z.array(z.number().min(0).max(90)).length(HORIZON_POINT_COUNT),
});

const rigSchema = z.object({
  id: text,
  name: text,
  focalMm: createRangeSchema(RIG_NUMBER_FIELDS.focalMm),
  apertureMm: createRangeSchema(RIG_NUMBER_FIELDS.apertureMm),
  reducer: createRangeSchema(RIG_NUMBER_FIELDS.reducer),
  sensorWpx: createRangeSchema(RIG_NUMBER_FIELDS.sensorWpx),
  sensorHpx: createRangeSchema(RIG_NUMBER_FIELDS.sensorHpx),
  pixelUm: createRangeSchema(RIG_NUMBER_FIELDS.pixelUm),
  isActive: z.boolean(),
});

const frameSchema = z.object({
  id: text,
  dsoId: text,
  rigId: text,
  rigName: text,
  widthArcmin: z.number().positive(),
  heightArcmin: z.number().positive(),
  centerRa: z.number(),
  centerDec: z.number().min(-90).max(90),
  paDeg: z.number(),
  mosaicCols: panelCount,
  mosaicRows: panelCount,
  overlapPct: createRangeSchema(OVERLAP_PCT_LIMITS),
  savedAt: instant,
});

const projectSchema = z
  .object({
    id: text,
    dsoId: text,
    frameId: text.nullable(),
    mosaicCols: panelCount,
    mosaicRows: panelCount,
    goalHours: z.number().positive(),
    createdAt: instant,
    finishedAt: instant.nullable(),
    log: z.array(
      z.object({
        projectId: text,
        date: civilDate,
        panelNumber: z.int().min(1),
        hours: z.number().positive(),
      }),
    ),
  })
  .refine(({ id, log, mosaicCols, mosaicRows }) =>
    log.every((row) => row.projectId === id && row.panelNumber <= mosaicCols * mosaicRows),
  );

const scheduleSchema = z.object({
  siteId: text,
  date: civilDate,
  earliestStartMs: z.number().nullable(),
  latestEndMs: z.number().nullable(),
  blocks: z.array(z.object({ dsoId: text, startMs: z.number(), endMs: z.number() })),
});

/** Checks each record. Keys and references between records are checked by the database. */
export const userDataSchema = z.object({
  sites: z.array(siteSchema).min(1),
  horizons: z.array(horizonSchema),
  rigs: z.array(rigSchema),
  frames: z.array(frameSchema),
  favourites: z.array(z.object({ dsoId: text, addedAt: instant })),
  projects: z.array(projectSchema),
  schedules: z.array(scheduleSchema),
}) satisfies z.ZodType<UserData>;
