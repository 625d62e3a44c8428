import { IANAZone } from "luxon";
import { z } from "zod";

const MAX_SITE_NAME_LENGTH = 80;

/** An older phone lacks the zones that were created after its last system update. */
export function isSupportedTimeZone(tz: string): boolean {
  return IANAZone.create(tz).isValid;
}

export const siteFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, "Give this site a name")
    .max(MAX_SITE_NAME_LENGTH, `Keep the name to ${MAX_SITE_NAME_LENGTH} characters`),
  lat: z.number(),
  lon: z.number(),
  elevationM: z.number(),
  bortle: z.number(),
  tz: z
    .string()
    .refine(isSupportedTimeZone, "Your phone does not know this time zone. Choose another."),
});
