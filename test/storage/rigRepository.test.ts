import { listFrames, saveFrame } from "@/storage/frameRepository";
import { activateRig, deleteRig, listRigs, saveRig } from "@/storage/rigRepository";

import { createRig, createSavedFrame } from "../support/rigs";
import { createUserDatabase } from "../support/userDatabase";

/** The last rig of `rigIds` is the active one. */
async function createDatabaseWithRigs(rigIds) {
  const database = await createUserDatabase();
  for (const id of rigIds) await saveRig(database, createRig({ id }));
  return database;
}

async function listActiveRigIds(database) {
  const rigs = await listRigs(database);
  return rigs.filter((rig) => rig.isActive).map((rig) => rig.id);
}

describe("saveRig", () => {
  it("stores every field, with SQL syntax in the name kept as text", async () => {
    const database = await createUserDatabase();
    const rig = createRig({ name: `Bob's 8"; DROP TABLE rigs` });
    await saveRig(database, rig);
    expect(await listRigs(database)).toEqual([rig]);
  });

  it("deactivates the other rigs when the saved rig is active", async () => {
    const database = await createDatabaseWithRigs(["first", "second"]);
    expect(await listActiveRigIds(database)).toEqual(["second"]);
  });

  it("keeps the active rig when the saved rig is inactive", async () => {
    const database = await createDatabaseWithRigs(["first", "second"]);
    await saveRig(database, createRig({ id: "third", isActive: false }));
    expect(await listActiveRigIds(database)).toEqual(["second"]);
  });

  it("activates the only rig", async () => {
    const database = await createUserDatabase();
    await saveRig(database, createRig({ id: "first", isActive: false }));
    expect(await listActiveRigIds(database)).toEqual(["first"]);
  });

  it("leaves the frames of an edited rig unchanged", async () => {
    const database = await createDatabaseWithRigs(["fra400"]);
    await saveFrame(database, createSavedFrame());
    await saveRig(database, createRig({ reducer: 0.7 }));
    expect(await listFrames(database)).toEqual([createSavedFrame()]);
  });
});

describe("activateRig", () => {
  it("makes the rig the only active one", async () => {
    const database = await createDatabaseWithRigs(["first", "second"]);
    await activateRig(database, "first");
    expect(await listActiveRigIds(database)).toEqual(["first"]);
  });
});

describe("deleteRig", () => {
  it("activates the oldest remaining rig when the active rig is deleted", async () => {
    const database = await createDatabaseWithRigs(["first", "second", "third"]);
    await deleteRig(database, "third");
    expect(await listActiveRigIds(database)).toEqual(["first"]);
  });

  it("keeps the active rig when another is deleted", async () => {
    const database = await createDatabaseWithRigs(["first", "second", "third"]);
    await deleteRig(database, "second");
    expect(await listActiveRigIds(database)).toEqual(["third"]);
  });

  it("deletes the last rig", async () => {
    const database = await createDatabaseWithRigs(["first"]);
    await deleteRig(database, "first");
    expect(await listRigs(database)).toEqual([]);
  });

  it("keeps the frames of the deleted rig", async () => {
    const database = await createDatabaseWithRigs(["fra400"]);
    await saveFrame(database, createSavedFrame());
    await deleteRig(database, "fra400");
    expect(await listFrames(database)).toEqual([createSavedFrame()]);
  });
});
