import { getCalendars, getLocales } from "expo-localization";
import { z } from "zod";

import type { Settings } from "@/models/settings";

import type { StoredRecord } from "./storedRecord";

/** Each unreadable field falls back to its own default, so one bad field loses no other. */
const settingsSchema = z.object({
  isRedMode: z.boolean().catch(false),
  units: z
    .enum(["metric", "imperial"])
    .catch(() => (getLocales()[0].temperatureUnit === "fahrenheit" ? "imperial" : "metric")),
  is24HourClock: z.boolean().catch(() => getCalendars()[0].uses24hourClock ?? true),
  isLockNoticeDismissed: z.boolean().catch(false),
});

export const SETTINGS_RECORD: StoredRecord<Settings> = {
  key: "settings",
  schema: settingsSchema.catch(() => settingsSchema.parse({})),
};
