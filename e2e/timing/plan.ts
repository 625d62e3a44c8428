import { loadCatalog } from "../../test/support/loadCatalog";
import { createCrowdedPlanRows } from "../../test/support/planScenarios";
import { test, type AppDriver } from "../support/fixtures";
import { waitForTargets } from "../support/navigation";

/** Times, inside the page, a press on `label` until the control `expectedLabel` is enabled. */
function measurePressMs({ page }: AppDriver, label: string, expectedLabel: string) {
  return page.evaluate(
    async (labels) => {
      const findControl = (name: string) =>
        document.querySelector<HTMLElement>(`[aria-label^="${name}"]:not([aria-disabled=true])`);
      const startMs = performance.now();
      findControl(labels[0])?.click();
      while (!findControl(labels[1])) await new Promise((resolve) => setTimeout(resolve));
      return Math.round(performance.now() - startMs);
    },
    [label, expectedLabel],
  );
}

for (const scale of [1, 10]) {
  test(`Plan with ${200 * scale} favourites and ${50 * scale} projects`, async ({ app }) => {
    const dsoIds = (await loadCatalog()).map(({ id }) => id);
    await app.launch({
      rows: createCrowdedPlanRows(dsoIds, scale),
      states: { billing: "active", forecast: "clear" },
    });
    await waitForTargets(app);
    console.log(`Open: ${await measurePressMs(app, "Plan tab", "Schedule tonight")} ms`);
    console.log(`Keep the schedule: ${await measurePressMs(app, "Schedule tonight", "Send")} ms`);
    await app.pressButton("Edit");
    console.log(
      `Suggest again: ${await measurePressMs(app, "Clear schedule", "Schedule tonight")} ms`,
    );
    console.log(`Keep again: ${await measurePressMs(app, "Schedule tonight", "Send")} ms`);
  });
}
