import { Camera, WebGLRenderer } from "three";

import { GlScene } from "@/renderer/glScene";
import { createRenderLoop } from "@/renderer/renderLoop";

jest.mock("react-native", () => ({ PixelRatio: { get: () => 2 } }));
jest.mock("three", () => ({
  ...jest.requireActual("three"),
  WebGLRenderer: jest.fn(() => ({
    debug: {},
    getPixelRatio: () => 2,
    setPixelRatio: jest.fn(),
    setViewport: jest.fn(),
    render: jest.fn(),
  })),
}));
jest.useFakeTimers();
globalThis.requestAnimationFrame = (callback) => setTimeout(callback, 16);

class EmptyScene extends GlScene {
  renderCamera = new Camera();
  prepareFrame = jest.fn();
}

function createContext(version) {
  return { isContextLost: () => false, getParameter: () => version, endFrameEXP: jest.fn() };
}

function resumeUntilIdle(loop, height) {
  loop.resume({ viewport: { width: 390, height }, isRedMode: false });
  jest.runAllTimers();
}

beforeEach(() => jest.clearAllMocks());

describe("createRenderLoop", () => {
  it("draws three frames after a resize", () => {
    const gl = createContext("WebGL 2.0");
    const loop = createRenderLoop(gl, new EmptyScene(), {}, jest.fn());
    resumeUntilIdle(loop, 500);
    gl.endFrameEXP.mockClear();

    resumeUntilIdle(loop, 700);

    expect(gl.endFrameEXP).toHaveBeenCalledTimes(3);
  });

  it("creates no renderer on a context that Android has destroyed", () => {
    const loop = createRenderLoop(createContext(undefined), new EmptyScene(), {}, jest.fn());
    resumeUntilIdle(loop, 500);
    expect(WebGLRenderer).not.toHaveBeenCalled();
  });
});
