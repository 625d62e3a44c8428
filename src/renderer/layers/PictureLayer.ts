import { MathUtils, type Texture } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { isInViewport, projectDirection } from "@/astronomy/projection";
import { createViewCuller, intersectsCircle } from "@/astronomy/viewCuller";
import type { Picture } from "@/models/picture";
import { listRegisteredPictures } from "@/storage/pictureLibrary";
import { RADIANS_PER_DEGREE } from "@/utils/math";

import { FadeIn } from "../fadeIn";
import { disposeResources } from "../materials";
import { createPictureMesh } from "../pictureMesh";
import type { SkyFrame, SkyLayer } from "../skyLayer";
import type { SkyScene } from "../skyScene";
import { useSkyLayer } from "../useSkyLayer";

/** Leaves 18 MB of the 64 MB texture budget to the Milky Way, the Moon and the glyphs. */
const BUDGET_BYTES = 46e6;
/** RGBA, and a third more for mipmaps. */
const BYTES_PER_PIXEL = 16 / 3;
const MAX_VISIBLE_COUNT = 16;
/** A picture fades in as its radius on screen grows through this range, in points. */
const FADE_RADIUS = [9, 24] as const;
/** In a wider field, a picture is below `FADE_RADIUS` on a screen of up to 1,080 points. */
const MAX_FOV_PER_RADIUS = 120;
const FADE_MS = 400;
/** A wide-field picture is a coarse blur in a close view, so it dims through this range of radius. */
const WIDE_FIELD_RADIUS_DEG = 4;
const WIDE_FIELD_DIM_RADIUS = [600, 1500] as const;

function countBytes(pictures: Iterable<Picture>): number {
  let pixelCount = 0;
  for (const { widthPx, heightPx } of pictures) pixelCount += widthPx * heightPx;
  return pixelCount * BYTES_PER_PIXEL;
}

function computeScreenRadius(picture: Picture, frame: SkyFrame): number {
  return picture.radiusDeg * RADIANS_PER_DEGREE * frame.projection.scale;
}

function computeBrightness(picture: Picture, frame: SkyFrame): number {
  const radius = computeScreenRadius(picture, frame);
  const blur =
    picture.radiusDeg > WIDE_FIELD_RADIUS_DEG
      ? MathUtils.smoothstep(radius, ...WIDE_FIELD_DIM_RADIUS)
      : 0;
  const daylightFactor = MathUtils.lerp(0.4, 1, frame.darkness);
  return (
    MathUtils.smoothstep(radius, ...FADE_RADIUS) * MathUtils.lerp(1, 0.3, blur) * daylightFactor
  );
}

/** Returns a function that lists the largest pictures in view that fit the budget together. */
function createPictureSelector(): (frame: SkyFrame) => Picture[] {
  const listCandidates = createViewCuller(
    listRegisteredPictures().map((picture) => ({
      picture,
      direction: convertEquatorialToVector(picture.center),
      radiusDeg: picture.radiusDeg,
      maxFovDeg: picture.radiusDeg * MAX_FOV_PER_RADIUS,
    })),
  );

  return (frame) => {
    const { projection, view } = frame;
    const pictures: Picture[] = [];
    for (const entry of listCandidates(view)) {
      const radius = computeScreenRadius(entry.picture, frame);
      if (radius <= FADE_RADIUS[0] || pictures.length === MAX_VISIBLE_COUNT) break;
      const isSelected =
        intersectsCircle(entry, view) &&
        isInViewport(projection, projectDirection(projection, entry.direction), radius) &&
        countBytes([...pictures, entry.picture]) <= BUDGET_BYTES;
      if (isSelected) pictures.push(entry.picture);
    }
    return pictures;
  };
}

function createPictureLayer(scene: SkyScene): SkyLayer {
  const selectPictures = createPictureSelector();
  /** In order of loading, which is also the order of eviction. */
  const layersByPicture = new Map<Picture, SkyLayer>();
  const disposedLayers = new WeakSet<SkyLayer>();
  let visiblePictures: Picture[] = [];
  let isLoading = false;

  function createSinglePictureLayer(picture: Picture, texture: Texture): SkyLayer {
    const brightness = { value: 0 };
    const mesh = createPictureMesh(scene.uniforms, picture, texture, brightness);
    const fadeIn = new FadeIn(FADE_MS);
    return {
      order: "pictures",
      objects: [mesh],
      update(frame) {
        const opacity = fadeIn.advanceOpacity(scene, frame.frameTimeMs);
        brightness.value = opacity * computeBrightness(picture, frame);
        mesh.visible = visiblePictures.includes(picture);
      },
    };
  }

  function evictPictures(): void {
    for (const [picture, layer] of layersByPicture) {
      if (countBytes(layersByPicture.keys()) <= BUDGET_BYTES) return;
      if (visiblePictures.includes(picture)) continue;
      layersByPicture.delete(picture);
      // The texture is freed at once, so that it never coexists with the one that replaces it.
      layer.objects.forEach(disposeResources);
      scene.removeLayer(layer);
    }
  }

  /** Textures are disposed with their GL context. The next one must not upload them all in one frame. */
  function removeDisposedPictures(): void {
    for (const [picture, layer] of layersByPicture) {
      if (!disposedLayers.has(layer)) continue;
      layersByPicture.delete(picture);
      scene.removeLayer(layer);
    }
  }

  // expo-gl decodes an image on the JavaScript thread, so at most one is uploaded per frame.
  async function loadPicture(picture: Picture): Promise<void> {
    isLoading = true;
    const texture = await scene.loadTexture(picture.source).finally(() => (isLoading = false));
    scene.requestRender();
    if (!visiblePictures.includes(picture)) return;
    const layer = createSinglePictureLayer(picture, texture);
    texture.addEventListener("dispose", () => disposedLayers.add(layer));
    layersByPicture.set(picture, layer);
    evictPictures();
    scene.addLayer(layer);
  }

  return {
    order: "pictures",
    objects: [],
    update(frame) {
      removeDisposedPictures();
      visiblePictures = selectPictures(frame);
      const missingPicture = visiblePictures.find((picture) => !layersByPicture.has(picture));
      if (missingPicture && !isLoading) loadPicture(missingPicture).catch(scene.reportError);
    },
    dispose() {
      visiblePictures = [];
      for (const layer of layersByPicture.values()) scene.removeLayer(layer);
    },
  };
}

/** The registered photographs, each at its true position, loaded as it comes into view. */
export function PictureLayer(): null {
  useSkyLayer(createPictureLayer);
  return null;
}
