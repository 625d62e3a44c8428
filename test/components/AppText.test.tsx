import { render, screen } from "@testing-library/react-native";
import { PixelRatio, Platform } from "react-native";

import { AppText } from "@/components/AppText";

jest.mock("@/state/SettingsContext", () => ({ useSettings: () => ({ settings: {} }) }));

test("halves the line height on Android alone at twice the maximum font scale", () => {
  jest.spyOn(PixelRatio, "getFontScale").mockReturnValue(3);

  render(<AppText>Clear</AppText>);

  expect(screen.getByText("Clear")).toHaveStyle({
    lineHeight: Platform.OS === "android" ? 11 : 22,
  });
});
