import { useSyncExternalStore } from "react";

import { MS_PER_MINUTE } from "@/utils/time";

import { useServices } from "./ServicesContext";

/**
 * Returns a value derived from the current time, truncated to the minute. The component renders
 * again only when that value changes.
 */
export function useClockValue<Value extends string | number | boolean | undefined>(
  selectValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.onTick, () =>
    selectValue(Math.floor(clock.getNowMs() / MS_PER_MINUTE) * MS_PER_MINUTE),
  );
}

/** Returns the current time, truncated to the minute. */
export function useNowMs(): number {
  return useClockValue((nowMs) => nowMs);
}
