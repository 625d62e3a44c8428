import { describeClearHours, describeOutlook } from "@/features/conditions/outlookText";
import { computeNightOutlook } from "@/planning/nightOutlook";

import { createHourSequence, createIndexRange } from "../../support/forecastHours";

const RANGE = createIndexRange(0.7, 5);

function computeOutlook(cloudPct: number[]) {
  return computeNightOutlook(
    RANGE,
    createHourSequence(cloudPct.map((cloudTotal) => ({ cloudTotal }))),
  );
}

test.each([
  [[0, 0, 0, 0, 0], "4 h"],
  [[0, 90, 90, 90, 90], "<1 h"],
  [[90, 90, 90, 90, 90], "0 h"],
  [[90, 0, 0], "2+ h"],
  [[], "–"],
])("abbreviates cloud %j as %s", (cloudPct, expectedText) => {
  expect(describeClearHours(computeOutlook(cloudPct)).shortText).toBe(expectedText);
});

test.each([
  [[0, 0, 0, 0, 0], "Clear for all 4.3 h of darkness."],
  [[90, 0, 90, 0, 0], "Clear for 3.0 h of the 4.3 h of darkness, in 2 spells."],
  [[90, 0, 0], "Clear for 2.0 h of the 4.3 h of darkness. No forecast for 2.0 h."],
  [[90, 90], "No forecast for 3.0 h of the 4.3 h of darkness."],
  [[90, 90, 90, 90, 90], "Cloud or a risk of rain through the 4.3 h of darkness."],
])("describes cloud %j as: %s", (cloudPct, expectedText) => {
  expect(describeOutlook(computeOutlook(cloudPct), RANGE, undefined, String).message).toBe(
    expectedText,
  );
});

test("rounds the abbreviated clear hours down", () => {
  const outlook = { ...computeOutlook([0, 0, 0, 0, 0]), clearHours: 13.6 };

  expect(describeClearHours(outlook).shortText).toBe("13 h");
});

test("shows 3 h in the week strip when the card shows 3.0 h", () => {
  const outlook = { ...computeOutlook([0, 0, 0, 0, 0]), clearHours: 2.97 };

  expect(describeClearHours(outlook).shortText).toBe("3 h");
});
