export class TimeoutError extends Error {}

/** Aborts `task` and rejects with a `TimeoutError` after `timeoutMs`, even if `task` never settles. */
export function runWithTimeout<Result>(
  task: (signal: AbortSignal) => Promise<Result>,
  timeoutMs: number,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timer = setTimeout(() => {
      reject(new TimeoutError(`Task timed out after ${timeoutMs} ms`));
      controller.abort();
    }, timeoutMs);
    task(controller.signal)
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
