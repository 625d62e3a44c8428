import { deleteFrame, saveFrame } from "@/storage/frameRepository";
import {
  deleteLogEntry,
  deleteProject,
  listProjects,
  saveLogEntry,
  saveProject,
} from "@/storage/projectRepository";
import { deleteRig, saveRig } from "@/storage/rigRepository";

import { createLoggedHours, createProject } from "../support/projects";
import { createRig, createSavedFrame } from "../support/rigs";
import { createUserDatabase } from "../support/userDatabase";

const PROJECT = createProject({ frameId: "m31-frame", mosaicCols: 2 });
const LOG = [createLoggedHours({ panelNumber: 2 })];

async function createPopulatedDatabase() {
  const database = await createUserDatabase();
  await saveRig(database, createRig());
  await saveFrame(database, createSavedFrame({ mosaicCols: 2 }));
  await saveProject(database, PROJECT);
  await saveLogEntry(database, PROJECT.id, { date: "2027-10-01", panelHours: [0, 4] });
  return database;
}

describe("projectRepository", () => {
  test("stores a row only for a panel with hours", async () => {
    expect(await listProjects(await createPopulatedDatabase())).toEqual([{ ...PROJECT, log: LOG }]);
  });

  test("keeps the log when the project is updated", async () => {
    const database = await createPopulatedDatabase();
    await saveProject(database, { ...PROJECT, goalHours: 30 });
    expect(await listProjects(database)).toEqual([{ ...PROJECT, goalHours: 30, log: LOG }]);
  });

  test("keeps the project, its grid and its log when the frame is deleted", async () => {
    const database = await createPopulatedDatabase();
    await deleteFrame(database, "m31-frame");
    expect(await listProjects(database)).toEqual([{ ...PROJECT, frameId: null, log: LOG }]);
  });

  test("keeps the link when the frame is saved again", async () => {
    const database = await createPopulatedDatabase();
    await saveFrame(database, createSavedFrame({ paDeg: 45 }));
    expect(await listProjects(database)).toEqual([{ ...PROJECT, log: LOG }]);
  });

  test("keeps the project and its log when the rig is deleted", async () => {
    const database = await createPopulatedDatabase();
    await deleteRig(database, "fra400");
    expect(await listProjects(database)).toEqual([{ ...PROJECT, log: LOG }]);
  });

  test("moves an entry whose date was edited", async () => {
    const database = await createPopulatedDatabase();
    await saveLogEntry(
      database,
      PROJECT.id,
      { date: "2027-10-02", panelHours: [4, 0] },
      "2027-10-01",
    );
    expect((await listProjects(database))[0].log).toEqual([
      createLoggedHours({ date: "2027-10-02" }),
    ]);
  });

  test("keeps the earlier entry when its replacement fails", async () => {
    const database = await createPopulatedDatabase();
    await database.executeScript(
      "CREATE TRIGGER failInsert BEFORE INSERT ON loggedHours BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    );
    await expect(
      saveLogEntry(database, PROJECT.id, { date: "2027-10-01", panelHours: [1, 1] }),
    ).rejects.toThrow("disk full");
    expect((await listProjects(database))[0].log).toEqual(LOG);
  });

  test("deletes only the entry of the given night", async () => {
    const database = await createPopulatedDatabase();
    await saveLogEntry(database, PROJECT.id, { date: "2027-10-02", panelHours: [1, 1] });
    await deleteLogEntry(database, PROJECT.id, "2027-10-02");
    expect((await listProjects(database))[0].log).toEqual(LOG);
  });

  test("deletes the log with its project", async () => {
    const database = await createPopulatedDatabase();
    await deleteProject(database, PROJECT.id);
    expect(await database.queryRows("SELECT * FROM loggedHours")).toEqual([]);
  });
});
