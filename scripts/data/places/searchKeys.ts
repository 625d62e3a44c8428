import { normalizeSearchText } from "@/utils/text";

import type { GeoNamesPlace } from "./geonames";

/** Alternate names of smaller places do not fit in the asset size budget. */
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 100_000;

const ABBREVIATIONS = [
  ["saint", "st"],
  ["sainte", "ste"],
  ["sankt", "st"],
  ["mount", "mt"],
  ["fort", "ft"],
];

/** Common names and abbreviations that GeoNames lacks, by country code or region code. */
const QUALIFIERS_BY_CODE: Record<string, string> = {
  AE: "uae",
  AT: "osterreich",
  BR: "brasil",
  CH: "schweiz suisse",
  CI: "ivory coast",
  CZ: "czech republic",
  DE: "deutschland",
  ES: "espana",
  GB: "uk great britain",
  IT: "italia",
  NL: "the holland nederland",
  PL: "polska",
  SE: "sverige",
  TR: "turkey",
  US: "usa of america",
  "AU.01": "act",
  "AU.02": "nsw",
  "AU.03": "nt",
  "AU.04": "qld",
  "AU.05": "sa",
  "AU.08": "wa",
  "CA.01": "ab",
  "CA.02": "bc",
  "CA.03": "mb",
  "CA.04": "nb",
  "CA.05": "nl",
  "CA.07": "ns",
  "CA.09": "pei",
  "CA.10": "qc",
  "CA.11": "sk",
  "CA.12": "yt",
  "CA.13": "nt",
};

/** Returns `key` with each abbreviation expanded and applied: "st louis" and "saint louis". */
function listSpellings(key: string): string[] {
  const words = key.split(" ");
  return ABBREVIATIONS.filter((forms) => forms.some((form) => words.includes(form))).flatMap(
    (forms) =>
      forms.map((form) => words.map((word) => (forms.includes(word) ? form : word)).join(" ")),
  );
}

/** Returns the search keys of the name that the app shows for `place`. */
export function listDisplayNameKeys(place: GeoNamesPlace): Set<string> {
  const keys = [place.name, place.asciiName].map(normalizeSearchText).filter(Boolean);
  return new Set([...keys, ...keys.flatMap(listSpellings)]);
}

/** Returns the search keys of the other names of `place`, such as "munchen" for Munich. */
export function listAlternateNameKeys(place: GeoNamesPlace): Set<string> {
  if (place.population < MIN_POPULATION_FOR_ALTERNATE_NAMES) return new Set();
  // GeoNames writes machine transliterations in lower case.
  const names = place.alternateNames.filter((name) => /^\p{Lu}/u.test(name));
  return new Set(names.map(normalizeSearchText).filter((key) => /^[a-z ]+$/.test(key)));
}

/** Returns every word that may follow a place name in a query to select this region. */
export function createRegionKey(regionCode: string, regionName: string, country: string): string {
  const [countryCode, divisionCode] = regionCode.split(".");
  const qualifiers = [
    regionName,
    /^[A-Z]+$/.test(divisionCode) ? divisionCode : "",
    QUALIFIERS_BY_CODE[regionCode],
    country,
    countryCode,
    QUALIFIERS_BY_CODE[countryCode],
  ];
  return normalizeSearchText(qualifiers.join(" "));
}
