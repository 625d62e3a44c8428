import { Scene, type Camera, type IUniform, type Texture } from "three";

import type { Viewport } from "@/astronomy/projection";

import { createScreenUniforms, type ScreenUniforms } from "./materials";
import { loadTexture } from "./textures";

export interface GlSceneListener {
  onRenderRequest(): void;
  onError(error: unknown): void;
}

/** What a `GlCanvas` draws. It holds no GL context, so it outlives the loss of one. */
export abstract class GlScene {
  readonly root: Scene = new Scene();
  readonly screenUniforms: ScreenUniforms = createScreenUniforms();
  abstract readonly renderCamera: Camera;
  private listener: GlSceneListener | null = null;
  /** Asset modules whose textures have not loaded yet. */
  private readonly pendingTextures = new Map<IUniform<Texture | null>, number>();

  /** Updates the scene before it is drawn. To animate, call `requestRender` from here. */
  abstract prepareFrame(viewport: Viewport, frameTimeMs: number): void;

  /** Called after a frame has been drawn. */
  finishFrame?(): void;

  /** Schedules one frame. Nothing is drawn without a request. */
  readonly requestRender = (): void => this.listener?.onRenderRequest();

  /** Replaces the canvas with an error message and a retry button. */
  readonly reportError = (error: unknown): void => this.listener?.onError(error);

  /** Returns a sampler uniform that is `null`, which samples as black, until the image has loaded. */
  createTextureUniform(assetModule: number): IUniform<Texture | null> {
    const uniform = { value: null };
    this.pendingTextures.set(uniform, assetModule);
    if (this.listener) this.loadPendingTexture(uniform, assetModule);
    return uniform;
  }

  /** Connects a render loop and loads the pending textures, including any that failed before. */
  setListener(listener: GlSceneListener | null): void {
    this.listener = listener;
    if (!listener) return;
    for (const [uniform, assetModule] of this.pendingTextures) {
      this.loadPendingTexture(uniform, assetModule);
    }
  }

  private loadPendingTexture(uniform: IUniform<Texture | null>, assetModule: number): void {
    loadTexture(assetModule).then((texture) => {
      if (!this.pendingTextures.delete(uniform)) return;
      uniform.value = texture;
      this.requestRender();
    }, this.reportError);
  }
}
