import type { Page } from "@playwright/test";

import type { AppDriver } from "./fixtures";
import { performDrag, performGesture } from "./touch";
import type { Scenario } from "../../dev/scenario";

export interface GlCounters {
  frameCount: number;
  maxDrawCallCount: number;
  hasDrawnStars: boolean;
  /** Storage of the textures that have not been deleted, with mipmaps. */
  textureBytes: number;
  maxTextureBytes: number;
  uploadedBytes: number;
  reactCommitCount: number;
  /** Script time of each animation frame callback that drew the sky. */
  frameDurationsMs: number[];
  /** When each frame that linked a shader or uploaded a texture had been rasterised. */
  loadingFrameEndsMs: number[];
}

/** Runs in the page before the app, and counts its WebGL calls and React commits. */
export function installCounters() {
  const counters = {
    frameCount: 0,
    maxDrawCallCount: 0,
    hasDrawnStars: false,
    textureBytes: 0,
    maxTextureBytes: 0,
    uploadedBytes: 0,
    pendingImageCount: 0,
    reactCommitCount: 0,
    frameDurationsMs: [],
    loadingFrameEndsMs: [],
  };
  const bytesByTexture = new Map();
  let boundTexture;
  let drawCallCount = 0;

  const countDrawCall = () => {
    counters.maxDrawCallCount = Math.max(counters.maxDrawCallCount, ++drawCallCount);
  };
  // Software GL rasterises a frame before the task that drew it ends.
  const recordLoadingFrame = () =>
    setTimeout(() => counters.loadingFrameEndsMs.push(performance.now()));
  const observers = {
    linkProgram: recordLoadingFrame,
    clear() {
      counters.frameCount++;
      drawCallCount = 0;
    },
    drawArrays(mode) {
      countDrawCall();
      counters.hasDrawnStars ||= mode === WebGL2RenderingContext.POINTS;
    },
    drawElements: countDrawCall,
    drawArraysInstanced: countDrawCall,
    drawElementsInstanced: countDrawCall,
    bindTexture: (_target, texture) => (boundTexture = texture),
    texStorage2D(_target, _levels, _format, width, height) {
      recordLoadingFrame();
      bytesByTexture.set(boundTexture, Math.round((width * height * 16) / 3));
      counters.textureBytes += bytesByTexture.get(boundTexture);
      counters.uploadedBytes += bytesByTexture.get(boundTexture);
      counters.maxTextureBytes = Math.max(counters.maxTextureBytes, counters.textureBytes);
    },
    deleteTexture: (texture) => (counters.textureBytes -= bytesByTexture.get(texture) ?? 0),
  };
  for (const [name, observe] of Object.entries(observers)) {
    const method = WebGL2RenderingContext.prototype[name];
    WebGL2RenderingContext.prototype[name] = function (...values) {
      observe(...values);
      return method.apply(this, values);
    };
  }

  const decodeImage = HTMLImageElement.prototype.decode;
  HTMLImageElement.prototype.decode = function () {
    counters.pendingImageCount++;
    return decodeImage.call(this).finally(() => counters.pendingImageCount--);
  };

  const requestFrame = window.requestAnimationFrame;
  window.requestAnimationFrame = (callback) =>
    requestFrame((timeMs) => {
      const { frameCount } = counters;
      const startMs = performance.now();
      callback(timeMs);
      if (counters.frameCount > frameCount)
        counters.frameDurationsMs.push(performance.now() - startMs);
    });

  globalThis.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: () => counters.reactCommitCount++,
  };
  globalThis.glCounters = counters;
}

export function readCounters(page: Page): Promise<GlCounters> {
  return page.evaluate(() => globalThis.glCounters);
}

/** Waits until the sky has been drawn and 45 animation frames pass with no redraw or image load. */
export async function waitUntilIdle(page: Page) {
  await page.evaluate(async () => {
    for (let idleFrameCount = 0; idleFrameCount < 45; idleFrameCount++) {
      const { frameCount } = globalThis.glCounters;
      await new Promise(requestAnimationFrame);
      const isBusy =
        globalThis.glCounters.frameCount > frameCount ||
        globalThis.glCounters.pendingImageCount > 0;
      if (frameCount === 0 || isBusy) idleFrameCount = 0;
    }
  });
}

export async function openSky(app: AppDriver, scenario: Scenario) {
  await app.page.addInitScript(installCounters);
  await app.launch(scenario);
  await app.openTab("Sky");
  await app.page.waitForFunction(() => globalThis.glCounters.hasDrawnStars);
  await waitUntilIdle(app.page);
}

/** Searches for `query`, picks the result titled `title` and waits for the flight to end. */
export async function flyToResult(app: AppDriver, query: string, title: string = query) {
  await app.pressButton("Search the sky");
  await app.typeText("Name or catalogue number", query);
  // A tap at coordinates could miss: the row moves when the results replace the suggestions.
  await app.page
    .getByRole("dialog")
    .getByText(title, { exact: true })
    .first()
    .dispatchEvent("click");
  await app.page.getByRole("heading", { name: title, exact: true }).last().waitFor();
  await waitUntilIdle(app.page);
}

export async function setClock(page: Page, isoTime: string) {
  await page.evaluate((time) => globalThis.devServices.clock.setNow(time), isoTime);
  await waitUntilIdle(page);
}

export async function getSkyCenter(page: Page) {
  const { width, height } = await page.getByRole("img", { name: /^The sky above/ }).boundingBox();
  return { x: width / 2, y: height / 2 };
}

/** Pinches about the centre of the sky, from one distance between the fingers to another. */
export async function pinchSky(page: Page, startSpan: number, endSpan: number) {
  const { x, y } = await getSkyCenter(page);
  const getPoints = (fraction) => {
    // Short steps activate the gesture and one long step ends it, because software GL is slow.
    const span = startSpan + (endSpan - startSpan) * (fraction < 1 ? fraction / 4 : 1);
    return [-0.5, 0.5].map((side) => ({ x: x + side * span, y }));
  };
  await performGesture(page, getPoints, 5);
  await waitUntilIdle(page);
}

export function loseContext(page: Page) {
  return page.evaluate(() =>
    document
      .querySelector("canvas")
      .getContext("webgl2")
      .getExtension("WEBGL_lose_context")
      .loseContext(),
  );
}

/** Drags from `start` and prints the script time of the frames that were drawn. */
export async function reportDragTiming(page: Page, viewName: string, start = { x: 60, y: 150 }) {
  const startIndex = (await readCounters(page)).frameDurationsMs.length;
  await performDrag(page, start, { x: 330, y: 400 }, 100);
  const { frameDurationsMs, maxDrawCallCount } = await readCounters(page);
  const durationsMs = frameDurationsMs.slice(startIndex).sort((a, b) => a - b);
  const formatPercentile = (fraction) =>
    durationsMs[Math.floor(durationsMs.length * fraction)].toFixed(1);
  console.log(
    `${viewName}: median ${formatPercentile(0.5)} ms, 95th percentile ${formatPercentile(0.95)} ms, ` +
      `${durationsMs.length} frames, at most ${maxDrawCallCount} draw calls`,
  );
}
