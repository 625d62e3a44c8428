import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { AfterFirstFrame } from "@/renderer/AfterFirstFrame";
import type { SkyLayer } from "@/renderer/skyLayer";
import { SkySceneContext } from "@/renderer/useSkyLayer";

function renderInScene() {
  const layers = new Set<SkyLayer>();
  const scene = {
    addLayer: (layer) => void layers.add(layer),
    removeLayer: (layer) => void layers.delete(layer),
  };
  render(
    <SkySceneContext value={scene}>
      <AfterFirstFrame>
        <Text>child</Text>
      </AfterFirstFrame>
    </SkySceneContext>,
  );
  return { layers, drawFrame: () => act(() => layers.forEach((layer) => layer.update?.({}))) };
}

test("mounts no children before a frame is drawn", () => {
  renderInScene();

  expect(screen.queryByText("child")).not.toBeOnTheScreen();
});

test("mounts its children after the first frame", () => {
  const { drawFrame } = renderInScene();

  drawFrame();

  expect(screen.getByText("child")).toBeOnTheScreen();
});

test("removes its observer layer after the first frame", () => {
  const { layers, drawFrame } = renderInScene();

  drawFrame();

  expect(layers.size).toBe(0);
});
