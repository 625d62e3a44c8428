import { act, fireEvent, screen } from "@testing-library/react-native";

import { listProjects } from "@/storage/projectRepository";
import { listSchedules } from "@/storage/scheduleRepository";

import type { Scenario } from "../../dev/scenario";
import { loadCatalog } from "../support/loadCatalog";
import {
  createBlock,
  createFavourites,
  createLoggedHours,
  createProject,
  createSchedule,
  createScheduleRows,
} from "../support/projects";
import { openTab, pressButton, renderApp, restartApp, typeText } from "../support/renderApp";
import { createRig, createSavedFrame } from "../support/rigs";
import { createSite } from "../support/sites";

const TWO_BLOCK_ROWS = createScheduleRows({
  blocks: [createBlock("NGC 7000", "21:00", "23:00"), createBlock("M 31", "23:00", "04:00")],
});

// The schedule rounds the current time up to a quarter-hour.
const DURING_FIRST_BLOCK = "2027-10-07T22:25:00-06:00";
const AT_END_OF_FIRST_BLOCK = "2027-10-07T22:55:00-06:00";

async function openPlan(scenario?: Scenario) {
  const services = await renderApp(scenario);
  await openTab("Plan");
  return services;
}

/** Finds the schedule's headline, ignoring the characters that only prevent line breaks. */
function findSummary(text: string) {
  return screen.findByText(text, {
    normalizer: (actual) => actual.replaceAll("\u2060", "").replaceAll("\u00a0", " "),
  });
}

async function pickTarget(title: string) {
  await typeText("Name or catalogue number", title);
  await pressButton(new RegExp(`^${title}`));
}

describe("a new schedule", () => {
  test("uses favourites and open projects, and survives a restart", async () => {
    const services = await openPlan({
      rows: {
        favourites: createFavourites(["NGC 7000"]),
        projects: [createProject({ dsoId: "IC 1805" })],
      },
    });
    await pressButton("Schedule tonight");
    await restartApp(services);
    await openTab("Plan");
    await screen.findByText("Night schedule · 7 h");
    expect(
      await findSummary("North America 21:00–23:45, then Heart until 04:00"),
    ).toBeOnTheScreen();
  });

  test("uses top targets that fit the rig when there are no favourites", async () => {
    const { userDatabase } = await openPlan({ rows: { rigs: [createRig({ focalMm: 2000 })] } });
    await pressButton("Schedule tonight");
    const [{ blocks }] = await listSchedules(userDatabase);
    expect(blocks.map(({ dsoId }) => dsoId)).not.toContain("M 31");
  });

  test("uses no galaxy or dust cloud from the top targets under a full Moon", async () => {
    const { userDatabase } = await openPlan({ now: "2027-10-15T17:00:00-06:00" });
    await pressButton("Schedule tonight");
    const [{ blocks }] = await listSchedules(userDatabase);
    const objects = await loadCatalog();
    const types = blocks.map(({ dsoId }) => objects.find(({ id }) => id === dsoId).type);
    expect(types.join()).not.toMatch(/galaxy|reflection|dark/);
  });

  test("names an open project that it leaves out", async () => {
    await openPlan({
      rows: { projects: [createProject(), createProject({ id: "orion", dsoId: "M 42" })] },
    });
    expect(await screen.findByText(/That leaves out Orion/)).toBeOnTheScreen();
  });

  test("does not mention favourites that a lapse hides", async () => {
    await openPlan({
      states: { billing: "lapsed" },
      rows: { favourites: createFavourites(["NGC 5"]) },
    });
    expect(await screen.findByText(/Add favourites to plan around your own/)).toBeOnTheScreen();
  });

  test("points to the next clear night when there is no clear time", async () => {
    await openPlan();
    for (let nightCount = 0; nightCount < 3; nightCount++) await pressButton("Next night");
    expect(await screen.findByText(/The next clear night is Tue 12 Oct/)).toBeOnTheScreen();
  });

  test("points to the next dark night when there is no darkness", async () => {
    await openPlan({
      now: "2027-06-21T17:00:00-06:00",
      rows: { sites: [createSite({ lat: 60 })] },
    });
    expect(await screen.findByLabelText(/^Plan \w+ \d+ (Jul|Aug)$/)).toBeOnTheScreen();
  });

  test("states that it assumes a clear sky without a forecast", async () => {
    await openPlan({ states: { forecast: "offline" } });
    expect(await screen.findByText(/assumes a clear sky/)).toBeOnTheScreen();
  });
});

