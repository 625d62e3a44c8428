import { test } from "../support/fixtures";
import { flyToResult, openSky, pinchSky, readCounters } from "../support/sky";
import { performDrag } from "../support/touch";

async function reportDragTiming(page, viewName) {
  const startIndex = (await readCounters(page)).frameDurationsMs.length;
  await performDrag(page, { x: 60, y: 150 }, { x: 330, y: 400 }, 100);
  const { frameDurationsMs, maxDrawCallCount } = await readCounters(page);
  const durationsMs = frameDurationsMs.slice(startIndex).sort((a, b) => a - b);
  const formatPercentile = (fraction) =>
    durationsMs[Math.floor(durationsMs.length * fraction)].toFixed(1);
  console.log(
    `${viewName}: median ${formatPercentile(0.5)} ms, 95th percentile ${formatPercentile(0.95)} ms, ` +
      `${durationsMs.length} frames, at most ${maxDrawCallCount} draw calls`,
  );
}

test("script time per sky frame while dragging, with the whole catalogue", async ({
  app,
  page,
}) => {
  await openSky(app, { now: "2027-02-09T23:00:00-07:00", states: { billing: "active" } });
  await reportDragTiming(page, "Opening view");
  await flyToResult(app, "m42", "Orion Nebula");
  await reportDragTiming(page, "Orion Nebula");
  await flyToResult(app, "Vindemiatrix");
  await pinchSky(page, 30, 300);
  await reportDragTiming(page, "Virgo galaxies");
});
