import { Asset } from "expo-asset";
import { Texture } from "three";

/** Loads a bundled JPEG or PNG. Texture coordinate (0, 0) is the image's top-left corner. */
export async function loadTexture(assetModule: number): Promise<Texture> {
  // In an Android release, `fromModule` reports a drawable name as already downloaded, but expo-gl
  // reads only file:// URIs. A new `Asset` has no such state, so it is copied to a file.
  const asset = await new Asset(Asset.fromModule(assetModule)).downloadAsync();
  // three.js passes the image unchanged to `texSubImage2D`, where expo-gl decodes its `localUri`.
  const texture = new Texture(asset);
  texture.flipY = false;
  texture.needsUpdate = true;
  return texture;
}
