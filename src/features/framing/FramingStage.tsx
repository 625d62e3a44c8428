import { useMemo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/Stack";
import { formatPositionAngle } from "@/formats/coordinates";
import { formatObjectSize, getObjectTitle } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import { AfterFirstFrame } from "@/renderer/AfterFirstFrame";
import { FieldStarLayer } from "@/renderer/layers/FieldStarLayer";
import { PictureLayer } from "@/renderer/layers/PictureLayer";
import { StarLayer } from "@/renderer/layers/StarLayer";
import { SkyView } from "@/renderer/SkyView";
import { useObstacles } from "@/renderer/useObstacles";
import { findObjectPicture } from "@/storage/pictureLibrary";

import { createFrameGesture } from "./frameGestures";
import { FrameLayer } from "./FrameLayer";
import { FramingHeader } from "./FramingHeader";
import { NeighborLayer } from "./NeighborLayer";
import { TargetLayer } from "./TargetLayer";
import type { FrameEditor } from "./useFrameEditor";
import { useFramingCamera } from "./useFramingCamera";
import { ViewMarkers } from "./ViewMarkers";

interface FramingStageProps {
  dso: Dso;
  editor: FrameEditor;
  onSelectRig(): void;
}

/** Reaches magnitude 11 in a 5° view. With more, the stars of a wide view hide the target. */
const EXTRA_DEPTH_MAG = 0.6;

function formatHint(dso: Dso, hasPicture: boolean, editor: FrameEditor): string | undefined {
  if (editor.hasUnsavedChanges) return undefined;
  if (!hasPicture) return `No photograph\nSize: ${formatObjectSize(dso)}`;
  return editor.savedFrame ? undefined : "Drag the frame to move\nTwist to rotate";
}

/** The frame on the sky in J2000, north up and east left, under the screen's header. */
export function FramingStage({ dso, editor, onSelectRig }: FramingStageProps): ReactNode {
  const { store, draft, isReadOnly } = editor;
  const { camera, canvasHeight, trackClearArea, fitFrame } = useFramingCamera(dso, editor);
  const { obstacles, trackObstacle } = useObstacles();
  const gesture = useMemo(() => createFrameGesture(camera, store), [camera, store]);
  const hasPicture = useMemo(() => findObjectPicture(dso)?.picture.isRegistered ?? false, [dso]);

  function recenterFrame(): void {
    if (!isReadOnly) store.commitChanges({ centerRa: dso.raDeg, centerDec: dso.decDeg });
    fitFrame();
  }

  return (
    <Column isFlexible>
      {canvasHeight > 0 && (
        <View style={[styles.canvas, { height: canvasHeight }]}>
          <SkyView
            label={`${getObjectTitle(dso)} with your frame at ${formatPositionAngle(draft.paDeg)}`}
            camera={camera}
            extraDepthMag={EXTRA_DEPTH_MAG}
            obstacles={obstacles}
            gesture={isReadOnly ? undefined : gesture}
          >
            <PictureLayer />
            {!hasPicture && <TargetLayer dso={dso} />}
            <AfterFirstFrame>
              <StarLayer />
              <FieldStarLayer />
              <NeighborLayer dso={dso} />
            </AfterFirstFrame>
            <FrameLayer store={store} shape={draft} />
          </SkyView>
        </View>
      )}
      <View onLayout={trackObstacle("header")}>
        <FramingHeader
          dso={dso}
          editor={editor}
          onSelectRig={onSelectRig}
          onRecenter={recenterFrame}
        />
      </View>
      <View onLayout={trackClearArea} style={styles.clearArea} />
      <View onLayout={trackObstacle("markers")} style={styles.markers}>
        <ViewMarkers camera={camera} hint={formatHint(dso, hasPicture, editor)} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  canvas: { position: "absolute", top: 0, left: 0, right: 0 },
  clearArea: { flex: 1, pointerEvents: "none" },
  // The markers are in the corners, so the frame may reach a little way between them.
  markers: { marginTop: -32, pointerEvents: "none" },
});
