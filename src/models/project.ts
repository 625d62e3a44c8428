/** A goal in hours for a target or for one of its saved frames. */
export interface Project {
  id: string;
  dsoId: string;
  /** `null` for a project without a frame, and after its frame is deleted. */
  frameId: string | null;
  /** The frame's grid when the project took it. It is a copy, because logged hours refer to it. */
  mosaicCols: number;
  mosaicRows: number;
  /** The total of all panels, which share it equally. */
  goalHours: number;
  /** ISO 8601 instant in UTC. */
  createdAt: string;
  /** ISO 8601 instant in UTC; `null` while the project is open. */
  finishedAt: string | null;
}

/** The hours that one panel of a project received on one night. */
export interface LoggedHours {
  projectId: string;
  /** Civil date of the night's evening. */
  date: string;
  /** Counted from 1, row by row. A single frame is panel 1. */
  panelNumber: number;
  hours: number;
}

export interface ProjectWithLog extends Project {
  /** Newest night first. */
  log: readonly LoggedHours[];
}

/** One night of a project's log. */
export interface LogEntry {
  date: string;
  /** One value per panel, 0 for a panel that was not imaged. */
  panelHours: number[];
}
