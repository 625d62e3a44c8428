import { Asset } from "expo-asset";

/** An image in the form that this platform's `texSubImage2D` accepts. */
export interface TextureImage {
  width: number | null;
  height: number | null;
}

export interface TextureImageSource {
  /** `assetModule` is a bundled JPEG or PNG: expo-gl decodes no other format. */
  loadImage(assetModule: number): Promise<TextureImage>;
}

export function createDeviceTextureImageSource(): TextureImageSource {
  return {
    // expo-gl reads `localUri`, and only a file:// URI. In an Android release, `fromModule` reports a
    // drawable name there as downloaded. A new `Asset` has no such state, so it is copied to a file.
    loadImage: (assetModule) => new Asset(Asset.fromModule(assetModule)).downloadAsync(),
  };
}
