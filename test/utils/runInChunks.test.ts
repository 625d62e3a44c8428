import { isAbortError, runInChunks } from "@/utils/runInChunks";

const ITEMS = Array.from({ length: 1000 }, (_, index) => index);

/** Returns a batch function that advances a fake clock by `itemDurationMs` per item. */
function createTimedProcessor(itemDurationMs) {
  let nowMs = 0;
  jest.spyOn(performance, "now").mockImplementation(() => nowMs);
  return jest.fn((batch) => {
    nowMs += batch.length * itemDurationMs;
    return batch;
  });
}

afterEach(() => jest.restoreAllMocks());

describe("runInChunks", () => {
  it("concatenates the results of all batches in order", async () => {
    const filterEven = (batch) => batch.filter((item) => item % 2 === 0);
    expect(await runInChunks(ITEMS, filterEven)).toEqual(filterEven(ITEMS));
  });

  it("does no work in the caller's task", async () => {
    const processBatch = createTimedProcessor(0);
    const result = runInChunks(ITEMS, processBatch);
    expect(processBatch).not.toHaveBeenCalled();
    await result;
  });

  it.each([0.02, 3, 7])(
    "keeps each chunk within 8 ms when an item takes %d ms",
    async (itemDurationMs) => {
      const chunkEndsMs = [0];
      await runInChunks(ITEMS.slice(0, 500), createTimedProcessor(itemDurationMs), {
        onProgress: () => chunkEndsMs.push(performance.now()),
      });
      const durationsMs = chunkEndsMs.slice(1).map((endMs, index) => endMs - chunkEndsMs[index]);
      expect(Math.max(...durationsMs)).toBeLessThanOrEqual(8);
    },
  );

  it("reports the completed fraction after each chunk", async () => {
    const onProgress = jest.fn();
    await runInChunks(ITEMS.slice(0, 4), createTimedProcessor(20), { onProgress });
    expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
  });

  it("stops with an abort error when the signal aborts between chunks", async () => {
    const controller = new AbortController();
    const processBatch = createTimedProcessor(20);
    const result = runInChunks(ITEMS, processBatch, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    expect(await result.catch(isAbortError)).toBe(true);
    expect(processBatch).toHaveBeenCalledTimes(1);
  });

  it("rejects with the error that a batch throws", async () => {
    const error = new Error("batch failed");
    const result = runInChunks(ITEMS, () => {
      throw error;
    });
    await expect(result).rejects.toBe(error);
  });
});
