import { act } from "@testing-library/react-native";

import { useSchedules } from "@/state/SchedulesContext";
import { useSites } from "@/state/SitesContext";

import { createScheduleRows } from "../support/projects";
import { createTestServices } from "../support/renderApp";
import { renderScreen } from "../support/renderScreen";
import { createSite } from "../support/sites";

test("drops the schedules of a deleted site", async () => {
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
  const getState = () => recordState.mock.lastCall[0];
  expect(getState().schedules).toHaveLength(1);

  await act(() => getState().deleteSite("taos"));

  expect(getState().schedules).toEqual([]);
});
