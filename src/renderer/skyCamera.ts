import { convertEquatorialToVector, convertVectorToEquatorial } from "@/astronomy/frames";
import { interpolatePosition } from "@/astronomy/interpolatePosition";
import {
  createProjection,
  createUprightOrientation,
  projectDirection,
  unprojectPoint,
  type Projection,
  type ScreenPoint,
  type Viewport,
} from "@/astronomy/projection";
import { applyQuaternion, type Quaternion } from "@/astronomy/quaternion";
import { computeAngleDeg, type Rotation, type Vector } from "@/astronomy/vector";
import { createEmitter } from "@/utils/emitter";
import { clamp, DEGREES_PER_RADIAN, RADIANS_PER_DEGREE } from "@/utils/math";
import { MS_PER_SECOND } from "@/utils/time";

export interface SkyCameraOptions {
  /** A unit vector: horizontal if the `SkyView` has a snapshot, otherwise J2000. */
  direction: Vector;
  /** Field of view across the shorter side of the viewport. */
  fovDeg: number;
  minFovDeg?: number;
  maxFovDeg?: number;
}

/** Applies the state at `elapsedMs` after its first frame. Returns false when it has ended. */
type Animation = (elapsedMs: number) => boolean;

const DEFAULT_MIN_FOV_DEG = 0.5;
const DEFAULT_MAX_FOV_DEG = 120;
const MAX_LATITUDE_DEG = 89.999;
const FLIGHT_MS = 1100;
const INERTIA_TIME_CONSTANT_MS = 280;
/** Points per second. */
const MIN_INERTIA_SPEED = 12;

/** Interpolates longitude and latitude separately, which keeps the view from spinning at a pole. */
function interpolateDirection(start: Vector, end: Vector, fraction: number): Vector {
  const from = convertVectorToEquatorial(start);
  const to = convertVectorToEquatorial(end);
  return convertEquatorialToVector(interpolatePosition(from, to, fraction));
}

/** The mutable view of a `SkyView`. It lives outside React, so moving it renders no component. */
export class SkyCamera {
  private orientation: Rotation;
  private fovDeg = DEFAULT_MAX_FOV_DEG;
  private viewport: Viewport = { width: 1, height: 1 };
  /** The destination of the last flight, until the view is moved in another way. */
  private trackedDirection: Vector | null = null;
  private animation: Animation | null = null;
  private animationStartMs: number | null = null;
  private readonly emitter = createEmitter();

  constructor(
    private readonly options: SkyCameraOptions,
    private readonly isMotionReduced = false,
  ) {
    this.orientation = createUprightOrientation(options.direction);
    this.setFieldOfView(options.fovDeg);
  }

  getDirection(): Vector {
    return this.orientation[2];
  }

  getFieldOfView(): number {
    return this.fovDeg;
  }

  /** Returns the projection of the camera's own frame, at the viewport of the last drawn frame. */
  getProjection(): Projection {
    return createProjection(this.orientation, this.fovDeg, this.viewport);
  }

  /** Calls `listener` after every change, and returns a function that unsubscribes it. */
  subscribe(listener: () => void): () => void {
    return this.emitter.subscribe(listener);
  }

  setViewport(viewport: Viewport): void {
    if (viewport.width === this.viewport.width && viewport.height === this.viewport.height) return;
    this.viewport = viewport;
    this.emitter.notifyListeners();
  }

  setFieldOfView(fovDeg: number): void {
    const { minFovDeg = DEFAULT_MIN_FOV_DEG, maxFovDeg = DEFAULT_MAX_FOV_DEG } = this.options;
    this.fovDeg = clamp(fovDeg, minFovDeg, maxFovDeg);
    this.emitter.notifyListeners();
  }

  /** Sets the screen's right, up and forward axes, with any roll. */
  setOrientation(orientation: Rotation): void {
    this.trackedDirection = null;
    this.orientation = orientation;
    this.emitter.notifyListeners();
  }

  /** Looks through the rear camera of a device, whose attitude maps its axes to the horizontal frame. */
  setAttitude(attitude: Quaternion): void {
    this.setOrientation([
      applyQuaternion(attitude, { x: 1, y: 0, z: 0 }),
      applyQuaternion(attitude, { x: 0, y: 1, z: 0 }),
      applyQuaternion(attitude, { x: 0, y: 0, z: -1 }),
    ]);
  }

