export type UnitSystem = "metric" | "imperial";

export interface Settings {
  isRedMode: boolean;
  units: UnitSystem;
  is24HourClock: boolean;
  /** Once true, a locked control no longer shows the subscription notice. */
  isLockNoticeDismissed: boolean;
}
