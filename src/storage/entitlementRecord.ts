import { z } from "zod";

import type { Entitlement } from "@/models/entitlement";

import type { StoredRecord } from "./storedRecord";

/** Null until the first check. */
export const ENTITLEMENT_RECORD: StoredRecord<Entitlement | null> = {
  key: "entitlement",
  schema: z
    .object({
      active: z.boolean(),
      productId: z.string(),
      expiresAt: z.iso.datetime().optional(),
      lastCheckedAt: z.iso.datetime(),
    })
    .nullable()
    .catch(null),
};
