import type { GlScene } from "./glScene";

/** An opacity that rises from 0 to 1, starting with the first frame that reads it. */
export class FadeIn {
  private startMs: number | undefined;

  constructor(private readonly durationMs: number) {}

  /** Returns the opacity at `frameTimeMs`, and requests another frame of `scene` until it is 1. */
  advanceOpacity(scene: GlScene, frameTimeMs: number): number {
    this.startMs ??= frameTimeMs;
    const opacity = Math.min((frameTimeMs - this.startMs) / this.durationMs, 1);
    if (opacity < 1) scene.requestRender();
    return opacity;
  }
}
