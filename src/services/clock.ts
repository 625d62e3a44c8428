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

export function createDeviceClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    getTimeZone: () => getCalendars()[0].timeZone ?? "UTC",
    onTick(listener) {
      const timer = setInterval(listener, TICK_INTERVAL_MS);
      // Timers stop in the background, so the return to the foreground is a tick too.
      const subscription = AppState.addEventListener("change", listener);
      return () => {
        clearInterval(timer);
        subscription.remove();
      };
    },
  };
}
