import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Row } from "@/components/Stack";
import { SPACING } from "@/theme/metrics";
import { universeColors } from "@/theme/universeColors";
import { useIsRedMode, usePalette } from "@/theme/usePalette";

import { OBJECT_GROUPS, type ObjectGroup } from "./objectGroups";

/** The symbols match those of the shader in `layers/objectPoints.ts`. */
const ENTRIES: Record<ObjectGroup, { label: string; symbol: ReactNode }> = {
  galaxy: { label: "Galaxy", symbol: <Circle r={2} /> },
  nebula: { label: "Nebula", symbol: <Path d="M0 -4L4 0L0 4L-4 0Z" /> },
  planetaryNebula: { label: "Planetary", symbol: <Circle r={3.6} fill="none" /> },
  openCluster: { label: "Cluster", symbol: <Path d="M0 -5V5M-5 0H5" /> },
  globularCluster: {
    label: "Globular",
    symbol: (
      <>
        <Circle r={1.5} />
        <Circle r={4.5} fill="none" strokeWidth={0.8} />
      </>
    ),
  },
};

export function GroupLegend(): ReactNode {
  const palette = usePalette();
  const isRedMode = useIsRedMode();
  return (
    <Row canWrap aria-hidden style={styles.legend}>
      {OBJECT_GROUPS.map((group) => {
        const color = isRedMode ? palette.accent : universeColors.groups[group];
        return (
          <Row key={group} gap="xs">
            <Svg width={10} height={10} viewBox="-5 -5 10 10">
              <G fill={color} stroke={color} strokeWidth={1.3}>
                {ENTRIES[group].symbol}
              </G>
            </Svg>
            <AppText variant="caption" color="body">
              {ENTRIES[group].label}
            </AppText>
          </Row>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({ legend: { columnGap: SPACING.sm } });
