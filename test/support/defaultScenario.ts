import { createSite } from "./sites";
import type { Scenario } from "../../dev/scenario";

/**
 * Fills in the defaults: a free user in Boulder at 17:00 on 7 October 2027, with a 24-hour clock
 * and metric units. `rows: { sites: [] }` gives a fresh install.
 */
export function completeScenario(scenario: Scenario): Scenario {
  return {
    now: "2027-10-07T17:00:00-06:00",
    phoneTimeZone: "America/Denver",
    ...scenario,
    settings: { is24HourClock: true, units: "metric", ...scenario.settings },
    states: { location: "boulder", ...scenario.states },
    rows: { sites: [createSite()], ...scenario.rows },
  };
}
