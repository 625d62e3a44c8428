import { useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

import { convertEquatorialToVector } from "@/astronomy/frames";
import type { ScreenRect } from "@/astronomy/projection";
import type { Vector } from "@/astronomy/vector";
import type { Dso } from "@/models/dso";
import { getFrameCenter } from "@/planning/framePose";
import { computeMosaicFieldOfView } from "@/planning/mosaic";
import type { SkyCamera } from "@/renderer/skyCamera";
import { useSkyCamera } from "@/renderer/useSkyCamera";

import type { DraftStore } from "./draftStore";
import { computeFittingFovDeg } from "./screenGeometry";
import type { FrameEditor } from "./useFrameEditor";

interface FramingCamera {
  camera: SkyCamera;
  /** The height, from the top of the screen, that centres the canvas on the clear area. */
  canvasHeight: number;
  /** The `onLayout` handler of the clear area between the header and the controls. */
  trackClearArea(event: LayoutChangeEvent): void;
  /** Animates the view to show the whole frame. */
  fitFrame(): void;
}

const FOV_LIMITS = { minFovDeg: 0.05, maxFovDeg: 220 };

function getFrameDirection(store: DraftStore): Vector {
  return convertEquatorialToVector(getFrameCenter(store.getLiveDraft()));
}

/** Returns a camera that fits the frame on opening, and again whenever the frame's size changes. */
export function useFramingCamera(dso: Dso, { store, draft }: FrameEditor): FramingCamera {
  const camera = useSkyCamera({ direction: getFrameDirection(store), fovDeg: 1, ...FOV_LIMITS });
  const [clearArea, setClearArea] = useState<ScreenRect>();
  const canvasHeight = clearArea ? 2 * clearArea.y + clearArea.height : 0;
  const fovDeg =
    clearArea &&
    computeFittingFovDeg(computeMosaicFieldOfView(draft, draft), dso.majArcmin, clearArea, {
      width: clearArea.width,
      height: canvasHeight,
    });

  const isFirstFitRef = useRef(true);
  useEffect(() => {
    if (fovDeg === undefined) return;
    if (isFirstFitRef.current) camera.setFieldOfView(fovDeg);
    else camera.flyTo(getFrameDirection(store), fovDeg);
    isFirstFitRef.current = false;
  }, [camera, store, fovDeg]);

  return {
    camera,
    canvasHeight,
    trackClearArea({ nativeEvent: { layout } }) {
      // A screen that another one covers can be laid out with no size.
      if (layout.height > 0) setClearArea(layout);
    },
    fitFrame: () => camera.flyTo(getFrameDirection(store), fovDeg),
  };
}
