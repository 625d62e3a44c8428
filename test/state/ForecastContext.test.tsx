import { act } from "@testing-library/react-native";

import { useForecast } from "@/state/ForecastContext";
import { useNight } from "@/state/NightContext";
import { useSites } from "@/state/SitesContext";

import { createTestServices } from "../support/renderApp";
import { renderScreen } from "../support/renderScreen";
import { createSite } from "../support/sites";

const SITES = [createSite(), createSite({ id: "taos", lat: 36.4, isActive: false })];

function useObservedState() {
  return { ...useForecast(), ...useNight(), ...useSites() };
}

async function renderObserver() {
  const services = await createTestServices({ rows: { sites: SITES } });
  const fetchForecast = jest.spyOn(services.forecast, "fetchForecast");
  const recordState = jest.fn<void, [ReturnType<typeof useObservedState>]>();
  await renderScreen(function StateObserver() {
    recordState(useObservedState());
    return null;
  }, services);
  const listStates = () => recordState.mock.calls.flat();
  return { ...services, fetchForecast, listStates, getState: () => listStates().slice(-1)[0] };
}

test("keeps the identity of scoringHours through a failed refresh", async () => {
  const { forecast, clock, getState } = await renderObserver();
  const expectedHours = getState().scoringHours;
  forecast.setState("offline");

  await act(async () => clock.setNow("2027-10-08T16:59:00-06:00"));

  expect(getState().hasFailed).toBe(true);
  expect(getState().scoringHours).toBe(expectedHours);
  expect(expectedHours).toHaveLength(71);
});

test("removes hours from scoringHours, but not from hours, at 24 h", async () => {
  const { forecast, clock, getState } = await renderObserver();
  forecast.setState("offline");

  await act(async () => clock.setNow("2027-10-08T17:00:00-06:00"));

  expect(getState().scoringHours).toEqual([]);
  expect(getState().hours).toHaveLength(71);
});

test("requests the week when a later night is selected", async () => {
  const { fetchForecast, getState } = await renderObserver();

  await act(async () => getState().selectDate("2027-10-10"));

  expect(fetchForecast).toHaveBeenLastCalledWith(SITES[0], 8);
});

test("requests the week until its last consumer is removed", async () => {
  const { fetchForecast, getState } = await renderObserver();
  await act(async () => {
    const removeFirstConsumer = getState().addWeekConsumer();
    getState().addWeekConsumer();
    removeFirstConsumer();
  });

  await act(() => getState().refreshForecast());

  expect(fetchForecast).toHaveBeenLastCalledWith(SITES[0], 8);
});

test("never renders one site's hours under another while responses are slow", async () => {
  const { forecast, getState, listStates } = await renderObserver();
  forecast.setDelayMs(50);
  await act(async () => void getState().refreshForecast());

  await act(() => getState().activateSite("taos"));
  await act(() => getState().refreshForecast());

  const foreignHours = listStates().flatMap(({ hours, activeSite }) =>
    hours.filter(({ siteId }) => siteId !== activeSite?.id),
  );
  expect(foreignHours).toEqual([]);
  expect(getState().hours[0].siteId).toBe("taos");
});

test("does not credit cached sample hours to the live source", async () => {
  const { forecast, fetchForecast, getState } = await renderObserver();
  fetchForecast.mockRejectedValue(new Error("Network request failed"));
  forecast.setState("live");

  await act(() => getState().refreshForecast());

  expect(getState().attribution).toMatchObject({ prefix: "Sample weather,", url: null });
});
