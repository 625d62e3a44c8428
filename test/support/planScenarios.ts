import { addDays } from "@/utils/civilDate";

import { createFavourites, createLoggedHours, createProject } from "./projects";
import { createRig, createSavedFrame } from "./rigs";

/** A rig, three open projects of which one is a mosaic, a finished one, two frames and favourites. */
export const TYPICAL_PLAN_ROWS = {
  rigs: [createRig()],
  favourites: createFavourites(["NGC 7000", "NGC 2237", "M 42", "NGC 3372"]),
  frames: [
    createSavedFrame({ paDeg: 125 }),
    createSavedFrame({
      id: "heart-frame",
      dsoId: "IC 1805",
      centerRa: 40.5,
      centerDec: 61,
      paDeg: 30,
      mosaicCols: 2,
      mosaicRows: 2,
    }),
  ],
  projects: [
    createProject({
      id: "heart",
      dsoId: "IC 1805",
      frameId: "heart-frame",
      mosaicCols: 2,
      mosaicRows: 2,
      goalHours: 30,
    }),
    createProject({ id: "eagle", dsoId: "M 16", goalHours: 8 }),
    createProject({ id: "whirlpool", dsoId: "M 51", goalHours: 20 }),
    createProject({ frameId: "m31-frame", finishedAt: "2027-10-03T12:00:00.000Z" }),
  ],
  loggedHours: [
    createLoggedHours({ hours: 6 }),
    createLoggedHours({ date: "2027-10-02", hours: 5.5 }),
    createLoggedHours({ projectId: "eagle", date: "2027-08-29", hours: 4.5 }),
    createLoggedHours({ projectId: "heart", date: "2027-09-27", hours: 5 }),
    createLoggedHours({ projectId: "heart", date: "2027-09-30", hours: 2.5 }),
    createLoggedHours({ projectId: "heart", date: "2027-09-30", panelNumber: 2 }),
    createLoggedHours({ projectId: "heart", date: "2027-10-04", panelNumber: 3, hours: 1.5 }),
  ],
};

/** A 5 × 5 mosaic, and `scale` times 200 favourites and 50 projects of ten logged nights each. */
export function createCrowdedPlanRows(dsoIds: readonly string[], scale = 1) {
  const projectIds = dsoIds.slice(0, 50 * scale);
  const grid = { mosaicCols: 5, mosaicRows: 5 };
  return {
    rigs: [createRig()],
    favourites: createFavourites(dsoIds.slice(0, 200 * scale)),
    frames: [createSavedFrame({ ...grid, rigName: "Takahashi FSQ-106EDX4 + ASI6200MM Pro" })],
    projects: [
      createProject({ ...grid, frameId: "m31-frame", goalHours: 100 }),
      ...projectIds.map((dsoId, index) =>
        createProject({ id: dsoId, dsoId, goalHours: 12 + (index % 50) }),
      ),
    ],
    loggedHours: projectIds.flatMap((projectId) =>
      Array.from({ length: 10 }, (_, index) =>
        createLoggedHours({ projectId, date: addDays("2027-09-01", index), hours: 1.25 }),
      ),
    ),
  };
}
