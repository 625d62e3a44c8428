import { computeNight } from "@/astronomy/night";
import { formatFactorReadings, formatScoreSummary } from "@/formats/scoreText";
import { formatClockTime } from "@/formats/time";
import { FLAT_HORIZON_ALTITUDES_DEG } from "@/models/site";
import { createHorizon } from "@/planning/horizon";
import { scoreTarget } from "@/planning/ranking";

import { loadCatalog } from "../support/loadCatalog";
import { createSite } from "../support/sites";

const site = createSite();
const catalog = loadCatalog();

async function describeScore(
  dsoId: string,
  date: string,
  { bortle = 5, startMs = undefined, altitudesDeg = FLAT_HORIZON_ALTITUDES_DEG } = {},
) {
  const dso = (await catalog).find(({ id }) => id === dsoId)!;
  const night = computeNight(site, date);
  const score = scoreTarget(dso, {
    night,
    horizon: createHorizon(site, altitudesDeg),
    bortle,
    forecastHours: [],
    startMs,
  })!;
  const formatTime = (timeMs: number) =>
    formatClockTime(timeMs, { tz: site.tz, is24HourClock: true });
  return {
    summary: formatScoreSummary(score, { dso, night, startMs }),
    ...formatFactorReadings(score, { dso, night, bortle, startMs, formatTime }),
  };
}

test("reads a full Moon beside the target as a strong penalty", async () => {
  const { moonSep, moonIllum } = await describeScore("M 45", "2027-11-13");

  expect(moonSep).toMatch(/^\d° away: strong penalty$/);
  expect(moonIllum).toBe("100% lit, up all night: strong penalty");
});

test("names the month in which the target transits at midnight", async () => {
  expect((await describeScore("M 42", "2027-10-07")).season).toBe(
    "Highest at midnight in December",
  );
});

test("reports a peak that the horizon profile blocks", async () => {
  const altitudesDeg = FLAT_HORIZON_ALTITUDES_DEG.map((_, index) =>
    index >= 15 && index <= 21 ? 80 : 0,
  );

  expect((await describeScore("M 42", "2027-12-27", { altitudesDeg })).alt).toMatch(
    /its peak is blocked$/,
  );
});

test("names the costliest factor in the summary", async () => {
  expect((await describeScore("Sh2-240", "2027-12-27", { bortle: 8 })).summary).toMatch(
    /faint for your sky\.$/,
  );
});

test("gives the reason for a target that stays below 20 degrees", async () => {
  expect((await describeScore("M 7", "2027-07-03")).summary).toMatch(/only below 20°/);
});

test("attributes a target that has already set to the time left, not to the horizon", async () => {
  const { summary, alt } = await describeScore("M 13", "2027-10-07", {
    startMs: Date.parse("2027-10-08T01:30:00-06:00"),
  });

  expect(summary).toMatch(/what is left of tonight/);
  expect(alt).toBe("Too low from now on");
});

test("attributes a target that never rises to the site, not to the time left", async () => {
  const { summary, alt } = await describeScore("NGC 3372", "2027-10-07", {
    startMs: Date.parse("2027-10-08T01:30:00-06:00"),
  });

  expect(summary).toMatch(/never rises at your site/);
  expect(alt).toBe("Never rises here");
});

test("reads a planetary nebula under a city sky as small, not as hard", async () => {
  const { summary, skyBright } = await describeScore("M 57", "2027-07-03", { bortle: 8 });

  expect(summary).toMatch(/though it is small\.$/);
  expect(skyBright).toBe("Small, but bright enough under Bortle 8");
});