describe("a stored schedule", () => {
  test("gives an added target a block although it is lower than the others", async () => {
    await openPlan({ rows: createScheduleRows(), states: { forecast: "clear" } });
    await pressButton("Edit");
    await pressButton("Add target");
    await pickTarget("Eagle Nebula");
    expect(await findSummary("Eagle 20:15–21:15, then Andromeda until 05:30")).toBeOnTheScreen();
  });

  test("is unchanged, with the reason, when a swapped-in target can have no block", async () => {
    const { userDatabase } = await openPlan({ rows: createScheduleRows() });
    await pressButton("Edit");
    await pressButton("Swap Andromeda Galaxy");
    await pickTarget("Eagle Nebula");
    expect(await screen.findByText(/Eagle Nebula has no full clear hour/)).toBeOnTheScreen();
    expect(await listSchedules(userDatabase)).toEqual([createSchedule()]);
  });

  test("swaps a target", async () => {
    await openPlan({ rows: createScheduleRows() });
    await pressButton("Edit");
    await pressButton("Swap Andromeda Galaxy");
    await pickTarget("Heart Nebula");
    expect(await findSummary("Heart 21:00–04:00")).toBeOnTheScreen();
  });

  test("gives a removed target's time to the others", async () => {
    await openPlan({ rows: TWO_BLOCK_ROWS });
    await pressButton("Edit");
    await pressButton("Remove North America Nebula");
    expect(await findSummary("Andromeda 21:00–04:00")).toBeOnTheScreen();
  });

  test("keeps the elapsed time of a target that is removed during its block", async () => {
    await openPlan({ now: DURING_FIRST_BLOCK, rows: TWO_BLOCK_ROWS });
    await pressButton("Edit");
    await pressButton("Remove North America Nebula");
    expect(
      await findSummary("North America 21:00–22:30, then Andromeda until 04:00"),
    ).toBeOnTheScreen();
  });

  test("gives no more time to a target whose block has ended", async () => {
    await openPlan({ now: AT_END_OF_FIRST_BLOCK, rows: TWO_BLOCK_ROWS });
    await pressButton("Edit");
    await pressButton("Swap Andromeda Galaxy");
    await pickTarget("Heart Nebula");
    expect(
      await findSummary("North America 21:00–23:00, then Heart until 04:00"),
    ).toBeOnTheScreen();
  });

  test("is sent without the blocks that have ended", async () => {
    const { fileExchange } = await openPlan({ now: AT_END_OF_FIRST_BLOCK, rows: TWO_BLOCK_ROWS });
    await pressButton("Send");
    await pressButton("Share file");
    expect(fileExchange.sharedFiles[0].text.match(/Time: .*/g)).toEqual(["Time: 23:00–04:00"]);
  });

  test("offers no update when the whole night turns cloudy", async () => {
    await openPlan({ rows: createScheduleRows(), states: { forecast: "cloudy" } });
    await screen.findByText(/The schedule is kept/);
    expect(screen.queryByText("Update")).toBeNull();
  });

  test("is deleted only after a confirmation", async () => {
    const { userDatabase } = await openPlan({ rows: createScheduleRows() });
    await pressButton("Edit");
    await pressButton("Delete this schedule");
    expect(await listSchedules(userDatabase)).toEqual([createSchedule()]);
    await pressButton("Delete schedule");
    expect(await listSchedules(userDatabase)).toEqual([]);
  });

  test("moves a change of target by one slot", async () => {
    await openPlan({ rows: TWO_BLOCK_ROWS });
    await pressButton("Edit");
    await pressButton("Change to Andromeda Galaxy later");
    expect(
      await findSummary("North America 21:00–23:15, then Andromeda until 04:00"),
    ).toBeOnTheScreen();
  });

  test("ends at the user's end time", async () => {
    await openPlan({ rows: createScheduleRows() });
    await pressButton("Edit");
    await pressButton("Times");
    await act(async () => fireEvent(screen.getByLabelText("End no later than"), "valueChange", 19));
    await pressButton("Save times");
    expect(await findSummary("Andromeda 21:00–01:00")).toBeOnTheScreen();
  });

  test("offers an update when cloud is forecast in a block", async () => {
    await openPlan({
      rows: createScheduleRows({ blocks: [createBlock("M 31", "20:15", "05:30")] }),
    });
    await pressButton("Update");
    expect(await findSummary("Andromeda 21:00–04:00")).toBeOnTheScreen();
  });

  test("is sent in order, with its designations, times and saved frames", async () => {
    const { fileExchange } = await openPlan({
      rows: { ...TWO_BLOCK_ROWS, frames: [createSavedFrame({ paDeg: 125 })] },
    });
    await pressButton("Send");
    await pressButton("Share file");
    expect(fileExchange.sharedFiles[0].text).toMatch(
      /NGC 7000\nTime: 21:00–23:00\n.*PA 0°[^]*M 31\nTime: 23:00–04:00\n.*PA 125°/,
    );
  });
});

describe("saved items", () => {
  test("a favourite shows its usable hours tonight", async () => {
    await openPlan({ rows: { favourites: createFavourites(["M 31"]) } });
    expect(await screen.findByRole("button", { name: /Andromeda Galaxy/ })).toHaveTextContent(
      /9\.5 htonight/,
    );
  });

  test("a pro favourite is hidden after a lapse", async () => {
    await openPlan({
      states: { billing: "lapsed" },
      rows: { favourites: createFavourites(["M 31", "NGC 5"]) },
    });
    await screen.findByText("Andromeda Galaxy");
    expect(screen.queryByText("NGC 5")).toBeNull();
  });

  test("a project can still be changed after its frame is deleted", async () => {
    const { userDatabase } = await openPlan({
      rows: {
        frames: [createSavedFrame()],
        projects: [createProject({ frameId: "m31-frame" })],
        loggedHours: [createLoggedHours()],
      },
    });
    await pressButton("Delete frame of Andromeda Galaxy");
    await pressButton("Delete frame");
    await pressButton(/4 of 10 h/);
    await pressButton("Mark finished");
    expect(await listProjects(userDatabase)).toMatchObject([
      { frameId: null, finishedAt: expect.any(String), log: [createLoggedHours()] },
    ]);
  });
});
