import { Color } from "three";

import { createScreenUniforms } from "@/renderer/materials";
import { SpriteBatch } from "@/renderer/spriteBatch";

function createBatchWithSprite(opacity) {
  const batch = new SpriteBatch(createScreenUniforms(), 1, { fragmentShader: "" });
  batch.add({
    x: 0,
    y: 0,
    halfWidth: 1,
    halfHeight: 1,
    color: new Color(),
    opacity,
    parameters: [],
  });
  return batch;
}

test("a batch with a sprite is drawn", () => {
  expect(createBatchWithSprite(0.1).mesh.visible).toBe(true);
});

test("a batch of transparent sprites is not drawn", () => {
  expect(createBatchWithSprite(0).mesh.visible).toBe(false);
});

test("a cleared batch is not drawn", () => {
  const batch = createBatchWithSprite(1);
  batch.clear();
  expect(batch.mesh.visible).toBe(false);
});
