import { computeNight } from "@/astronomy/night";
import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import { scoreTarget } from "@/planning/ranking";
import { matchesFilters, NO_FILTERS, type TargetFilters } from "@/planning/targetFilters";
import { createVerdictContext } from "@/planning/verdicts";

import { loadCatalog } from "../support/loadCatalog";
import { createSite } from "../support/sites";

const CANDIDATE_IDS = ["M 31", "M 42", "M 76", "Sh2-240"];
const FULL_MOON_DATE = "2027-11-13";

const site = createSite();
const night = computeNight(site, FULL_MOON_DATE);
const conditions = {
  night,
  horizon: createHorizon(site, FLAT_HORIZON_ALTITUDES_DEG),
  bortle: 5,
  forecastHours: [],
};
const context = {
  fieldOfView: { widthArcmin: 120, heightArcmin: 80 },
  verdictContext: createVerdictContext(night, 5),
};
const catalog = loadCatalog();

test.each<[Partial<TargetFilters>, string[]]>([
  [{}, CANDIDATE_IDS],
  [{ typeGroups: ["galaxy", "planetary"] }, ["M 31", "M 76"]],
  [{ minSizeArcmin: 15 }, ["M 31", "M 42", "Sh2-240"]],
  [{ mustFitRig: true }, ["M 42"]],
  [{ maxMag: 8 }, ["M 31", "M 42"]],
  [{ maxSurfaceBrightness: 24 }, ["M 31", "M 42", "M 76"]],
  [{ constellation: "Orion" }, ["M 42"]],
  [{ goodBand: "narrowband" }, ["M 42", "M 76"]],
])("the filter %j keeps %j", async (filters, expectedIds) => {
  const candidates = (await catalog).filter(({ id }) => CANDIDATE_IDS.includes(id));

  const matches = candidates.filter((dso) =>
    matchesFilters(dso, scoreTarget(dso, conditions)!, { ...NO_FILTERS, ...filters }, context),
  );

  expect(matches.map(({ id }) => id).sort()).toEqual(expectedIds);
});
