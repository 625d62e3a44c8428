import { act, screen } from "@testing-library/react-native";

import { BOULDER_DECLINATION_DEG, MOONLIT_EVENING } from "./pointingScenario";
import { openTab, pressButton, renderApp } from "./renderApp";

/** Long enough for the fake device to complete any turn, and for the filter to find north. */
const SETTLE_MS = 2000;

/** Advances the fake timers that drive the fake sensors. */
export function runSensors(durationMs = SETTLE_MS) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Presses the button that starts the sensors. Timers are fake from then on, until the test ends. */
export async function startSensors(buttonName) {
  await screen.findByRole("button", { name: buttonName });
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate", "queueMicrotask"] });
  await pressButton(buttonName);
  await runSensors();
}

afterEach(() => {
  jest.useRealTimers();
});

export async function openPointMode(scenario = {}) {
  const services = await renderApp({ now: MOONLIT_EVENING.now, ...scenario });
  await openTab("Sky");
  await startSensors("Point mode");
  return services;
}

/** Turns the fake device to a true azimuth and altitude. */
export async function turnDevice({ motion }, { azDeg, altDeg }) {
  motion.setDirection({ azDeg: azDeg - BOULDER_DECLINATION_DEG, altDeg });
  await runSensors();
}
