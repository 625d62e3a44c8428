import { deleteSchedule, listSchedules, saveSchedule } from "@/storage/scheduleRepository";
import { deleteSite, saveSite } from "@/storage/siteRepository";

import { createBlock, createSchedule, parseNightTime } from "../support/projects";
import { createSite } from "../support/sites";
import { createUserDatabase } from "../support/userDatabase";

async function createPopulatedDatabase() {
  const database = await createUserDatabase();
  await saveSite(database, createSite());
  await saveSite(database, createSite({ id: "cabin" }));
  await saveSchedule(database, createSchedule());
  return database;
}

describe("scheduleRepository", () => {
  test("replaces the schedule of the same site and night", async () => {
    const database = await createPopulatedDatabase();
    const schedule = createSchedule({
      latestEndMs: parseNightTime("03:00"),
      blocks: [createBlock("M 33", "22:00", "01:00"), createBlock("M 45", "01:00", "03:00")],
    });
    await saveSchedule(database, schedule);
    expect(await listSchedules(database)).toEqual([schedule]);
  });

  test("keeps the schedules of two sites apart", async () => {
    const database = await createPopulatedDatabase();
    const cabinSchedule = createSchedule({
      siteId: "cabin",
      blocks: [createBlock("M 33", "21:00", "01:00")],
    });
    await saveSchedule(database, cabinSchedule);
    expect(await listSchedules(database)).toEqual([createSchedule(), cabinSchedule]);
  });

  test("deletes the blocks with their schedule", async () => {
    const database = await createPopulatedDatabase();
    await deleteSchedule(database, createSchedule());
    expect(await database.queryRows("SELECT * FROM scheduleBlocks")).toEqual([]);
  });

  test("deletes the schedules of a deleted site", async () => {
    const database = await createPopulatedDatabase();
    await deleteSite(database, "boulder");
    expect(await listSchedules(database)).toEqual([]);
  });
});
