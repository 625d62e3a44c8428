import { getCalendars } from "expo-localization";
import { AppState } from "react-native";

import { MS_PER_SECOND } from "@/utils/time";

const TICK_INTERVAL_MS = 10 * MS_PER_SECOND;

export interface Clock {
  getNowMs(): number;
  /** Returns the IANA time zone that the phone is set to. */
  getTimeZone(): string;
  /** Calls `listener` whenever the time may have advanced. Returns the unsubscribe function. */
  onTick(listener: () => void): () => void;
}

function readTimeZone(): string {
  return getCalendars()[0].timeZone ?? "UTC";
}

/** Returns the function that stops the ticks. */
function startTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  // Timers stop in the background, so the return to the foreground is a tick too.
  const subscription = AppState.addEventListener("change", onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** All listeners share one timer, so that every part of a screen advances in the same render. */
export function createDeviceClock(): Clock {
  const listeners = new Set<() => void>();
  let timeZone = readTimeZone();
  let stopTicks: () => void;

  function handleTick(): void {
    timeZone = readTimeZone();
    listeners.forEach((listener) => listener());
  }

  return {
    getNowMs: () => Date.now(),
    getTimeZone: () => timeZone,
    onTick(listener) {
      if (listeners.size === 0) stopTicks = startTicks(handleTick);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stopTicks();
      };
    },
  };
}
