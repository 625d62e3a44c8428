import fc from "fast-check";

import { placeLabels } from "@/astronomy/labelPlacement";

const VIEWPORT = { width: 400, height: 800 };

function createRequest(overrides = {}) {
  return {
    anchor: { x: 200, y: 400 },
    width: 80,
    height: 15,
    markRadius: 5,
    priority: 0,
    ...overrides,
  };
}

function computeOverlapArea(a, b) {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(width, 0) * Math.max(height, 0);
}

describe("placeLabels", () => {
  it("keeps the higher priority of two labels that need the same position", () => {
    const requests = [1, 2].map((priority) => createRequest({ priority, markRadius: 0 }));
    expect(placeLabels(requests, VIEWPORT, [], 10)).toMatchObject([{ request: { priority: 2 } }]);
  });

  it("moves a label to the left of a mark at the right edge", () => {
    const request = createRequest({ anchor: { x: 390, y: 400 } });
    expect(placeLabels([request], VIEWPORT, [], 10)[0].side).toBe("left");
  });

  it("keeps the preferred side while it is free", () => {
    const request = createRequest({ preferredSide: "above" });
    expect(placeLabels([request], VIEWPORT, [], 10)[0].side).toBe("above");
  });

  it("places the label of a large outline inside it, whatever its previous side", () => {
    const request = createRequest({ isOutline: true, markRadius: 60, preferredSide: "right" });
    const [{ rect }] = placeLabels([request], VIEWPORT, [], 10);
    expect(rect).toEqual({ x: 160, y: 422.5, width: 80, height: 15 });
  });

  it("places the label of a thin horizontal outline just below it", () => {
    const request = createRequest({ isOutline: true, markRadius: 120, outlineHalfHeight: 10 });
    expect(placeLabels([request], VIEWPORT, [], 10)[0].rect.y).toBe(414);
  });

  it("places the label of a large disc outside it", () => {
    const [{ rect }] = placeLabels([createRequest({ markRadius: 60 })], VIEWPORT, [], 10);
    expect(rect.x).toBeGreaterThan(260);
  });

  it("moves a label off the large outline of a neighbour", () => {
    const neighbor = createRequest({ anchor: { x: 260, y: 400 }, isOutline: true, markRadius: 50 });
    const requests = [createRequest({ priority: 1 }), neighbor];
    expect(placeLabels(requests, VIEWPORT, [], 10)[0].side).toBe("left");
  });

  it("turns a label away from the centre of an outline that contains its mark", () => {
    const galaxy = createRequest({ anchor: { x: 240, y: 400 }, isOutline: true, markRadius: 150 });
    const requests = [createRequest({ priority: 1 }), galaxy];
    expect(placeLabels(requests, VIEWPORT, [], 10)[0].side).toBe("left");
  });

  it("never overlaps another label or an obstacle", () => {
    const obstacle = { x: 0, y: 600, width: 400, height: 200 };
    const anchors = fc.array(fc.record({ x: fc.nat(400), y: fc.nat(800) }), { minLength: 60 });
    const property = fc.property(anchors, (points) => {
      const requests = points.map((anchor) => createRequest({ anchor }));
      const rects = [
        obstacle,
        ...placeLabels(requests, VIEWPORT, [obstacle], 100).map(({ rect }) => rect),
      ];
      const areas = rects.flatMap((a, index) =>
        rects.slice(0, index).map((b) => computeOverlapArea(a, b)),
      );
      expect(Math.max(...areas)).toBe(0);
    });
    fc.assert(property, { seed: 1, numRuns: 20 });
  });
});
