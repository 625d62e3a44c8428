import { findSmartTelescope, searchEquipmentPresets } from "@/storage/equipmentPresets";

import { createRig, SEESTAR_S50_OPTICS } from "../support/rigs";

function searchNames(query, category?) {
  return searchEquipmentPresets(query, category).map((preset) => preset.name);
}

test.each([
  ["camera", 28],
  ["telescope", 28],
  ["smartTelescope", 10],
])("lists every %s under a unique name for an empty query", (category, expectedCount) => {
  expect(new Set(searchNames("", category)).size).toBe(expectedCount);
});

test("ignores case, spacing and hyphens", () => {
  expect(searchNames("skywatcher ESPRIT 100 ed")).toEqual(["Sky-Watcher Esprit 100ED"]);
});

test("matches words in any order", () => {
  expect(searchNames("2600mc zwo")).toEqual(["ZWO ASI2600MC Pro"]);
});

test("excludes matches of other categories", () => {
  expect(searchNames("seestar", "camera")).toEqual([]);
});

test("gives a Seestar its optics and a portrait sensor", () => {
  expect(searchEquipmentPresets("Seestar S50")).toEqual([
    {
      name: "ZWO Seestar S50",
      model: "Seestar S50",
      category: "smartTelescope",
      optics: { focalMm: 250, apertureMm: 50 },
      sensor: { sensorWpx: 1080, sensorHpx: 1920, pixelUm: 2.9 },
    },
  ]);
});

test("recognises a smart telescope under any rig name", () => {
  const rig = createRig({ ...SEESTAR_S50_OPTICS, name: "Balcony" });
  expect(findSmartTelescope(rig)?.model).toBe("Seestar S50");
});

test("does not take a preset telescope and camera for a smart telescope", () => {
  expect(findSmartTelescope(createRig())).toBeUndefined();
});
