import { formatGuidance } from "@/features/point-mode/guidance";

test.each([
  [[100, 30], [140, 18], "40° right · 12° down"],
  [[10, 30], [340, 30], "30° left"],
  [[200, 10], [200, 55], "45° up"],
  [[359, 40], [1, 41], "On target"],
  [[0, 89], [180, 89], "On target"],
])("describes the turn from %j to %j as %s", (view, target, expectedText) => {
  const [start, end] = [view, target].map(([azDeg, altDeg]) => ({ azDeg, altDeg }));

  expect(formatGuidance(start, end)).toBe(expectedText);
});
