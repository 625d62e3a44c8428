import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/metrics";
import { applyOpacity } from "@/theme/palettes";
import { usePalette } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { useFontScale } from "./FontScaleLimit";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { TextButton, type TextAction } from "./TextButton";

/** The action moves below a message that it would make narrower than this. */
const MIN_MESSAGE_WIDTH = 130;

interface NoticeProps {
  message: string;
  icon?: IconName;
  color?: "secondary" | "good" | "caution" | "bad";
  action?: TextAction;
}

/** An inline banner: one sentence and at most one action. */
export function Notice({
  message,
  icon = "information-circle-outline",
  color = "secondary",
  action,
}: NoticeProps): ReactNode {
  const tint = usePalette()[color];
  const minMessageWidth = MIN_MESSAGE_WIDTH * useFontScale();
  return (
    <Row
      gap="sm"
      style={[
        styles.notice,
        { backgroundColor: applyOpacity(tint, 0.07), borderColor: applyOpacity(tint, 0.22) },
      ]}
    >
      <Icon name={icon} size={18} color={color} />
      <Row isFlexible canWrap justify="flex-end" style={styles.content}>
        <AppText
          variant="detail"
          aria-live="polite"
          style={[styles.message, { flexBasis: minMessageWidth }]}
        >
          {message}
        </AppText>
        {action && <TextButton {...action} />}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    borderWidth: 1,
  },
  content: { columnGap: SPACING.sm },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.sm },
});
