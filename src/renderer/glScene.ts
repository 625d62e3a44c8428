import { Scene, Texture, type Camera, type IUniform } from "three";

import type { Viewport } from "@/astronomy/projection";
import type { TextureImageSource } from "@/services/textureImages";

import { createScreenUniforms, type ScreenUniforms } from "./materials";

export interface GlSceneHost {
  textureImages: TextureImageSource;
  onRenderRequest(): void;
  onError(error: unknown): void;
}

/** What a `GlCanvas` draws. It holds no GL context, so it outlives the loss of one. */
export abstract class GlScene {
  readonly root: Scene = new Scene();
  readonly screenUniforms: ScreenUniforms = createScreenUniforms();
  abstract readonly renderCamera: Camera;
  private host: GlSceneHost | null = null;
  /** Asset modules whose textures have not loaded yet. */
  private readonly pendingTextures = new Map<IUniform<Texture | null>, number>();

  /** Updates the scene before it is drawn. To animate, call `requestRender` from here. */
  abstract prepareFrame(viewport: Viewport, frameTimeMs: number): void;

  /** Called after a frame has been drawn. */
  finishFrame?(): void;

  /** Schedules one frame. Nothing is drawn without a request. */
  readonly requestRender = (): void => this.host?.onRenderRequest();

  /** Replaces the canvas with an error message and a retry button. */
  readonly reportError = (error: unknown): void => this.host?.onError(error);

  /** Loads a bundled image, with its top-left corner at (0, 0). A canvas must be drawing the scene. */
  async loadTexture(assetModule: number): Promise<Texture> {
    if (!this.host)
      throw new Error(`Cannot load assetModule ${assetModule}: the scene has no host`);
    const texture = new Texture(await this.host.textureImages.loadImage(assetModule));
    texture.flipY = false;
    texture.needsUpdate = true;
    return texture;
  }

  /** Returns a sampler uniform that is `null`, which samples as black, until the image has loaded. */
  createTextureUniform(assetModule: number): IUniform<Texture | null> {
    const uniform = { value: null };
    this.pendingTextures.set(uniform, assetModule);
    if (this.host) this.loadPendingTexture(uniform, assetModule);
    return uniform;
  }

  /** Connects a render loop and loads the pending textures, including any that failed before. */
  setHost(host: GlSceneHost | null): void {
    this.host = host;
    if (!host) return;
    for (const [uniform, assetModule] of this.pendingTextures) {
      this.loadPendingTexture(uniform, assetModule);
    }
  }

  private loadPendingTexture(uniform: IUniform<Texture | null>, assetModule: number): void {
    this.loadTexture(assetModule).then((texture) => {
      if (!this.pendingTextures.delete(uniform)) return;
      uniform.value = texture;
      this.requestRender();
    }, this.reportError);
  }
}
