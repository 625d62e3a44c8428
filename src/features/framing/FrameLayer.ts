import { useCallback } from "react";
import { Matrix3 } from "three";

import { convertEquatorialToVector } from "@/astronomy/frames";
import { projectDirection, type Projection } from "@/astronomy/projection";
import { combineRotations, invertRotation, type Vector } from "@/astronomy/vector";
import type { FieldOfView } from "@/models/rig";
import { computeJ2000ToFrameRotation, IDENTITY_POSE, type FramePose } from "@/planning/framePose";
import {
  computeMosaicFieldOfView,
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
import { SpriteBatch } from "@/renderer/spriteBatch";
import { useSkyLayer } from "@/renderer/useSkyLayer";
import { skyColors } from "@/theme/skyColors";

import type { DraftStore } from "./draftStore";
import type { FrameDraft } from "./frameDraft";
import { createMaskMesh } from "./maskMesh";
import { computeHandle, HANDLE_LENGTH, projectFrameCenter } from "./screenGeometry";

/** Everything about a frame's outline except its pose. */
type FrameShape = Omit<FrameGeometry, keyof FramePose> & FieldOfView;

const COLOR = parseColor(skyColors.selection);
const PANEL_NUMBER_STYLE: LabelStyle = {
  font: "body",
  fontSize: 13,
  color: parseColor(skyColors.starLabel),
};

// The knob is at the origin and its stem runs along -x. vParameters.x selects the centre mark.
const MARK_FRAGMENT_SHADER = /* glsl */ `
  float computeHandleInk() {
    float radius = length(vOffset);
    float stem = computeStroke(vOffset.y, 1.5) * step(vOffset.x, 0.0);
    return max(max(stem, computeStroke(radius, 14.0)), 0.22 * computeStroke(radius, 26.0));
  }

  float computeCenterInk() {
    vec2 point = abs(vOffset);
    float arms = computeStroke(min(point.x, point.y), 1.0);
    return 0.8 * arms * computeStroke(max(point.x, point.y) - 12.0, 6.0);
  }

  void main() {
    float ink = vParameters.x > 0.5 ? computeCenterInk() : computeHandleInk();
    gl_FragColor = encodePaint(vColor.rgb, ink);
  }
`;

function updateMarks(marks: SpriteBatch, projection: Projection, draft: FrameDraft): void {
  const { knob, angleRad } = computeHandle(projection, draft);
  const sprite = {
    halfWidth: HANDLE_LENGTH,
    halfHeight: HANDLE_LENGTH,
    angleRad,
    color: COLOR,
    opacity: 1,
  };
  marks.clear();
  marks.add({ ...sprite, ...knob, parameters: [0] });
  if (isMosaic(draft)) return;
  marks.add({ ...sprite, ...projectFrameCenter(projection, draft), parameters: [1] });
}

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
  const geometry = { ...shape, ...IDENTITY_POSE };
  const panels = computeMosaicPanels(geometry, shape);
  const panelCenters = isMosaic(shape) ? panels.map(convertEquatorialToVector) : [];
  const edges = panels.flatMap((panel) => {
    const corners = computePanelCorners(panel, shape).map(convertEquatorialToVector);
    return listArcs([...corners, corners[0]]);
  });

  const frameToView = new Matrix3();
  const uniforms = { ...scene.uniforms, uJ2000ToView: { value: frameToView } };
  const mask = createMaskMesh(uniforms, computeMosaicFieldOfView(geometry, shape), isMosaic(shape));
  const width = isMosaic(shape) ? 1.1 : 1.6;
  // The dark casing keeps the outline visible over a bright picture, also in red mode.
  const outlines = [
    { color: skyColors.outline, width: width + 2, opacity: { value: 0.45 } },
    { color: skyColors.selection, width, opacity: { value: isMosaic(shape) ? 0.75 : 1 } },
  ].map((style) => createLineMesh(uniforms, edges, { frame: "j2000", ...style }));
  const marks = new SpriteBatch(scene.uniforms, 2, { fragmentShader: MARK_FRAGMENT_SHADER });

  return {
    order: "overlay",
    objects: [mask, ...outlines, marks.mesh],
    update({ projection }) {
      const draft = store.getLiveDraft();
      const frameToJ2000 = invertRotation(computeJ2000ToFrameRotation(draft));
      const orientation = combineRotations(frameToJ2000, projection.orientation);
      copyRotation(frameToView, orientation);
      updateMarks(marks, projection, draft);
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
