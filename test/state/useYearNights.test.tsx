import { act, renderHook, waitFor } from "@testing-library/react-native";

import * as nightModule from "@/astronomy/night";
import { useActiveSite, useNight } from "@/state/NightContext";
import { useYearNights, useYearNightsProgress } from "@/state/useYearNights";

import { createSite } from "../support/sites";

jest.mock("@/state/NightContext", () => ({ useActiveSite: jest.fn(), useNight: jest.fn() }));

/** The cache outlives a test, so each test uses a latitude of its own. */
function setSiteLatitude(lat) {
  useActiveSite.mockReturnValue({ site: createSite({ lat }) });
  useNight.mockReturnValue({ tonightDate: "2027-10-07" });
}

async function renderCompletedHook() {
  const hook = renderHook(useYearNights);
  await waitFor(() => expect(hook.result.current.nights).toHaveLength(365));
  return hook;
}

test("reports intermediate progress", async () => {
  setSiteLatitude(10);
  const fractions = [];

  renderHook(() => fractions.push(useYearNightsProgress()));

  await waitFor(() => expect(fractions.at(-1)).toBe(1));
  expect(fractions.some((fraction) => fraction > 0 && fraction < 1)).toBe(true);
});

test("returns the cached nights on a later caller's first render", async () => {
  setSiteLatitude(20);
  const { result, unmount } = await renderCompletedHook();
  const { nights } = result.current;
  unmount();

  expect(renderHook(useYearNights).result.current.nights).toBe(nights);
});

test("does not return the nights of the previous site", async () => {
  setSiteLatitude(30);
  const { result, rerender } = await renderCompletedHook();

  setSiteLatitude(31);
  rerender();

  expect(result.current.nights).toBeUndefined();
});

test("keeps a site's nights while a caller reads those of one other site", async () => {
  setSiteLatitude(35);
  const { nights } = (await renderCompletedHook()).result.current;
  setSiteLatitude(36);
  renderHook(useYearNights).unmount();

  setSiteLatitude(35);

  expect(renderHook(useYearNights).result.current.nights).toBe(nights);
});

test("cancels the computation when the last caller unmounts", async () => {
  setSiteLatitude(40);
  const computeNight = jest.spyOn(nightModule, "computeNight");

  renderHook(useYearNights).unmount();
  await act(() => new Promise((resolve) => setTimeout(resolve, 20)));
  await renderCompletedHook();

  expect(computeNight).toHaveBeenCalledTimes(365);
});
