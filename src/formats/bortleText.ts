interface BortleClassText {
  name: string;
  /** What the unaided eye sees on a clear night without the Moon. */
  description: string;
}

const BORTLE_CLASS_TEXTS: readonly BortleClassText[] = [
  {
    name: "Pristine sky",
    description: "No glow on any horizon. The Milky Way is bright enough to cast shadows.",
  },
  {
    name: "Truly dark sky",
    description: "The Milky Way is full of detail, and clouds show only as gaps in the stars.",
  },
  {
    name: "Rural sky",
    description: "The Milky Way shows its dark lanes. Distant towns glow low on the horizon.",
  },
  {
    name: "Semi-rural sky",
    description: "The Milky Way is clear overhead. Towns glow in several directions.",
  },
  {
    name: "Suburban sky",
    description: "The Milky Way is faint overhead and lost low down. Clouds look lit.",
  },
  {
    name: "Bright suburb",
    description: "A trace of the Milky Way on the best nights. The lower sky glows grey.",
  },
  {
    name: "Edge of the city",
    description: "No Milky Way. The whole sky is pale grey, and clouds are bright.",
  },
  {
    name: "City sky",
    description: "The sky is grey or orange, and familiar constellations have stars missing.",
  },
  {
    name: "Inner-city sky",
    description: "Only the Moon, the planets and the brightest stars show.",
  },
];

export const BORTLE_CLASS_COUNT = BORTLE_CLASS_TEXTS.length;

export function getBortleClassText(bortle: number): BortleClassText {
  return BORTLE_CLASS_TEXTS[bortle - 1];
}

/** Formats as "Bortle 5 · Suburban sky". */
export function formatBortleClass(bortle: number): string {
  return `Bortle ${bortle} · ${getBortleClassText(bortle).name}`;
}
