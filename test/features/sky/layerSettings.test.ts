import { filterObjectsByCatalog, LAYER_SETTINGS_RECORD } from "@/features/sky/layerSettings";

const ANDROMEDA = { catalog: "M", designations: ["M 31", "NGC 224"] };
const HEART = { catalog: "IC", designations: ["IC 1805", "Sh2-190"] };
const HORSEHEAD = { catalog: "other", designations: ["B 33"] };

describe("filterObjectsByCatalog", () => {
  it("keeps an object by any of its designations", () => {
    expect(filterObjectsByCatalog([ANDROMEDA, HEART], ["NGC"])).toEqual([ANDROMEDA]);
  });

  it("returns nothing when every catalogue is off", () => {
    expect(filterObjectsByCatalog([ANDROMEDA, HORSEHEAD], [])).toEqual([]);
  });
});

describe("LAYER_SETTINGS_RECORD", () => {
  it("keeps the readable fields of a damaged record", () => {
    const layers = LAYER_SETTINGS_RECORD.schema.parse({ hasGround: false, hasMilkyWay: "?" });
    expect(layers).toMatchObject({ hasGround: false, hasMilkyWay: true });
  });
});
