import type { Clock } from "@/services/clock";

export interface FakeClock extends Clock {
  /** Stops the clock at an ISO 8601 instant, or follows the device again when given `null`. */
  setNow(instant: string | null): void;
  setTimeZone(tz: string): void;
}

/** Follows `deviceClock` until a time or a zone is set. */
export function createFakeClock(deviceClock: Clock): FakeClock {
  const listeners = new Set<() => void>();
  let fixedNowMs: number | null = null;
  let fixedTimeZone: string | null = null;

  return {
    getNowMs: () => fixedNowMs ?? deviceClock.getNowMs(),
    getTimeZone: () => fixedTimeZone ?? deviceClock.getTimeZone(),
    onTick(listener) {
      const unsubscribeFromDevice = deviceClock.onTick(listener);
      listeners.add(listener);
      return () => {
        unsubscribeFromDevice();
        listeners.delete(listener);
      };
    },
    setNow(instant) {
      fixedNowMs = instant === null ? null : Date.parse(instant);
      listeners.forEach((listener) => listener());
    },
    setTimeZone(tz) {
      fixedTimeZone = tz;
    },
  };
}
