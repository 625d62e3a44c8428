import { computeSkySnapshot } from "@/astronomy/solarSystem";
import { listAlignmentTargets } from "@/features/point-mode/alignmentTargets";
import { getTargetTitle } from "@/formats/skyTargetText";

import { MOONLESS_NIGHT, MOONLIT_EVENING } from "../../support/pointingScenario";
import { createSite } from "../../support/sites";

const STARS = [
  { name: "Canopus", raDeg: 95.988, decDeg: -52.696, mag: -0.62 },
  { name: "Capella", raDeg: 79.172, decDeg: 45.998, mag: 0.08 },
  { name: "Mirach", raDeg: 17.433, decDeg: 35.621, mag: 2.07 },
  { name: "Menkar", raDeg: 45.57, decDeg: 4.09, mag: 2.54 },
];

function listTargetNames(instant, horizonAltDeg = 0, site = createSite()) {
  const snapshot = computeSkySnapshot(site, Date.parse(instant));
  return listAlignmentTargets(snapshot, STARS, Array(36).fill(horizonAltDeg)).map(getTargetTitle);
}

test("offers the Moon first while it is up", () => {
  expect(listTargetNames(MOONLIT_EVENING.now)).toEqual(["Moon", "Saturn", "Capella", "Mirach"]);
});

test("omits bodies that are down, faint or near the zenith", () => {
  expect(listTargetNames(MOONLESS_NIGHT.now)).toEqual(["Saturn", "Capella"]);
});

test("omits a star behind the horizon profile", () => {
  expect(listTargetNames(MOONLIT_EVENING.now, 15)).not.toContain("Capella");
});

test("lists a Moon behind the horizon profile last", () => {
  expect(listTargetNames(MOONLIT_EVENING.now, 30)).toEqual(["Mirach", "Moon"]);
});

test("omits the Moon near the zenith, where its azimuth cannot be aimed at", () => {
  const orlando = { lat: 28.54, lon: -81.38 };

  expect(listTargetNames("2027-01-20T00:00:00Z", 0, orlando)).toContain("Moon");
  expect(listTargetNames("2027-01-20T03:00:00Z", 0, orlando)).not.toContain("Moon");
});

test("offers only the Moon by day", () => {
  expect(listTargetNames("2027-10-07T17:00:00-06:00")).toEqual(["Moon"]);
});

test("never offers the Sun", () => {
  expect(listTargetNames("2027-10-07T10:00:00-06:00")).toEqual([]);
});
