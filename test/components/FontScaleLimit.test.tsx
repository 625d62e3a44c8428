import { renderHook, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { FontScaleLimit, useMaxFontScale } from "@/components/FontScaleLimit";

import { createProject } from "../support/projects";
import { openTab, pressButton, renderApp } from "../support/renderApp";

function setWindowWidth(width: number) {
  Dimensions.set({ window: { ...Dimensions.get("window"), width } });
}

test.each([
  [320, 1],
  [400, 1.25],
  [800, 1.5],
])("limits body text on a %d-point screen to a scale of %d", (width, expectedScale) => {
  setWindowWidth(width);

  const { result } = renderHook(() => useMaxFontScale("body"), { wrapper: FontScaleLimit });

  expect(result.current).toBe(expectedScale);
});

test("gives a title a lower maximum scale than body text", () => {
  const { result } = renderHook(() => [useMaxFontScale("title"), useMaxFontScale("body")]);

  expect(result.current).toEqual([1.15, 1.5]);
});

test("does not limit a sheet that a limited toolbar opens", async () => {
  setWindowWidth(320);
  await renderApp({ rows: { projects: [createProject()] } });
  await openTab("Plan");
  await pressButton(/0 of 10 h/);
  expect(screen.getByText("Mark finished")).toHaveProp("maxFontSizeMultiplier", 1);

  await pressButton("Log a night");

  expect(screen.getByText("Evening of")).toHaveProp("maxFontSizeMultiplier", 1.5);
});
