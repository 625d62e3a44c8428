import { readFileSync } from "node:fs";
import path from "node:path";

import { Constellation as findConstellation } from "astronomy-engine";

import { DEGREES_PER_HOUR } from "@/astronomy/frames";
import type { EquatorialPosition } from "@/models/coordinates";
import { NEUTRAL_COLOR_INDEX, type Constellation, type NamedStar, type Star } from "@/models/star";
import { normalizeDegrees } from "@/utils/math";

type LonLat = [number, number];

interface FeatureCollection<Id, Properties, Coordinates = LonLat> {
  features: { id: Id; properties: Properties; geometry: { coordinates: Coordinates } }[];
}

type ConstellationFile = FeatureCollection<string, { name: string; rank: string }>;

const IAU_SPELLINGS: Partial<Record<string, string>> = {
  "Corona Austrina": "Corona Australis",
  Shedar: "Schedar",
};

function readJson<Content>(sourceDirectory: string, fileName: string): Content {
  return JSON.parse(
    readFileSync(path.join(sourceDirectory, "d3-celestial/data", fileName), "utf8"),
  );
}

function convertLonLat([lon, lat]: LonLat): EquatorialPosition {
  return { raDeg: Number(normalizeDegrees(lon).toFixed(4)), decDeg: lat };
}

function normalizeName(sourceName: string): string {
  const name = sourceName.replace(/\s/g, " ");
  return IAU_SPELLINGS[name] ?? name;
}

/** Reads the Hipparcos stars to magnitude 8, brightest first. */
export function readDomeStars(sourceDirectory: string): Star[] {
  const { features } = readJson<FeatureCollection<number, { mag: number; bv: string }>>(
    sourceDirectory,
    "stars.8.json",
  );
  return features
    .map(({ id, properties, geometry }) => ({
      id,
      ...convertLonLat(geometry.coordinates),
      mag: properties.mag,
      colorIndex: properties.bv.trim() === "" ? NEUTRAL_COLOR_INDEX : Number(properties.bv),
      isDomeStar: true,
    }))
    .sort((a, b) => a.mag - b.mag);
}

/** Where several of `domeStars` share a traditional name, the brightest keeps it. */
export function readNamedStars(sourceDirectory: string, domeStars: readonly Star[]): NamedStar[] {
  const entries = readJson<Partial<Record<number, { name: string }>>>(
    sourceDirectory,
    "starnames.json",
  );
  const { features } = readJson<ConstellationFile>(sourceDirectory, "constellations.json");
  const constellationNames = Object.fromEntries(
    features.map(({ id, properties }) => [id, properties.name.replace(/\s(Caput|Cauda)$/, "")]),
  );

  const starsByName = new Map<string, NamedStar>();
  for (const { id, raDeg, decDeg, mag } of domeStars) {
    const entry = entries[id];
    if (!entry?.name) continue;
    const name = normalizeName(entry.name);
    const { symbol } = findConstellation(raDeg / DEGREES_PER_HOUR, decDeg);
    const constellation = normalizeName(constellationNames[symbol]);
    if (!starsByName.has(name))
      starsByName.set(name, { id, name, raDeg, decDeg, mag, constellation });
  }
  return [...starsByName.values()];
}

export function readConstellations(sourceDirectory: string): Constellation[] {
  const { features } = readJson<ConstellationFile>(sourceDirectory, "constellations.json");
  // Both files list the constellations in the same order. Ids are not unique: Serpens has two parts.
  const figures = readJson<FeatureCollection<string, unknown, LonLat[][]>>(
    sourceDirectory,
    "constellations.lines.json",
  ).features;
  return features.map(({ properties, geometry }, index) => ({
    name: normalizeName(properties.name),
    rank: Number(properties.rank),
    ...convertLonLat(geometry.coordinates),
    lines: figures[index].geometry.coordinates.map((line) => line.map(convertLonLat)),
  }));
}
