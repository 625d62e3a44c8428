import { act, fireEvent, screen } from "@testing-library/react-native";

import { listProjects } from "@/storage/projectRepository";

import type { Scenario } from "../../dev/scenario";
import { createLoggedHours, createProject, createScheduleRows } from "../support/projects";
import { openTab, pressButton, renderApp, typeText } from "../support/renderApp";
import { createSavedFrame } from "../support/rigs";

const MORNING_AFTER = "2027-10-08T09:00:00-06:00";

/** Opens a project with 4 of 10 hours logged on 1 October. */
async function openProject(scenario: Scenario = {}) {
  const rows = {
    projects: [createProject()],
    loggedHours: [createLoggedHours()],
    ...scenario.rows,
  };
  const services = await renderApp({ ...scenario, rows });
  await openTab("Plan");
  await pressButton(/4 of 10 h/);
  return services;
}

describe("a project", () => {
  test("started on a saved mosaic has a goal for each panel", async () => {
    await renderApp({ rows: { frames: [createSavedFrame({ mosaicCols: 2, mosaicRows: 2 })] } });
    await openTab("Plan");
    await pressButton(/^Start a project/);
    await pressButton(/M 31 · Galaxy/);
    await typeText("Goal", "30");
    await pressButton("Start project");
    expect(await screen.findByLabelText("Panel 4: 0 of 7.5 h")).toBeOnTheScreen();
  });

  test("started without a frame takes the grid of a mosaic that is saved later", async () => {
    const frames = [createSavedFrame({ mosaicCols: 2, mosaicRows: 2 })];
    await renderApp({ rows: { frames, projects: [createProject()] } });
    await openTab("Plan");
    await pressButton(/0 of 10 h/);
    await pressButton("Use a saved frame");
    await act(async () => fireEvent.press(screen.getByText("Saved mosaic")));
    expect(await screen.findByLabelText("Panel 4: 0 of 2.5 h")).toBeOnTheScreen();
  });

  test("warns when its season ends within a month", async () => {
    await openProject({ rows: { projects: [createProject({ dsoId: "M 16" })] } });
    expect(await screen.findByText(/Its season ends on Sun 17 Oct/)).toBeOnTheScreen();
  });

  test("shows a subscriber the earliest finish date", async () => {
    await openProject({ states: { billing: "active" } });
    expect(await screen.findByText("Earliest finish Fri 8 Oct 2027")).toBeOnTheScreen();
  });

  test("does not count the night in progress towards the earliest finish", async () => {
    await openProject({ now: "2027-10-29T04:30:00-06:00", states: { billing: "active" } });
    expect(await screen.findByText("Earliest finish Fri 29 Oct 2027")).toBeOnTheScreen();
  });

  test("locks the earliest finish date for a free user", async () => {
    await openProject();
    expect(screen.getByLabelText(/^Earliest finish date, locked/)).toBeOnTheScreen();
  });

  test("returns to Plan when it is deleted", async () => {
    const { userDatabase } = await openProject();
    await pressButton("Delete project");
    await pressButton("Delete project and log");
    expect(await screen.findByText("Start a project")).toBeOnTheScreen();
    expect(await listProjects(userDatabase)).toEqual([]);
  });
});

describe("the log", () => {
  test("is prefilled per panel from last night's schedule on the morning after", async () => {
    const { userDatabase } = await renderApp({
      now: MORNING_AFTER,
      rows: { projects: [createProject({ mosaicCols: 2 })], ...createScheduleRows() },
    });
    await openTab("Plan");
    await pressButton("Log Thu 7 Oct for Andromeda Galaxy");
    await pressButton("Save hours");
    expect((await listProjects(userDatabase))[0].log).toEqual(
      [1, 2].map((panelNumber) =>
        createLoggedHours({ date: "2027-10-07", panelNumber, hours: 3.5 }),
      ),
    );
  });

  test("updates the progress when an entry is edited", async () => {
    await openProject();
    await pressButton(/^Fri 1 Oct 2027/);
    await typeText("Hours imaged", "2,5");
    await pressButton("Save hours");
    expect(await screen.findByText("7.5 h to go")).toBeOnTheScreen();
  });

  test("updates the progress when an entry is deleted", async () => {
    await openProject();
    await pressButton("Delete entry of Fri 1 Oct");
    await pressButton("Delete entry");
    expect(await screen.findByText("10 h to go")).toBeOnTheScreen();
  });

  test("does not overwrite a logged night with a new entry", async () => {
    await openProject({ now: "2027-10-02T09:00:00-06:00" });
    await pressButton("Log a night");
    expect(await screen.findByText(/already in the log/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Save hours")).toBeDisabled();
  });

  test("keeps the typed hours when the write fails", async () => {
    const { userDatabase } = await openProject();
    await pressButton("Log a night");
    await typeText("Hours imaged", "3");
    await userDatabase.executeScript("PRAGMA query_only = ON");
    await pressButton("Save hours");
    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Hours imaged")).toHaveDisplayValue("3");
  });

  test("asks before typed hours are discarded", async () => {
    await openProject();
    await pressButton("Log a night");
    await typeText("Hours imaged", "3");
    await pressButton("Close");
    expect(screen.getByLabelText("Keep editing")).toBeOnTheScreen();
  });
});
