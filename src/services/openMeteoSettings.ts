import type { OpenMeteoOptions } from "./openMeteo";

/** Expo inlines these variables at build time. An empty variable selects the default. */
export const OPEN_METEO_SETTINGS: OpenMeteoOptions = {
  baseUrl: process.env.EXPO_PUBLIC_FORECAST_BASE_URL || undefined,
  apiKey: process.env.EXPO_PUBLIC_FORECAST_API_KEY,
};
