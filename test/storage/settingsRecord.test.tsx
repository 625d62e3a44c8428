import AsyncStorage from "@react-native-async-storage/async-storage";

import { SETTINGS_RECORD } from "@/storage/settingsRecord";
import { loadRecord } from "@/storage/storedRecord";

jest.mock("expo-localization", () => ({
  getLocales: () => [{ temperatureUnit: "fahrenheit" }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

const US_DEFAULTS = {
  isRedMode: false,
  units: "imperial",
  is24HourClock: false,
  isLockNoticeDismissed: false,
};

test("takes the defaults from the phone's locale", async () => {
  expect(await loadRecord(SETTINGS_RECORD)).toEqual(US_DEFAULTS);
});

test("falls back to the defaults when the stored JSON is truncated", async () => {
  await AsyncStorage.setItem("settings", '{"isRedMode": tr');

  expect(await loadRecord(SETTINGS_RECORD)).toEqual(US_DEFAULTS);
});

test("keeps the valid fields beside an invalid one", async () => {
  await AsyncStorage.setItem("settings", '{"isRedMode": true, "units": 7}');

  expect(await loadRecord(SETTINGS_RECORD)).toEqual({ ...US_DEFAULTS, isRedMode: true });
});
