import { FadeIn } from "@/renderer/fadeIn";

function runFade(frameTimesMs: number[]) {
  const scene = { requestRender: jest.fn() };
  const fadeIn = new FadeIn(200);
  return { scene, opacities: frameTimesMs.map((timeMs) => fadeIn.advanceOpacity(scene, timeMs)) };
}

test("raises the opacity linearly from the first frame and clamps it at 1", () => {
  expect(runFade([5000, 5050, 5200, 9000]).opacities).toEqual([0, 0.25, 1, 1]);
});

test("requests frames only while the opacity is below 1", () => {
  expect(runFade([5000, 5050, 5200, 9000]).scene.requestRender).toHaveBeenCalledTimes(2);
});
