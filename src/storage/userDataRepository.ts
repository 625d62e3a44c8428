import type { UserData } from "@/models/userData";
import type { Database } from "@/services/database";

import { FAVOURITES_TABLE, listFavourites } from "./favouriteRepository";
import { FRAMES_TABLE, listFrames } from "./frameRepository";
import { listProjects, LOGGED_HOURS_TABLE, PROJECTS_TABLE } from "./projectRepository";
import { listRigs, RIGS_TABLE } from "./rigRepository";
import { insertRows } from "./rows";
import { listSchedules, SCHEDULE_BLOCKS_TABLE, SCHEDULES_TABLE } from "./scheduleRepository";
import { listHorizonProfiles, listSites, saveHorizonProfile, SITES_TABLE } from "./siteRepository";

/** Deleting from these cascades to every other table. */
const PARENT_TABLES = [PROJECTS_TABLE, FRAMES_TABLE, RIGS_TABLE, FAVOURITES_TABLE, SITES_TABLE];

export function loadUserData(database: Database): Promise<UserData> {
  return database.runTransaction(async (transaction) => ({
    sites: await listSites(transaction),
    horizons: await listHorizonProfiles(transaction),
    rigs: await listRigs(transaction),
    frames: await listFrames(transaction),
    favourites: await listFavourites(transaction),
    projects: await listProjects(transaction),
    schedules: await listSchedules(transaction),
  }));
}

/** Replaces all user data in one transaction. A repeated key or a broken reference rejects. */
export function replaceUserData(database: Database, userData: UserData): Promise<void> {
  const { sites, horizons, rigs, frames, favourites, projects, schedules } = userData;
  const loggedHours = projects.flatMap((project) => project.log);
  const scheduleBlocks = schedules.flatMap(({ siteId, date, blocks }) =>
    blocks.map((block) => ({ siteId, date, ...block })),
  );

  return database.runTransaction(async (transaction) => {
    for (const table of PARENT_TABLES) await transaction.runStatement(`DELETE FROM ${table.name}`);
    await insertRows(transaction, SITES_TABLE, sites);
    for (const profile of horizons) await saveHorizonProfile(transaction, profile);
    await insertRows(transaction, RIGS_TABLE, rigs);
    await insertRows(transaction, FRAMES_TABLE, frames);
    await insertRows(transaction, FAVOURITES_TABLE, favourites);
    await insertRows(transaction, PROJECTS_TABLE, projects);
    await insertRows(transaction, LOGGED_HOURS_TABLE, loggedHours);
    await insertRows(transaction, SCHEDULES_TABLE, schedules);
    await insertRows(transaction, SCHEDULE_BLOCKS_TABLE, scheduleBlocks);
  });
}
