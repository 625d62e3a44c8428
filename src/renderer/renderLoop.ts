import type { ExpoWebGLRenderingContext } from "expo-gl";
import { PixelRatio } from "react-native";
import { WebGLRenderer } from "three";

import type { Viewport } from "@/astronomy/projection";
import type { TextureImageSource } from "@/services/textureImages";

import type { GlScene } from "./glScene";
import { disposeResources } from "./materials";

export interface RenderSettings {
  viewport: Viewport;
  isRedMode: boolean;
}

export interface RenderLoop {
  /** Draws the scene, and then one frame per request of the scene until `pause`. */
  resume(settings: RenderSettings): void;
  pause(): void;
  dispose(): void;
}

/** expo-gl resizes its buffers asynchronously and sends no event, so one frame could be lost. */
const RESUME_FRAME_COUNT = 3;

/** A phone has no canvas element. This has the members of one that `WebGLRenderer` uses. */
function createCanvasAdapter(gl: ExpoWebGLRenderingContext): HTMLCanvasElement {
  const canvas: Partial<Record<keyof HTMLCanvasElement, unknown>> = {
    width: gl.drawingBufferWidth,
    height: gl.drawingBufferHeight,
    addEventListener: () => undefined,
    removeEventListener: () => undefined,
    getContext: () => gl,
  };
  return canvas as HTMLCanvasElement;
}

function createRenderer(gl: ExpoWebGLRenderingContext): WebGLRenderer {
  const renderer = new WebGLRenderer({ canvas: createCanvasAdapter(gl), alpha: true });
  renderer.setPixelRatio(PixelRatio.get());
  renderer.debug.onShaderError = (_, program, vertexShader, fragmentShader) => {
    const shaderLogs = [vertexShader, fragmentShader].map((shader) => gl.getShaderInfoLog(shader));
    throw new Error(
      `Shader failed to link: ${gl.getProgramInfoLog(program)} ${shaderLogs.join(" ")}`,
    );
  };
  return renderer;
}

export function createRenderLoop(
  gl: ExpoWebGLRenderingContext,
  scene: GlScene,
  textureImages: TextureImageSource,
  onError: (error: unknown) => void,
): RenderLoop {
  let renderer: WebGLRenderer | null = null;
  let settings: RenderSettings | null = null;
  let frameRequestId: number | null = null;
  let frameCountSinceResume = 0;

  function drawFrame({ viewport, isRedMode }: RenderSettings, frameTimeMs: number): void {
    if (gl.isContextLost()) throw new Error("The GL context was lost");
    // A context that Android has destroyed is not reported as lost, but its queries return undefined.
    if (!renderer && gl.getParameter(gl.VERSION) === undefined) return;
    renderer ??= createRenderer(gl);
    scene.screenUniforms.uViewport.value.set(viewport.width, viewport.height);
    scene.screenUniforms.uPixelRatio.value = renderer.getPixelRatio();
    scene.screenUniforms.uRedMode.value = Number(isRedMode);
    scene.prepareFrame(viewport, frameTimeMs);
    // expo-gl does not update `drawingBufferWidth` after a resize, so the layout gives the size.
    renderer.setViewport(0, 0, viewport.width, viewport.height);
    renderer.render(scene.root, scene.renderCamera);
    scene.finishFrame?.();
    gl.endFrameEXP();
    frameCountSinceResume++;
    if (frameCountSinceResume < RESUME_FRAME_COUNT) scheduleFrame();
  }

  function scheduleFrame(): void {
    if (!settings || frameRequestId !== null) return;
    frameRequestId = requestAnimationFrame((frameTimeMs) => {
      frameRequestId = null;
      try {
        if (settings) drawFrame(settings, frameTimeMs);
      } catch (error) {
        pauseLoop();
        onError(error);
      }
    });
  }

  function pauseLoop(): void {
    if (frameRequestId !== null) cancelAnimationFrame(frameRequestId);
    frameRequestId = null;
    settings = null;
  }

  scene.setHost({ textureImages, onRenderRequest: scheduleFrame, onError });
  return {
    resume(nextSettings) {
      settings = nextSettings;
      frameCountSinceResume = 0;
      scheduleFrame();
    },
    pause: pauseLoop,
    dispose() {
      pauseLoop();
      scene.setHost(null);
      disposeResources(scene.root);
      renderer?.dispose();
    },
  };
}
