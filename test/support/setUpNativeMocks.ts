import "react-native-gesture-handler/jestSetup";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-sensors/build/ExpoLightSensor", () => ({}));
jest.mock("@react-native-community/datetimepicker", () => "DateTimePicker");
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));

// Jest has no layout, so FlashList is told that eight rows fill its viewport.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// sql.js decodes every text value, and Expo's polyfill is far slower than Node's decoder.
globalThis.TextDecoder = jest.requireActual("node:util").TextDecoder;

configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  // The app ranks and loads on timers, outside any act scope, and tests wait with `findBy` queries.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
});
