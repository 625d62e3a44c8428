import { isInViewport, type Viewport } from "@/astronomy/projection";
import type { MappedObject } from "@/astronomy/universeMap";
import { getObjectShortName } from "@/formats/objectText";
import type { Dso } from "@/models/dso";
import type { Label, LabelStyle } from "@/renderer/labelBatch";
import { parseColor } from "@/renderer/materials";
import { universeColors } from "@/theme/universeColors";

import type { MapView } from "../mapView";
import { GROUP_BY_TYPE } from "../objectGroups";
import { isOnPhotograph, type VisibleLandmark } from "./landmarks";

export interface NamedObject extends MappedObject {
  text: string;
  style: LabelStyle;
}

const MIN_EMPHASIS = 0.6;
const SYMBOL_RADIUS = 3;
/** One symbol is labelled per this many square points of the map. */
const AREA_PER_LABEL = 20_000;
const LANDMARK_PRIORITY = 100;
const UNKNOWN_MAG = 10;

const LANDMARK_STYLE: LabelStyle = {
  font: "body",
  fontSize: 12,
  color: parseColor(universeColors.landmarkLabel),
};

/** The label is a paler shade of its symbol, so that it stands out among others of its group. */
function createSymbolStyle({ type }: Dso): LabelStyle {
  const groupColor = parseColor(universeColors.groups[GROUP_BY_TYPE[type]]);
  return { ...LANDMARK_STYLE, color: groupColor.lerp(LANDMARK_STYLE.color, 0.5) };
}

function compareProminence(a: Dso, b: Dso): number {
  return (
    Number(b.catalog === "M") - Number(a.catalog === "M") ||
    (a.mag ?? UNKNOWN_MAG) - (b.mag ?? UNKNOWN_MAG)
  );
}

/** Lists the objects with a common name: Messier objects first, and then by magnitude. */
export function listNamedObjects(objects: readonly MappedObject[]): NamedObject[] {
  return objects
    .filter(({ dso }) => dso.commonName !== undefined)
    .sort((a, b) => compareProminence(a.dso, b.dso))
    .map((object) => ({
      ...object,
      text: getObjectShortName(object.dso),
      style: createSymbolStyle(object.dso),
    }));
}

export function listLandmarkLabels(landmarks: readonly VisibleLandmark[]): Label[] {
  return landmarks
    .filter(({ opacity }) => opacity >= MIN_EMPHASIS)
    .map(({ dso, center, radius }, index) => ({
      key: dso.id,
      text: getObjectShortName(dso),
      style: LANDMARK_STYLE,
      anchor: center,
      markRadius: radius,
      priority: LANDMARK_PRIORITY - index,
      preferredSide: "below",
    }));
}

/** Labels the first of `namedObjects` that the zoom presents and no photograph covers. */
export function listSymbolLabels(
  namedObjects: readonly NamedObject[],
  landmarks: readonly VisibleLandmark[],
  view: MapView,
  viewport: Viewport,
): Label[] {
  const maxCount = (2 * view.uniforms.uScreenRadius.value) ** 2 / AREA_PER_LABEL;
  const labels: Label[] = [];
  for (const { dso, position, radius, text, style } of namedObjects) {
    if (labels.length >= maxCount) break;
    if (view.computeEmphasis(radius) < MIN_EMPHASIS) continue;
    const anchor = view.projectPosition(position);
    if (!anchor || !isInViewport(viewport, anchor)) continue;
    // Text beside a photograph would be read as its name.
    if (landmarks.some((landmark) => isOnPhotograph(anchor, landmark))) continue;
    labels.push({
      key: dso.id,
      text,
      style,
      anchor,
      markRadius: SYMBOL_RADIUS,
      priority: -labels.length,
    });
  }
  return labels;
}
