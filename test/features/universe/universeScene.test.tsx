import { Vector3 } from "three";

import { mapObjects } from "@/astronomy/universeMap";
import { OrbitCamera } from "@/features/universe/orbitCamera";
import { countObjectsInScale, SCALES } from "@/features/universe/scales";
import { UniverseScene } from "@/features/universe/universeScene";
import atlas from "@assets/textures/landmark-atlas.json";

import { loadCatalog } from "../../support/loadCatalog";

const VIEWPORT = { width: 390, height: 844 };
const STAGE = { x: 0, y: 100, width: 390, height: 560 };
const [NEARBY, MILKY_WAY, GALAXIES] = SCALES;

let objects;

beforeAll(async () => {
  objects = mapObjects(await loadCatalog());
});

/** Returns the id of the object that a tap selects `offsetY` below where the shaders draw `dsoId`. */
function tapObject(dsoId, scale, offsetY = 0) {
  const scene = new UniverseScene(new OrbitCamera({ ...scale, longitudeDeg: 200 }), objects);
  scene.setStage(STAGE);
  scene.prepareFrame(VIEWPORT, 0);
  const { position } = objects.find(({ dso }) => dso.id === dsoId);
  const { x, y } = new Vector3().copy(position).project(scene.renderCamera);
  const point = { x: ((1 + x) * VIEWPORT.width) / 2, y: ((1 - y) * VIEWPORT.height) / 2 + offsetY };
  return scene.findObject(point)?.id;
}

it.each([
  ["M 45", NEARBY],
  ["NGC 2237", MILKY_WAY],
  ["M 31", GALAXIES],
])("selects %s by its photograph", (dsoId, scale) => {
  expect(tapObject(dsoId, scale)).toBe(dsoId);
});

it("selects an object by the label below its photograph", () => {
  expect(tapObject("M 45", NEARBY, 34)).toBe("M 45");
});

it("selects an unlabelled object by its symbol", () => {
  expect(tapObject("M 79", MILKY_WAY)).toBe("M 79");
});

it("does not select a background object of another scale", () => {
  expect(tapObject("NGC 253", NEARBY)).not.toBe("NGC 253");
});

it("has a featured object with a distance for every tile of the atlas", () => {
  const featuredIds = objects.filter(({ dso }) => dso.isFeatured).map(({ dso }) => dso.id);

  expect(atlas.dsoIds.filter((dsoId) => !featuredIds.includes(dsoId))).toEqual([]);
});

it("includes every mapped object in the outermost scale", () => {
  expect(countObjectsInScale(objects, GALAXIES)).toBe(objects.length);
});
