import { useCallback, useEffect, useState } from "react";

export type AsyncTask<Value> = (signal: AbortSignal) => Promise<Value>;

export interface AsyncResult<Value> {
  /** The result of the current task; never that of an earlier one. */
  value: Value | undefined;
  /** The most recent result, which an earlier task may have produced. */
  latestValue: Value | undefined;
  error: unknown;
  isPending: boolean;
  retryTask(): void;
}

interface Settlement<Value> {
  task?: AsyncTask<Value>;
  value?: Value;
  error?: unknown;
}

/**
 * Runs `task` whenever its identity changes, so memoise it. The previous run is aborted and its
 * outcome ignored. A `null` task runs nothing.
 */
export function useAsyncResult<Value>(task: AsyncTask<Value> | null): AsyncResult<Value> {
  const [settlement, setSettlement] = useState<Settlement<Value>>({});
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!task) return;
    const controller = new AbortController();
    const { signal } = controller;
    task(signal).then(
      (value) => {
        if (!signal.aborted) setSettlement({ task, value });
      },
      (error: unknown) => {
        if (!signal.aborted) setSettlement({ task, error });
      },
    );
    return () => controller.abort();
  }, [task, retryCount]);

  const retryTask = useCallback(() => {
    setSettlement(({ value }) => ({ value }));
    setRetryCount((count) => count + 1);
  }, []);

  const isCurrent = settlement.task === task;
  return {
    value: isCurrent ? settlement.value : undefined,
    latestValue: settlement.value,
    error: isCurrent ? settlement.error : undefined,
    isPending: task !== null && !isCurrent,
    retryTask,
  };
}

/** Like `useAsyncResult`, for data without which nothing can render: a failure goes to the error boundary. */
export function useRequiredAsyncResult<Value>(task: AsyncTask<Value> | null): AsyncResult<Value> {
  const result = useAsyncResult(task);
  if (result.error) throw result.error;
  return result;
}
