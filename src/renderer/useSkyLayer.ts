import { createContext, useContext, useEffect } from "react";

import type { SkyLayer } from "./skyLayer";
import type { SkyScene } from "./skyScene";

export const SkySceneContext = createContext<SkyScene | null>(null);

/**
 * Adds a layer to the enclosing `SkyView`, and rebuilds it whenever `createLayer` changes, so memoise
 * it. `createLayer` returns `undefined` while its data is loading.
 */
export function useSkyLayer(createLayer: (scene: SkyScene) => SkyLayer | undefined): void {
  const scene = useContext(SkySceneContext);
  if (!scene) throw new Error("useSkyLayer must be called inside a SkyView");

  useEffect(() => {
    const layer = createLayer(scene);
    if (!layer) return;
    scene.addLayer(layer);
    return () => scene.removeLayer(layer);
  }, [scene, createLayer]);
}
