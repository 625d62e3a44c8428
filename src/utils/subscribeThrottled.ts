interface Subscribable {
  subscribe(listener: () => void): () => void;
}

/**
 * Calls `listener` once, `intervalMs` after a change of `source`, for all changes in that interval.
 * Returns the unsubscribe function.
 */
export function subscribeThrottled(
  source: Subscribable,
  listener: () => void,
  intervalMs: number,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = source.subscribe(() => {
    timer ??= setTimeout(() => {
      timer = undefined;
      listener();
    }, intervalMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
