import lookUpTimeZone from "@photostructure/tz-lookup";

import type { GeographicPosition } from "@/models/coordinates";
import type { Place } from "@/models/place";
import type { SiteDraft } from "@/models/site";
import type { SqlExecutor } from "@/services/database";
import { estimateBortleAt, findNearestPlace } from "@/storage/placeRepository";

const DEFAULT_SITE_NAME = "My site";
const DEFAULT_BORTLE = 6;

export async function createDraftFromPlace(
  placesDatabase: SqlExecutor,
  place: Place,
): Promise<SiteDraft> {
  const { name, lat, lon, elevationM, tz } = place;
  return { name, lat, lon, elevationM, tz, bortle: await estimateBortleAt(placesDatabase, place) };
}

/** Names the draft after the nearest place. Never rejects: coordinates work without the gazetteer. */
export async function createDraftFromPosition(
  placesDatabase: SqlExecutor,
  position: GeographicPosition,
  elevationM: number = 0,
): Promise<SiteDraft> {
  const [nearestPlace, bortle] = await Promise.all([
    findNearestPlace(placesDatabase, position).catch(() => null),
    estimateBortleAt(placesDatabase, position).catch(() => DEFAULT_BORTLE),
  ]);
  return {
    ...position,
    name: nearestPlace?.name ?? DEFAULT_SITE_NAME,
    elevationM,
    bortle,
    tz: lookUpTimeZone(position.lat, position.lon),
  };
}
