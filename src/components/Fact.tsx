import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

interface FactProps {
  label: string;
  value: string;
}

/** A key value under its label. */
export function Fact({ label, value }: FactProps): ReactNode {
  return (
    <Column accessible aria-label={`${label}: ${value}`}>
      <AppText variant="caption">{label}</AppText>
      <AppText variant="bodyStrong" color="value">
        {value}
      </AppText>
    </Column>
  );
}

/** A label at the left and its value at the right, or on the next line where both do not fit. */
export function FactRow({ label, value }: FactProps): ReactNode {
  return (
    <Row accessible aria-label={`${label}: ${value}`} canWrap style={styles.row}>
      <AppText variant="detail" color="secondary">
        {label}
      </AppText>
      <AppText variant="detailStrong" align="right" style={styles.rowValue}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.lg },
  rowValue: { flexGrow: 1, flexShrink: 1 },
});
