import { computeMosaicFieldOfView, computeMosaicPanels } from "@/planning/mosaic";

import { formatDeclination, formatPositionAngle, formatRightAscension } from "../coordinates";
import { formatFieldOfView, formatMosaicGrid } from "../rigText";
import type { ExportTarget } from "./target";

function formatPointing(raDeg: number, decDeg: number, paDeg: number): string {
  return [
    `RA ${formatRightAscension(raDeg)}`,
    `Dec ${formatDeclination(decDeg)}`,
    `PA ${formatPositionAngle(paDeg)}`,
  ].join(", ");
}

/** Returns one labelled line, or none for blank `text`, which can never start a line of its own. */
function formatOptionalLine(label: string, text = ""): string[] {
  const singleLineText = text.replace(/\s+/g, " ").trim();
  return singleLineText === "" ? [] : [`${label}: ${singleLineText}`];
}

function formatMosaicLines({ frame, fieldOfView }: ExportTarget): string[] {
  const panels = computeMosaicPanels(frame, fieldOfView);
  if (panels.length === 1) return [];
  return [
    `Mosaic: ${formatMosaicGrid(frame)} panels, ${frame.overlapPct.toFixed(0)}% overlap`,
    `Total field: ${formatFieldOfView(computeMosaicFieldOfView(frame, fieldOfView))}`,
    ...panels.map(
      ({ raDeg, decDeg, paDeg }, index) =>
        `Panel ${index + 1}: ${formatPointing(raDeg, decDeg, paDeg)}`,
    ),
  ];
}

function formatTarget(target: ExportTarget): string {
  const { centerRa, centerDec, paDeg } = target.frame;
  return [
    ...formatOptionalLine("Target", target.name),
    ...formatOptionalLine("Time", target.timeRange),
    `Centre (J2000): ${formatPointing(centerRa, centerDec, paDeg)}`,
    ...formatOptionalLine("Rig", target.rigName),
    ...(target.fieldOfView.widthArcmin > 0
      ? [`Field: ${formatFieldOfView(target.fieldOfView)}`]
      : []),
    ...formatMosaicLines(target),
  ].join("\n");
}

export function formatPlainText(targets: readonly ExportTarget[]): string {
  return targets.map(formatTarget).join("\n\n");
}
