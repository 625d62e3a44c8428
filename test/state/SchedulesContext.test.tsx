import { act } from "@testing-library/react-native";

import { useSchedules } from "@/state/SchedulesContext";
import { useSites } from "@/state/SitesContext";

import { createScheduleRows } from "../support/projects";
import { createTestServices } from "../support/renderApp";
import { renderScreen } from "../support/renderScreen";
import { createSite } from "../support/sites";

/** Stores a schedule for the inactive site "taos". Returns the getter of both contexts' state. */
async function renderStateObserver() {
  const sites = [createSite(), createSite({ id: "taos", isActive: false })];
  const rows = { sites, ...createScheduleRows({ siteId: "taos" }) };
  const recordState = jest.fn();
  await renderScreen(
    function StateObserver() {
      recordState({ ...useSchedules(), ...useSites() });
      return null;
    },
    await createTestServices({ rows }),
  );
  return () => recordState.mock.lastCall[0];
}

test("keeps the identity of the schedules when the active site changes", async () => {
  const getState = await renderStateObserver();
  const { schedules } = getState();

  await act(() => getState().activateSite("taos"));

  expect(getState().schedules).toBe(schedules);
});

test("drops the schedules of a deleted site", async () => {
  const getState = await renderStateObserver();
  expect(getState().schedules).toHaveLength(1);

  await act(() => getState().deleteSite("taos"));

  expect(getState().schedules).toEqual([]);
});
