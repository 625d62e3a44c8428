import {
  Gesture,
  type ComposedGesture,
  type PanGesture,
  type RotationGesture,
} from "react-native-gesture-handler";

import { roundPositionAngle } from "@/formats/coordinates";
import type { SkyCamera } from "@/renderer/skyCamera";
import { createPinchGesture, TOUCH_SLOP } from "@/renderer/skyGestures";
import { clamp, DEGREES_PER_RADIAN } from "@/utils/math";

import type { DraftStore } from "./draftStore";
import {
  computePaDegTowards,
  findDragTarget,
  translatePose,
  type DragTarget,
} from "./screenGeometry";

/** Fingers turn a little in every pinch, which must not change the position angle. */
const TWIST_DEAD_ZONE_DEG = 10;

/** Returns 0 inside the dead zone, then catches up with the fingers by twice its width. */
function applyDeadZone(twistDeg: number): number {
  const magnitudeDeg = Math.abs(twistDeg);
  return Math.sign(twistDeg) * clamp(2 * (magnitudeDeg - TWIST_DEAD_ZONE_DEG), 0, magnitudeDeg);
}

/** An angle that the gesture changed is rounded to a whole degree; a typed one keeps its decimal. */
function commitGesture(store: DraftStore): void {
  const { paDeg } = store.getLiveDraft();
  const hasRotated = paDeg !== store.getCommittedDraft().paDeg;
  store.commitChanges({ paDeg: hasRotated ? roundPositionAngle(paDeg, 0) : paDeg });
}

function createDragGesture(camera: SkyCamera, store: DraftStore): PanGesture {
  // The worklets Babel plugin gives each callback its own copy of a variable, so this is an object.
  const drag: { target: DragTarget } = { target: "view" };
  return Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .minDistance(TOUCH_SLOP)
    .onBegin((point) => {
      camera.stopAnimation();
      drag.target = findDragTarget(camera.getProjection(), store.getLiveDraft(), point);
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) drag.target = "view";
      const projection = camera.getProjection();
      const pose = store.getLiveDraft();
      switch (drag.target) {
        case "handle":
          return store.previewPose({ paDeg: computePaDegTowards(projection, pose, { x, y }) });
        case "frame":
          return store.previewPose(translatePose(projection, pose, { x: changeX, y: changeY }));
        case "view":
          return camera.panBy(changeX, changeY);
      }
    })
    .onEnd(() => commitGesture(store));
}

function createTwistGesture(store: DraftStore): RotationGesture {
  return Gesture.Rotation()
    .runOnJS(true)
    .onUpdate(({ rotation }) => {
      // `rotation` is clockwise. With north up and east left, the position angle is anticlockwise.
      const twistDeg = applyDeadZone(rotation * DEGREES_PER_RADIAN);
      store.previewPose({ paDeg: store.getCommittedDraft().paDeg - twistDeg });
    })
    .onEnd(() => commitGesture(store));
}

/**
 * One finger moves the frame, turns its handle or, outside both, moves the view. Two fingers twist
 * the frame, and move and zoom the view.
 */
export function createFrameGesture(camera: SkyCamera, store: DraftStore): ComposedGesture {
  return Gesture.Simultaneous(
    createDragGesture(camera, store),
    createTwistGesture(store),
    createPinchGesture(camera),
  );
}
