import { deleteFrame, listFrames, saveFrame } from "@/storage/frameRepository";

import { createSavedFrame } from "../support/rigs";
import { createUserDatabase } from "../support/userDatabase";

describe("frameRepository", () => {
  const olderFrame = createSavedFrame({ id: "a", savedAt: "2027-01-01T00:00:00.000Z" });
  const newerFrame = createSavedFrame({ id: "b", savedAt: "2027-01-02T00:00:00.000Z" });
  let database;

  beforeEach(async () => {
    database = await createUserDatabase();
    await saveFrame(database, olderFrame);
    await saveFrame(database, newerFrame);
  });

  it("lists frames by descending savedAt", async () => {
    expect(await listFrames(database)).toEqual([newerFrame, olderFrame]);
  });

  it("replaces the frame with the same id", async () => {
    const rotatedFrame = { ...olderFrame, paDeg: 45 };
    await saveFrame(database, rotatedFrame);
    expect(await listFrames(database)).toEqual([newerFrame, rotatedFrame]);
  });

  it("deletes only the frame with the given id", async () => {
    await deleteFrame(database, newerFrame.id);
    expect(await listFrames(database)).toEqual([olderFrame]);
  });
});
