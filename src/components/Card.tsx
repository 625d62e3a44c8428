import type { PropsWithChildren, ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Column, Row } from "./Stack";

interface CardProps extends ViewProps {
  /** The gold card that holds a screen's answer. One per screen. */
  isLead?: boolean;
}

export function Card({ isLead, style, ...viewProps }: CardProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, isLead && styles.lead, style]} {...viewProps} />;
}

/** Content under a gold label, with an optional control at the label's right. */
export function Section({
  title,
  trailing,
  children,
}: PropsWithChildren<{ title: string; trailing?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.section}>
      <Row justify="space-between" gap="sm">
        <AppText variant="label" role="heading" style={styles.sectionTitle}>
          {title}
        </AppText>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  lead: { borderColor: palette.accentBorder, backgroundColor: palette.leadCard },
  section: { marginTop: SPACING.sm },
  sectionTitle: { flexShrink: 1 },
}));
