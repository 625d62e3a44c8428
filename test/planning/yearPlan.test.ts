import { computeNight } from "@/astronomy/night";
import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import { computeYearNights, computeYearPlan } from "@/planning/yearPlan";
import { MS_PER_HOUR } from "@/utils/time";

import reference from "../fixtures/years.json";
import {
  createReferenceSite,
  expectWithin,
  GRAZING_TOLERANCE_MS,
  USABLE_TOLERANCE_MS,
} from "../support/reference";
import { createSite } from "../support/sites";

describe("computeYearPlan", () => {
  it.each(reference.cases)(
    "matches the reference on every night for $target.designation at $site.name",
    async (expected) => {
      const site = createReferenceSite(expected.site);
      const nights = await computeYearNights(site, expected.startDate);

      const plan = computeYearPlan(
        expected.target,
        nights,
        createHorizon(site, reference.horizons[expected.horizon]),
      );

      expect(plan.nights.map((night) => night.isNauticalOnly)).toEqual(
        expected.windowKinds.map((kind) => kind === "nautical"),
      );
      plan.nights.forEach(({ usableHours }, index) => {
        const toleranceMs = expected.grazingIndices.includes(index)
          ? GRAZING_TOLERANCE_MS
          : USABLE_TOLERANCE_MS;
        expectWithin(usableHours, expected.usableHours[index], toleranceMs / MS_PER_HOUR);
      });
    },
  );

  it("counts only the usable time after moonset as Moon-free", () => {
    const site = createSite();
    const night = computeNight(site, "2026-10-18");
    const horizon = createHorizon(site, FLAT_HORIZON_ALTITUDES_DEG);
    const plan = computeYearPlan({ raDeg: 0, decDeg: 85 }, [night], horizon);
    expect(plan.nights[0].moonFreeHours).toBeCloseTo(
      (night.window.endMs - night.moonsetMs) / MS_PER_HOUR,
      6,
    );
  });
});
