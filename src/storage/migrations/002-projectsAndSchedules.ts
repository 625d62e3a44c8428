export const PROJECTS_AND_SCHEDULES = `
  CREATE TABLE projects (
    id TEXT PRIMARY KEY NOT NULL,
    dsoId TEXT NOT NULL,
    frameId TEXT REFERENCES frames (id) ON DELETE SET NULL,
    mosaicCols INTEGER NOT NULL,
    mosaicRows INTEGER NOT NULL,
    goalHours REAL NOT NULL CHECK (goalHours > 0),
    createdAt TEXT NOT NULL,
    finishedAt TEXT
  );

  CREATE TABLE loggedHours (
    projectId TEXT NOT NULL REFERENCES projects (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    panelNumber INTEGER NOT NULL CHECK (panelNumber >= 1),
    hours REAL NOT NULL CHECK (hours > 0),
    PRIMARY KEY (projectId, date, panelNumber)
  );

  CREATE TABLE schedules (
    siteId TEXT NOT NULL REFERENCES sites (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    earliestStartMs INTEGER,
    latestEndMs INTEGER,
    PRIMARY KEY (siteId, date)
  );

  CREATE TABLE scheduleBlocks (
    siteId TEXT NOT NULL,
    date TEXT NOT NULL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL CHECK (endMs > startMs),
    dsoId TEXT NOT NULL,
    PRIMARY KEY (siteId, date, startMs),
    FOREIGN KEY (siteId, date) REFERENCES schedules (siteId, date) ON DELETE CASCADE
  );
`;
