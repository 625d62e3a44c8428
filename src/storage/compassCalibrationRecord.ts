import { z } from "zod";

import type { CompassCalibration } from "@/models/compassCalibration";

import type { StoredRecord } from "./storedRecord";

/** Null until the first alignment or recalibration. */
export const COMPASS_CALIBRATION_RECORD: StoredRecord<CompassCalibration | null> = {
  key: "compassCalibration",
  schema: z
    .object({ offsetDeg: z.number(), setAt: z.iso.datetime(), source: z.enum(["auto", "moon"]) })
    .nullable()
    .catch(null),
};
