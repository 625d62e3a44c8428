import { convertEquatorialToVector } from "@/astronomy/frames";
import { createViewCuller } from "@/astronomy/viewCuller";

function createCircle(raDeg, radiusDeg) {
  return { direction: convertEquatorialToVector({ raDeg, decDeg: 0 }), radiusDeg };
}

const NEAR_ITEM = { ...createCircle(0, 0), maxFovDeg: 50 };
const FAINT_ITEM = { ...createCircle(1, 0), maxFovDeg: 5 };
const FAR_ITEM = { ...createCircle(90, 20), maxFovDeg: 50 };

describe("createViewCuller", () => {
  let listCandidates;

  beforeEach(() => {
    listCandidates = createViewCuller([FAINT_ITEM, FAR_ITEM, NEAR_ITEM]);
    listCandidates({ ...createCircle(0, 20), fovDeg: 20 });
  });

  it("omits items outside the view or too faint for its field", () => {
    expect(listCandidates({ ...createCircle(1, 20), fovDeg: 20 })).toEqual([NEAR_ITEM]);
  });

  it("appends fainter items after a zoom", () => {
    expect(listCandidates({ ...createCircle(0, 4), fovDeg: 4 })).toEqual([NEAR_ITEM, FAINT_ITEM]);
  });

  it("returns an item whose edge enters the view after a pan", () => {
    expect(listCandidates({ ...createCircle(55, 20), fovDeg: 20 })).toEqual([FAR_ITEM]);
  });

  it("lists the centred item at every step of a long pan in a narrow view", () => {
    const items = Array.from({ length: 40 }, (_, raDeg) => ({
      ...createCircle(raDeg, 0),
      maxFovDeg: 5,
    }));
    const listItems = createViewCuller(items);
    const missedItems = items.filter(
      (item) =>
        !listItems({ direction: item.direction, radiusDeg: 0.5, fovDeg: 0.5 }).includes(item),
    );
    expect(missedItems).toEqual([]);
  });
});
