import { loadCatalog } from "../../test/support/loadCatalog";
import { createCrowdedPlanRows, TYPICAL_PLAN_ROWS } from "../../test/support/planScenarios";
import { createBlock, createProject, createScheduleRows } from "../../test/support/projects";
import { createSavedFrame } from "../../test/support/rigs";
import { createHorizonRow, createSite } from "../../test/support/sites";
import { expect, test, type AppDriver } from "../support/fixtures";
import { scrollBy } from "../support/navigation";

async function addTarget(app: AppDriver, title: string) {
  await app.pressButton("Add target");
  await app.typeText("Name or catalogue number", title);
  const dialog = app.page.getByRole("dialog");
  await dialog.getByText("Andromeda Galaxy").waitFor({ state: "hidden" });
  await dialog.getByRole("button", { name: title }).first().tap();
  await dialog.waitFor({ state: "hidden" });
}

test("plan: empty and cloudy", async ({ app }) => {
  await app.launch();
  await app.openTab("Plan");
  await expect(app.getButton("Schedule tonight")).toBeEnabled();
  await app.saveScreenshot("plan-empty");
  await app.pressButton("Schedule tonight");
  await app.saveScreenshot("plan-top-targets");
  for (let nightCount = 0; nightCount < 3; nightCount++) await app.pressButton("Next night");
  await app.getText("The next clear night is").waitFor();
  await app.saveScreenshot("plan-cloudy");
});

test("plan: typical", async ({ app }) => {
  await app.launch({ rows: TYPICAL_PLAN_ROWS, states: { forecast: "clear" } });
  await app.openTab("Plan");
  await app.getText("That leaves out").waitFor();
  await app.saveScreenshot("plan-suggested");
  await app.pressButton("Schedule tonight");
  await app.getButton("Send").waitFor();
  await scrollBy(app, -4000);
  await app.saveScreenshot("plan");
  await scrollBy(app, 700);
  await app.saveScreenshot("plan-lists");
  await scrollBy(app, 2000);
  await app.saveScreenshot("plan-end");
  await scrollBy(app, -4000);
  await app.pressButton("Send");
  await app.saveScreenshot("plan-send");
  await app.pressButton("Close");
  await app.pressButton("Edit");
  await addTarget(app, "Orion Nebula");
  await app.getButton("Remove Orion Nebula").waitFor();
  await addTarget(app, "Carina Nebula");
  await app.getText("does not stay above your horizon").waitFor();
  await app.saveScreenshot("plan-edit");
  await app.pressButton("Delete this schedule");
  await app.saveScreenshot("plan-delete");
  await app.pressButton("Cancel");
  await app.pressButton("Times");
  await app.saveScreenshot("plan-times");
  await app.pressButton("Close");
  await addTarget(app, "Eagle Nebula");
  await app.getButton("Remove Eagle Nebula").waitFor();
  await app.pressButton("Done");
  await scrollBy(app, -4000);
  await app.saveScreenshot("plan-four-targets");
});

test("plan: crowded", async ({ app }) => {
  const rows = createCrowdedPlanRows((await loadCatalog()).map(({ id }) => id));
  await app.launch({ rows, states: { billing: "active", forecast: "offline" } });
  await app.openTab("Plan");
  await app.pressButton("Schedule tonight");
  await app.getButton("Send").waitFor();
  await app.saveScreenshot("plan-no-forecast");
  await scrollBy(app, 740);
  await app.saveScreenshot("plan-crowded");
  await app.pressButton("Show all 51");
  await app.saveScreenshot("plan-crowded-expanded");
  await app.pressButton(/Andromeda Galaxy · 5 × 5/);
  await app.saveScreenshot("project-25-panels");
  await app.pressButton("Log a night");
  await app.saveScreenshot("project-log-25-panels");
});

test("plan: outdated during the night", async ({ app }) => {
  const blocks = [
    createBlock("NGC 7000", "20:15", "23:45"),
    createBlock("IC 1805", "23:45", "05:30"),
  ];
  await app.launch({
    now: "2027-10-08T01:30:00-06:00",
    phoneTimeZone: "America/New_York",
    settings: { is24HourClock: false },
    rows: { ...TYPICAL_PLAN_ROWS, ...createScheduleRows({ blocks }) },
  });
  await app.openTab("Plan");
  await app.getButton("Update").waitFor();
  await app.saveScreenshot("plan-outdated");
  await scrollBy(app, 700);
  await app.saveScreenshot("plan-log-offer");
  await app.pressButton(/^Log Thu 7 Oct/);
  await app.saveScreenshot("project-log");
  await app.pressButton("Close");
  await app.pressButton("Edit");
  await scrollBy(app, -400);
  await app.saveScreenshot("plan-edit-during-night");
});

test("plan: kept under cloud, and a project without a frame", async ({ app }) => {
  const frames = [createSavedFrame(), createSavedFrame({ id: "mosaic", mosaicCols: 2 })];
  await app.launch({
    rows: { frames, projects: [createProject()], ...createScheduleRows() },
    states: { forecast: "cloudy" },
  });
  await app.openTab("Plan");
  await app.getText("The schedule is kept").waitFor();
  await app.saveScreenshot("plan-kept-under-cloud");
  await app.pressButton(/0 of 10 h/);
  await app.pressButton("Use a saved frame");
  await app.saveScreenshot("project-choose-frame");
});

test("plan: no darkness", async ({ app }) => {
  const site = createSite({ name: "Oslo", lat: 59.91, lon: 10.75, tz: "Europe/Oslo" });
  await app.launch({
    now: "2027-06-21T18:00:00+02:00",
    rows: { sites: [site], horizons: [createHorizonRow(Array(36).fill(90))] },
  });
  await app.openTab("Plan");
  await app.getText("The next night with a full dark hour is").waitFor();
  await app.saveScreenshot("plan-no-darkness");
  await app.pressButton(/^Plan \w+ \d+ Aug/);
  await app.getText("No target is up for long enough").waitFor();
  await app.saveScreenshot("plan-blocked-horizon");
});

test("plan: projects", async ({ app }) => {
  await app.launch({ rows: TYPICAL_PLAN_ROWS, states: { billing: "active" } });
  await app.openTab("Plan");
  await app.getButton("Schedule tonight").waitFor();
  await scrollBy(app, 500);
  await app.pressButton(/Heart Nebula · 2 × 2/);
  await app.getText(/Earliest finish \w+/).waitFor();
  await app.saveScreenshot("project-mosaic");
  await scrollBy(app, 2000);
  await app.saveScreenshot("project-details");
  await app.pressButton("Back");
  await app.pressButton(/^Eagle Nebula/);
  await app.saveScreenshot("project-season-ending");
  await app.pressButton("Log a night");
  await app.pressButton("Save hours");
  await app.saveScreenshot("project-log-error");
  await app.typeText("Hours imaged", "3,5");
  await app.pressButton("Close");
  await app.saveScreenshot("project-log-discard");
  await app.pressButton("Keep editing");
  await app.pressButton("Save hours");
  await app.pressButton("Mark finished");
  await app.saveScreenshot("project-finished");
  await app.pressButton("Back");
  await app.pressButton("Start a project");
  await app.page.getByRole("dialog").getByRole("button", { name: "Andromeda Galaxy" }).tap();
  await app.saveScreenshot("project-new");
});
