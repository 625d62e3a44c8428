// Derives every file in assets/brand from mark.svg. Run with `npx tsx scripts/buildBrandAssets.ts`.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import sharp, { type Sharp } from "sharp";

const BRAND_DIRECTORY = path.join(__dirname, "../assets/brand");
const CANVAS_SIZE_PX = 1024;
const MARK_GOLD = "#D9A84E";

/** Android masks everything outside the central 66/108 circle. This square fits inside it. */
const ADAPTIVE_MARK_FRACTION = 66 / 108 / Math.SQRT2;

/** Background stars of the icon as [x, y, radius, opacity], clear of the mark. */
const BACKGROUND_STARS = [
  [168, 196, 5, 0.7],
  [318, 112, 3, 0.45],
  [424, 246, 4, 0.55],
  [566, 122, 3, 0.4],
  [872, 470, 3.5, 0.5],
  [764, 596, 5, 0.7],
  [884, 742, 3, 0.4],
  [770, 860, 3.5, 0.4],
  [104, 520, 3, 0.35],
];

const GRADIENTS = `
  <radialGradient id="sky" cx="0.7" cy="0.3" r="0.95">
    <stop offset="0" stop-color="#1B3366"/>
    <stop offset="0.5" stop-color="#0B1630"/>
    <stop offset="1" stop-color="#030816"/>
  </radialGradient>
  <radialGradient id="glow">
    <stop offset="0" stop-color="#FFF6D6" stop-opacity="0.42"/>
    <stop offset="0.4" stop-color="#FFF6D6" stop-opacity="0.1"/>
    <stop offset="1" stop-color="#FFF6D6" stop-opacity="0"/>
  </radialGradient>
  <linearGradient id="gold" gradientUnits="userSpaceOnUse" x1="4" y1="60" x2="42" y2="22">
    <stop offset="0" stop-color="#B98532"/>
    <stop offset="0.55" stop-color="${MARK_GOLD}"/>
    <stop offset="1" stop-color="#F7DC97"/>
  </linearGradient>`;

const markSvg = readFileSync(path.join(BRAND_DIRECTORY, "mark.svg"), "utf8");

/** Returns the mark in shaded gold, centred and spanning `canvasFraction` of the canvas. */
function drawMark(canvasFraction: number): string {
  const sizePx = CANVAS_SIZE_PX * canvasFraction;
  const offsetPx = (CANVAS_SIZE_PX - sizePx) / 2;
  return markSvg
    .replace("<svg", `<svg x="${offsetPx}" y="${offsetPx}" width="${sizePx}" height="${sizePx}"`)
    .replaceAll(MARK_GOLD, "url(#gold)");
}

function drawSky(): string {
  return `<rect width="100%" height="100%" fill="url(#sky)"/>`;
}

function drawStarlight(): string {
  const stars = BACKGROUND_STARS.map(
    ([x, y, radius, opacity]) =>
      `<circle cx="${x}" cy="${y}" r="${radius}" fill="#FFF6D6" opacity="${opacity}"/>`,
  );
  return `<circle cx="696" cy="328" r="250" fill="url(#glow)"/>${stars.join("")}`;
}

function renderLayers(...layers: string[]): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE_PX}" height="${CANVAS_SIZE_PX}">
    <defs>${GRADIENTS}</defs>${layers.join("")}
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Writes the path data of mark.svg by path id, for the app's own SVG component. */
function writeMarkPaths(): void {
  const matches = [...markSvg.matchAll(/id="(\w+)" d="([^"]+)"/g)];
  const pathDataById = Object.fromEntries(matches.map(([, id, pathData]) => [id, pathData]));
  writeFileSync(
    path.join(BRAND_DIRECTORY, "mark.json"),
    `${JSON.stringify(pathDataById, null, 2)}\n`,
  );
}

async function buildBrandAssets(): Promise<void> {
  const imageByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    "icon.png": renderLayers(drawSky(), drawStarlight(), drawMark(0.64)).removeAlpha(),
    "adaptive-icon.png": renderLayers(drawMark(ADAPTIVE_MARK_FRACTION)),
    // Android crops the splash image to a circle.
    "splash.png": renderLayers(drawMark(0.68)),
  };
  for (const [fileName, image] of Object.entries(imageByFileName)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(BRAND_DIRECTORY, fileName));
  }
  writeMarkPaths();
}

void buildBrandAssets();
