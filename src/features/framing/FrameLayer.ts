import { useCallback } from "react";
import { Matrix3 } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { projectDirection, type Projection } from "@/astronomy/projection";
import { combineRotations, invertRotation, type Vector } from "@/astronomy/vector";
import type { FieldOfView } from "@/models/rig";
import { computeJ2000ToFrameRotation, IDENTITY_POSE, type FramePose } from "@/planning/framePose";
import {
  computeMosaicPanels,
  computePanelCorners,
  isMosaic,
  type FrameGeometry,
} from "@/planning/mosaic";
import type { LabelStyle } from "@/renderer/labelBatch";
import { createLineMesh, listArcs } from "@/renderer/lineMesh";
import { parseColor } from "@/renderer/materials";
import { LABEL_PRIORITIES, type SkyLabel, type SkyLayer } from "@/renderer/skyLayer";
import { copyRotation } from "@/renderer/skyMaterials";
import type { SkyScene } from "@/renderer/skyScene";
import { useSkyLayer } from "@/renderer/useSkyLayer";
import { skyColors } from "@/theme/skyColors";

import type { DraftStore } from "./draftStore";
import { createFrameOverlay } from "./frameOverlay";

/** Everything about a frame's outline except its pose. */
type FrameShape = Omit<FrameGeometry, keyof FramePose> & FieldOfView;

const PANEL_NUMBER_STYLE: LabelStyle = {
  font: "body",
  fontSize: 13,
  color: parseColor(skyColors.starLabel),
};

function listPanelNumbers(projection: Projection, panelCenters: readonly Vector[]): SkyLabel[] {
  return panelCenters.map((center, index) => ({
    key: `panel ${index + 1}`,
    text: String(index + 1),
    style: PANEL_NUMBER_STYLE,
    anchor: projectDirection(projection, center),
    markRadius: 0,
    priority: LABEL_PRIORITIES.selection,
  }));
}

/** The outline is built once, in the frame's own axes. A change of pose updates one uniform. */
function createFrameLayer(scene: SkyScene, store: DraftStore, shape: FrameShape): SkyLayer {
  const panels = computeMosaicPanels({ ...shape, ...IDENTITY_POSE }, shape);
  const panelCenters = isMosaic(shape) ? panels.map(convertEquatorialToVector) : [];
  const edges = panels.flatMap((panel) => {
    const corners = computePanelCorners(panel, shape).map(convertEquatorialToVector);
    return listArcs([...corners, corners[0]]);
  });

  const frameToView = new Matrix3();
  const uniforms = { ...scene.uniforms, uJ2000ToView: { value: frameToView } };
  const overlay = createFrameOverlay(uniforms);
  const width = isMosaic(shape) ? 1.1 : 1.6;
  // The dark casing keeps the outline visible over a bright picture, also in red mode.
  const outlines = [
    { color: skyColors.outline, width: width + 2, opacity: { value: 0.45 } },
    { color: skyColors.selection, width, opacity: { value: isMosaic(shape) ? 0.75 : 1 } },
  ].map((style) => createLineMesh(uniforms, edges, { frame: "j2000", ...style }));

  return {
    order: "overlay",
    objects: [overlay.mesh, ...outlines],
    update({ projection }) {
      const draft = store.getLiveDraft();
      const frameToJ2000 = invertRotation(computeJ2000ToFrameRotation(draft));
      const orientation = combineRotations(frameToJ2000, projection.orientation);
      copyRotation(frameToView, orientation);
      overlay.update(projection, draft);
      return listPanelNumbers({ ...projection, orientation }, panelCenters);
    },
    dispose: store.subscribe(scene.requestRender),
  };
}

/** The frame or mosaic at the live pose of `store`, with a handle on its top edge. */
export function FrameLayer({ store, shape }: { store: DraftStore; shape: FrameShape }): null {
  const { widthArcmin, heightArcmin, mosaicCols, mosaicRows, overlapPct } = shape;
  useSkyLayer(
    useCallback(
      (scene) =>
        createFrameLayer(scene, store, {
          widthArcmin,
          heightArcmin,
          mosaicCols,
          mosaicRows,
          overlapPct,
        }),
      [store, widthArcmin, heightArcmin, mosaicCols, mosaicRows, overlapPct],
    ),
  );
  return null;
}
