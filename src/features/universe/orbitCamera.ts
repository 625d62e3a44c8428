import { createEmitter, type Emitter } from "@/utils/emitter";
import { clamp, interpolateLinear } from "@/utils/math";
import { MS_PER_SECOND } from "@/utils/time";

/** Where the camera is. It always looks at the Sun, with galactic north up. */
export interface OrbitPose {
  /** Galactic longitude of the camera. Not wrapped. */
  longitudeDeg: number;
  elevationDeg: number;
  /** The map radius that fills the view. */
  viewRadius: number;
}

interface Transition {
  startPose: OrbitPose;
  endPose: OrbitPose;
  ease(progress: number): number;
  startMs?: number;
}

const DEGREES_PER_POINT = 0.3;
const MAX_ELEVATION_DEG = 88;
const MIN_VIEW_RADIUS = 0.7;
const MAX_VIEW_RADIUS = 9;
const TRANSITION_MS = 1000;
const COASTING_EXPONENT = 4;

function easeFlight(progress: number): number {
  return (1 - Math.cos(progress * Math.PI)) / 2;
}

function easeCoasting(progress: number): number {
  return 1 - (1 - progress) ** COASTING_EXPONENT;
}

/** The near side of the map follows the finger. */
function dragPose(pose: OrbitPose, deltaX: number, deltaY: number): OrbitPose {
  return {
    longitudeDeg: pose.longitudeDeg - deltaX * DEGREES_PER_POINT,
    elevationDeg: pose.elevationDeg + deltaY * DEGREES_PER_POINT,
    viewRadius: pose.viewRadius,
  };
}

function interpolatePose(start: OrbitPose, end: OrbitPose, fraction: number): OrbitPose {
  return {
    longitudeDeg: interpolateLinear(start.longitudeDeg, end.longitudeDeg, fraction),
    elevationDeg: interpolateLinear(start.elevationDeg, end.elevationDeg, fraction),
    viewRadius: start.viewRadius * (end.viewRadius / start.viewRadius) ** fraction,
  };
}

/** The mutable pose of Universe view. It lives outside React, so moving it renders no component. */
export class OrbitCamera {
  private transition: Transition | null = null;
  private readonly emitter = createEmitter();
  /** Calls its listener after every change. */
  readonly subscribe: Emitter["subscribe"] = this.emitter.subscribe;

  constructor(
    private pose: OrbitPose,
    private readonly isMotionReduced = false,
  ) {}

  getPose(): OrbitPose {
    return this.pose;
  }

  /** Returns the view radius at which the camera will come to rest. */
  getFinalViewRadius(): number {
    return (this.transition?.endPose ?? this.pose).viewRadius;
  }

  /** Orbits by a drag in points. */
  panBy(deltaX: number, deltaY: number): void {
    this.setPose(dragPose(this.pose, deltaX, deltaY));
  }

  zoomBy(factor: number): void {
    this.setPose({ ...this.pose, viewRadius: this.pose.viewRadius / factor });
  }

  /** Continues a drag that ended with a velocity in points per second. */
  startInertia(velocityX: number, velocityY: number): void {
    if (this.isMotionReduced) return;
    // This distance makes the initial speed of `easeCoasting` equal that of the finger.
    const seconds = TRANSITION_MS / COASTING_EXPONENT / MS_PER_SECOND;
    this.startTransition(
      dragPose(this.pose, velocityX * seconds, velocityY * seconds),
      easeCoasting,
    );
  }

  flyTo({ elevationDeg, viewRadius }: Omit<OrbitPose, "longitudeDeg">): void {
    const endPose = { ...this.pose, elevationDeg, viewRadius };
    if (this.isMotionReduced) this.setPose(endPose);
    else this.startTransition(endPose, easeFlight);
  }

  stopAnimation(): void {
    this.transition = null;
    this.emitter.notifyListeners();
  }

  advanceAnimation(frameTimeMs: number): void {
    if (!this.transition) return;
    this.transition.startMs ??= frameTimeMs;
    const { startPose, endPose, ease, startMs } = this.transition;
    const progress = Math.min((frameTimeMs - startMs) / TRANSITION_MS, 1);
    if (progress === 1) this.transition = null;
    this.setPose(interpolatePose(startPose, endPose, ease(progress)));
  }

  private startTransition(endPose: OrbitPose, ease: Transition["ease"]): void {
    this.transition = { startPose: this.pose, endPose, ease };
    this.emitter.notifyListeners();
  }

  private setPose({ longitudeDeg, elevationDeg, viewRadius }: OrbitPose): void {
    this.pose = {
      longitudeDeg,
      elevationDeg: clamp(elevationDeg, -MAX_ELEVATION_DEG, MAX_ELEVATION_DEG),
      viewRadius: clamp(viewRadius, MIN_VIEW_RADIUS, MAX_VIEW_RADIUS),
    };
    this.emitter.notifyListeners();
  }
}
