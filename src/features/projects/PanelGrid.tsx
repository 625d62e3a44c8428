import type { ReactNode } from "react";

import { FontScaleLimit } from "@/components/FontScaleLimit";
import { Column, Row } from "@/components/Stack";
import type { MosaicGrid } from "@/planning/mosaic";

interface PanelGridProps {
  grid: MosaicGrid;
  /** `panelIndex` counts from 0, row by row. */
  renderPanel(panelIndex: number): ReactNode;
}

/** Arranges one cell per panel as the panels lie in the frame. */
export function PanelGrid({
  grid: { mosaicCols, mosaicRows },
  renderPanel,
}: PanelGridProps): ReactNode {
  const isDense = mosaicCols > 3;
  const gap = isDense ? "xs" : "sm";
  const rows = (
    <Column gap={gap}>
      {Array.from({ length: mosaicRows }, (_, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({ length: mosaicCols }, (_, columnIndex) => (
            <Column key={columnIndex} isFlexible>
              {renderPanel(rowIndex * mosaicCols + columnIndex)}
            </Column>
          ))}
        </Row>
      ))}
    </Column>
  );
  return isDense ? <FontScaleLimit>{rows}</FontScaleLimit> : rows;
}
