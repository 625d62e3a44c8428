/** Half of a 60 Hz frame, which leaves the other half for touches and rendering. */
const CHUNK_DURATION_MS = 8;
/** A batch that takes less than this doubles the size of the next. */
const MIN_BATCH_DURATION_MS = 0.5;
const DEFAULT_MAX_BATCH_SIZE = 128;

export interface ChunkOptions {
  /** Aborting it rejects the promise with an error that `isAbortError` accepts. */
  signal?: AbortSignal;
  /** Receives the completed fraction, 0 to 1, after each chunk. */
  onProgress?: (fraction: number) => void;
  /** Bounds the overrun of a chunk when cheap items are followed by costly ones. */
  maxBatchSize?: number;
}

class AbortError extends Error {
  override name = "AbortError";
}

export function isAbortError(error: unknown): boolean {
  return error instanceof AbortError;
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Passes `items` to `processBatch` in consecutive batches. Each chunk of about 8 ms, the first
 * included, runs in a task of its own.
 */
export async function forEachInChunks<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => void,
  { signal, onProgress, maxBatchSize = DEFAULT_MAX_BATCH_SIZE }: ChunkOptions = {},
): Promise<void> {
  let processedCount = 0;
  let batchSize = 1;
  while (processedCount < items.length) {
    await yieldToEventLoop();
    if (signal?.aborted) {
      throw new AbortError(`Aborted after ${processedCount} of ${items.length} items`);
    }
    const deadlineMs = performance.now() + CHUNK_DURATION_MS;
    let batchDurationMs: number;
    do {
      const batchStartMs = performance.now();
      const batch = items.slice(processedCount, processedCount + batchSize);
      processBatch(batch);
      processedCount += batch.length;
      batchDurationMs = performance.now() - batchStartMs;
      if (batchDurationMs < MIN_BATCH_DURATION_MS)
        batchSize = Math.min(batchSize * 2, maxBatchSize);
    } while (processedCount < items.length && performance.now() + batchDurationMs < deadlineMs);
    onProgress?.(processedCount / items.length);
  }
}

/** Like `forEachInChunks`, and concatenates the results of `processBatch`. */
export async function runInChunks<Item, Result>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => readonly Result[],
  options?: ChunkOptions,
): Promise<Result[]> {
  const results: Result[] = [];
  await forEachInChunks(items, (batch) => results.push(...processBatch(batch)), options);
  return results;
}
