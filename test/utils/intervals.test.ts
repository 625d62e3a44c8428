import {
  intersectIntervals,
  mergeIntervals,
  subtractIntervals,
  sumDurationHours,
  sumOverlapHours,
  touchesInstant,
} from "@/utils/intervals";
import { MS_PER_HOUR } from "@/utils/time";

function createIntervals(...hourPairs) {
  return hourPairs.map(([start, end]) => ({
    startMs: start * MS_PER_HOUR,
    endMs: end * MS_PER_HOUR,
  }));
}

const A = createIntervals([0, 4], [6, 10]);
const B = createIntervals([1, 2], [3, 7], [10, 12]);

describe("intervals", () => {
  it("intersects two lists without empty intervals where they only touch", () => {
    expect(intersectIntervals(A, B)).toEqual(createIntervals([1, 2], [3, 4], [6, 7]));
  });

  it("subtracts one list from another", () => {
    expect(subtractIntervals(A, B)).toEqual(createIntervals([0, 1], [2, 3], [7, 10]));
  });

  it("merges unsorted intervals that touch, overlap or nest", () => {
    expect(mergeIntervals(createIntervals([8, 9], [2, 6], [0, 2], [3, 4], [5, 7]))).toEqual(
      createIntervals([0, 7], [8, 9]),
    );
  });

  it("sums durations", () => {
    expect(sumDurationHours(B)).toBe(7);
  });

  it("sums the overlap of two lists", () => {
    expect(sumOverlapHours(A, B)).toBe(3);
  });

  it("touches the instants within and at the ends of each interval", () => {
    const hours = [-1, 0, 4, 5, 8, 10, 11].filter((hour) => touchesInstant(A, hour * MS_PER_HOUR));
    expect(hours).toEqual([0, 4, 8, 10]);
  });
});