  /** Centres `direction` with the zenith, or J2000 north, up. */
  lookAt(direction: Vector): void {
    this.setOrientation(createUprightOrientation(direction));
  }

  /** Moves the sky by a distance in points, and keeps the view upright. */
  panBy(deltaX: number, deltaY: number): void {
    const { raDeg: longitudeDeg, decDeg: latitudeDeg } = convertVectorToEquatorial(
      this.getDirection(),
    );
    const degreesPerPoint = DEGREES_PER_RADIAN / this.getProjection().scale;
    // Circles of latitude shrink to nothing at a pole; the lower limit bounds the spin there.
    const circleRadius = Math.max(
      Math.cos(latitudeDeg * RADIANS_PER_DEGREE),
      Math.sin((this.fovDeg / 2) * RADIANS_PER_DEGREE),
    );
    this.lookAt(
      convertEquatorialToVector({
        raDeg: longitudeDeg + (deltaX * degreesPerPoint) / circleRadius,
        decDeg: clamp(latitudeDeg + deltaY * degreesPerPoint, -MAX_LATITUDE_DEG, MAX_LATITUDE_DEG),
      }),
    );
  }

  /** Magnifies by `factor` around `focus`, or around the centre while a direction is tracked. */
  zoomBy(factor: number, focus?: ScreenPoint): void {
    const previousProjection = this.getProjection();
    this.setFieldOfView(this.fovDeg / factor);
    if (!focus || this.trackedDirection) return;
    const focusDirection = unprojectPoint(previousProjection, focus);
    // A pan also turns the view slightly to keep it upright; the second pass removes that error.
    for (let pass = 0; pass < 2; pass++) {
      const { x, y } = projectDirection(this.getProjection(), focusDirection);
      this.panBy(focus.x - x, focus.y - y);
    }
  }

  /** Continues a drag that ended with a velocity in points per second, slowing exponentially. */
  startInertia(velocityX: number, velocityY: number): void {
    if (this.isMotionReduced) return;
    let previousDecay = 1;
    this.startAnimation((elapsedMs) => {
      const decay = Math.exp(-elapsedMs / INERTIA_TIME_CONSTANT_MS);
      const stepSeconds = ((previousDecay - decay) * INERTIA_TIME_CONSTANT_MS) / MS_PER_SECOND;
      previousDecay = decay;
      this.panBy(velocityX * stepSeconds, velocityY * stepSeconds);
      return Math.hypot(velocityX, velocityY) * decay > MIN_INERTIA_SPEED;
    });
  }

  /** Animates to `direction` and `fovDeg`, zooming out on the way if the destination is far. */
  flyTo(direction: Vector, fovDeg: number = this.fovDeg): void {
    const startDirection = this.getDirection();
    const startFovDeg = this.fovDeg;
    const distanceDeg = computeAngleDeg(startDirection, direction);
    const zoomOutFactor = Math.max(1, distanceDeg / 2 / Math.sqrt(startFovDeg * fovDeg));
    this.trackedDirection = direction;
    this.startAnimation((elapsedMs) => {
      if (!this.trackedDirection) return false;
      const progress = this.isMotionReduced ? 1 : Math.min(elapsedMs / FLIGHT_MS, 1);
      const fraction = (1 - Math.cos(progress * Math.PI)) / 2;
      this.orientation = createUprightOrientation(
        interpolateDirection(startDirection, this.trackedDirection, fraction),
      );
      const zoomOut = zoomOutFactor ** (4 * fraction * (1 - fraction));
      this.setFieldOfView(startFovDeg * (fovDeg / startFovDeg) ** fraction * zoomOut);
      return progress < 1;
    });
  }

  /** Moves the destination of the last flight, unless the view has been moved away from it. */
  updateTrackedDirection(direction: Vector): void {
    if (!this.trackedDirection) return;
    if (!this.animation) this.lookAt(direction);
    this.trackedDirection = direction;
  }

  stopTracking(): void {
    this.trackedDirection = null;
  }

  stopAnimation(): void {
    if (this.animation) this.stopTracking();
    this.animation = null;
  }

  advanceAnimation(frameTimeMs: number): void {
    if (!this.animation) return;
    this.animationStartMs ??= frameTimeMs;
    const isRunning = this.animation(frameTimeMs - this.animationStartMs);
    if (!isRunning) this.animation = null;
  }

  private startAnimation(animation: Animation): void {
    this.animation = animation;
    this.animationStartMs = null;
    this.emitter.notifyListeners();
  }
}
