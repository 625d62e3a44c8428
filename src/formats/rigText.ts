import type { FieldOfView } from "@/models/rig";
import type { MosaicGrid } from "@/planning/mosaic";
import type { RigFit } from "@/planning/rigFit";

/** Formats as "3.37° × 2.25°", or as "28.8′ × 19.3′" when both sides are under a degree. */
export function formatFieldOfView({ widthArcmin, heightArcmin }: FieldOfView): string {
  const isUnderOneDegree = Math.max(widthArcmin, heightArcmin) < 60;
  return [widthArcmin, heightArcmin]
    .map((arcmin) => (isUnderOneDegree ? `${arcmin.toFixed(1)}′` : `${(arcmin / 60).toFixed(2)}°`))
    .join(" × ");
}

/** Formats as "1.21″/px". */
export function formatImageScale(arcsecPerPixel: number): string {
  return `${arcsecPerPixel.toFixed(2)}″/px`;
}

/** Formats as "f/5.6" or "f/5". */
export function formatFocalRatio(focalRatio: number): string {
  return `f/${Number(focalRatio.toFixed(1))}`;
}

/** Formats as columns × rows: "3 × 2". */
export function formatMosaicGrid({ mosaicCols, mosaicRows }: MosaicGrid): string {
  return `${mosaicCols} × ${mosaicRows}`;
}

export function formatRigFit(fit: RigFit): string {
  switch (fit.kind) {
    case "unknown":
      return "Size unknown";
    case "small":
      return fit.sizePx > 1 ? `Only ${fit.sizePx} pixels across` : "No larger than a pixel";
    case "single":
      return fit.fillPct < 100
        ? `Fills ${fit.fillPct}% of your frame`
        : "Fills your frame edge to edge";
    case "misaligned":
      return "Cropped at this angle";
    case "cropped":
      return "Fits with its edges cropped";
    case "mosaic":
      return `Needs ${formatMosaicGrid(fit)} panels`;
  }
}
