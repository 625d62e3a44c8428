import { Asset } from "expo-asset";

import type { TextureImageSource } from "@/services/textureImages";

/** In a browser, expo-gl uploads an `Asset` without waiting for it, so this decodes it first. */
export function createBrowserTextureImageSource(): TextureImageSource {
  return {
    async loadImage(assetModule) {
      const image = new Image();
      image.src = Asset.fromModule(assetModule).uri;
      await image.decode();
      return image;
    },
  };
}
