import { test } from "../support/fixtures";
import { openPointMode, turnDevice } from "../support/motion";
import { installCounters, readCounters, waitUntilIdle } from "../support/sky";

test("script time per Point mode frame while turning, with the whole catalogue", async ({
  app,
  page,
}) => {
  await page.addInitScript(installCounters);
  await openPointMode(app, { states: { billing: "active" } });
  await app.getText("North found").waitFor();
  await waitUntilIdle(page);
  const startIndex = (await readCounters(page)).frameDurationsMs.length;

  for (let turnIndex = 0; turnIndex < 8; turnIndex++)
    await turnDevice(app, (turnIndex * 170) % 360, 45);

  const durationsMs = (await readCounters(page)).frameDurationsMs
    .slice(startIndex)
    .sort((a, b) => a - b);
  const medianMs = durationsMs[Math.floor(durationsMs.length / 2)];
  console.log(`Point mode: median ${medianMs.toFixed(1)} ms, ${durationsMs.length} frames`);
});
