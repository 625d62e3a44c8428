import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { Gesture } from "react-native-gesture-handler";

import { GlCanvas } from "@/renderer/GlCanvas";
import { createRenderLoop } from "@/renderer/renderLoop";
import { ServicesContext } from "@/state/ServicesContext";

jest.mock("expo-gl", () => ({ GLView: "GLView" }));
jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.mock("@/renderer/renderLoop", () => ({ createRenderLoop: jest.fn() }));
jest.mock("@/state/SettingsContext", () => ({ useSettings: () => ({ settings: {} }) }));

/** Mounts a canvas that has a context and a size, and returns its render loop. */
function renderCanvas(props = {}) {
  const loop = { resume: jest.fn(), pause: jest.fn(), dispose: jest.fn() };
  createRenderLoop.mockReturnValue(loop);
  AppState.currentState = "active";
  render(
    <ServicesContext value={{}}>
      <GlCanvas scene={{}} label="Scene" gesture={Gesture.Tap()} {...props} />
    </ServicesContext>,
  );
  const glView = screen.UNSAFE_getByType("GLView");
  fireEvent(glView, "contextCreate", {});
  fireEvent(glView, "layout", { nativeEvent: { layout: { width: 390, height: 700 } } });
  return loop;
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
}

beforeEach(() => jest.clearAllMocks());

describe("GlCanvas", () => {
  it("pauses when the app becomes inactive", () => {
    const loop = renderCanvas();
    setAppState("inactive");
    expect(loop.pause).toHaveBeenCalledTimes(1);
  });

  it("resumes when the app is active again", () => {
    const loop = renderCanvas();
    setAppState("inactive");
    setAppState("active");
    expect(loop.resume).toHaveBeenCalledTimes(2);
  });

  it("reports a rendering error through onFailureChange", () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
    const onFailureChange = jest.fn();
    renderCanvas({ onFailureChange });
    const reportError = createRenderLoop.mock.lastCall.at(-1);

    act(() => reportError(new Error("The GL context was lost")));

    expect(onFailureChange).toHaveBeenLastCalledWith(true);
  });
});
