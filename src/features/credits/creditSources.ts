import { LICENCE_URLS } from "@/models/licence";

export interface CreditSource {
  name: string;
  /** What the app takes from the source. */
  usage: string;
  author: string;
  licence: string;
  licenceUrl: string | null;
  url: string;
}

export interface CreditSection {
  title: string;
  sources: CreditSource[];
}

function createSection(title: string, sources: Omit<CreditSource, "licenceUrl">[]): CreditSection {
  return {
    title,
    sources: sources.map((source) => ({
      ...source,
      licenceUrl: LICENCE_URLS[source.licence] ?? null,
    })),
  };
}

/** Every source except the object pictures, which carry their own credits. */
export const CREDIT_SECTIONS: readonly CreditSection[] = [
  createSection("Deep-sky catalogue", [
    {
      name: "OpenNGC",
      usage: "NGC and IC objects, merged and corrected",
      author: "Mattia Verga",
      licence: "CC BY-SA 4.0",
      url: "https://github.com/mattiaverga/OpenNGC",
    },
    {
      name: "d3-celestial",
      usage: "Messier and Sharpless objects, names and constellations",
      author: "Olaf Frohn",
      licence: "BSD-3-Clause",
      url: "https://github.com/ofrohn/d3-celestial",
    },
    {
      name: "Stellarium",
      usage: "Cross-identifications, distances and further objects",
      author: "The Stellarium developers",
      licence: "GPL 2.0 or later",
      url: "https://stellarium.org/",
    },
  ]),
  createSection("Stars and solar system", [
    {
      name: "Hipparcos catalogue",
      usage: "Stars to magnitude 8",
      author: "European Space Agency, through d3-celestial",
      licence: "BSD-3-Clause",
      url: "https://www.cosmos.esa.int/web/hipparcos",
    },
    {
      name: "Tycho-2 catalogue",
      usage: "Stars to magnitude 11",
      author: "Høg and others (2000), through Astrometry.net",
      licence: "BSD-2-Clause",
      url: "https://www.cosmos.esa.int/web/hipparcos/tycho-2",
    },
    {
      name: "Astronomy Engine",
      usage: "Positions of the Sun, Moon and planets",
      author: "Don Cross",
      licence: "MIT",
      url: "https://github.com/cosinekitty/astronomy",
    },
    {
      name: "Milky Way panorama",
      usage: "The sky’s background, modified",
      author: "Axel Mellinger",
      licence: "Modify and redistribute with credit",
      url: "https://www.milkywaysky.com/",
    },
    {
      name: "Moon map",
      usage: "The Moon’s surface, modified",
      author: "USGS Astrogeology and the Clementine mission",
      licence: "Public domain",
      url: "https://astrogeology.usgs.gov/",
    },
  ]),
  createSection("Weather and places", [
    {
      name: "Open-Meteo",
      usage: "Weather forecasts",
      author: "Open-Meteo.com",
      licence: "CC BY 4.0",
      url: "https://open-meteo.com/",
    },
    {
      name: "GeoNames",
      usage: "Place names, and populations for the Bortle estimate",
      author: "GeoNames contributors",
      licence: "CC BY 4.0",
      url: "https://www.geonames.org/",
    },
    {
      name: "Timezone Boundary Builder",
      usage: "Time zones of coordinates, through tz-lookup",
      author: "Evan Siroky and OpenStreetMap contributors",
      licence: "ODbL 1.0",
      url: "https://github.com/evansiroky/timezone-boundary-builder",
    },
    {
      name: "World Magnetic Model 2025",
      usage: "True north in Point mode",
      author: "NOAA and the British Geological Survey",
      licence: "Public domain",
      url: "https://www.ncei.noaa.gov/products/world-magnetic-model",
    },
  ]),
  createSection("Equipment", [
    {
      name: "APTS",
      usage: "Telescope and camera specifications",
      author: "Lukasz Pozarlik",
      licence: "Apache Software License",
      url: "https://github.com/pozar87/apts",
    },
    {
      name: "NightCrate",
      usage: "Telescope and camera specifications",
      author: "Fred Baptiste",
      licence: "MIT",
      url: "https://github.com/fbaptiste/nightcrate",
    },
    {
      name: "AstroAz",
      usage: "Camera specifications",
      author: "Goodoasis",
      licence: "MIT",
      url: "https://github.com/Goodoasis/AstroAz",
    },
    {
      name: "Nightwatch",
      usage: "Smart telescope specifications",
      author: "rsutcliffe",
      licence: "Published figures only",
      url: "https://github.com/rsutcliffe/nightwatch",
    },
  ]),
  createSection("Fonts and icons", [
    {
      name: "Cinzel",
      usage: "Wordmark, scores and constellation names",
      author: "The Cinzel Project Authors",
      licence: "SIL Open Font License 1.1",
      url: "https://github.com/NDISCOVER/Cinzel",
    },
    {
      name: "Playfair Display",
      usage: "Titles",
      author: "The Playfair Display Project Authors",
      licence: "SIL Open Font License 1.1",
      url: "https://github.com/clauseggers/Playfair-Display",
    },
    {
      name: "Inter",
      usage: "Text",
      author: "The Inter Project Authors",
      licence: "SIL Open Font License 1.1",
      url: "https://github.com/rsms/inter",
    },
    {
      name: "Ionicons",
      usage: "Icons",
      author: "Ionic",
      licence: "MIT",
      url: "https://ionic.io/ionicons",
    },
  ]),
];
