import type { ReactNode } from "react";
import Svg, { Line } from "react-native-svg";

import type { ColorName } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Row } from "./Stack";

const MARK_STROKES = {
  line: { strokeWidth: 1.5 },
  dashed: { strokeWidth: 1.5, strokeDasharray: "3 2.5" },
  area: { strokeWidth: 8 },
};

export interface LegendEntry {
  label: string;
  color: ColorName;
  mark: keyof typeof MARK_STROKES;
}

export function ChartLegend({ entries }: { entries: readonly LegendEntry[] }): ReactNode {
  const palette = usePalette();
  return (
    <Row gap="md" canWrap aria-hidden style={{ rowGap: 0 }}>
      {entries.map(({ label, color, mark }) => (
        <Row key={label} gap="xs">
          <Svg width={14} height={8}>
            <Line x1={0} x2={14} y1={4} y2={4} stroke={palette[color]} {...MARK_STROKES[mark]} />
          </Svg>
          <AppText variant="caption">{label}</AppText>
        </Row>
      ))}
    </Row>
  );
}
