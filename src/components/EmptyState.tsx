import type { PropsWithChildren, ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook, usePalette } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stack";
import { useIsCompact } from "./useIsCompact";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  /** Centres it on a screen that has no other content, and so has room for the icon on any phone. */
  isFullScreen?: boolean;
}

/** An empty or failed state: what happened, why, and as `children` the buttons for what to do next. */
export function EmptyState({
  icon,
  title,
  message,
  isFullScreen,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactNode {
  const styles = useStyles();
  const isCompact = useIsCompact();
  return (
    <Column align="center" gap="md" style={[styles.container, isFullScreen && styles.fullScreen]}>
      {(isFullScreen || !isCompact) && (
        <View style={styles.outerRing}>
          <View style={styles.innerRing}>
            <Icon name={icon} size={28} color="accent" />
          </View>
        </View>
      )}
      <AppText variant={isCompact ? "heading" : "title"} role="heading" align="center">
        {title}
      </AppText>
      <AppText align="center">{message}</AppText>
      <Column gap="sm" style={styles.actions}>
        {children}
      </Column>
    </Column>
  );
}

export function LoadingState({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={message}
      align="center"
      gap="md"
      style={styles.container}
    >
      <ActivityIndicator color={usePalette().accent} />
      <AppText variant="detail" color="secondary">
        {message}
      </AppText>
    </Column>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.md },
  fullScreen: { flexGrow: 1, justifyContent: "center" },
  outerRing: {
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accentFill,
  },
  innerRing: {
    width: 64,
    height: 64,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.leadCard,
  },
  actions: { minWidth: 220, marginTop: SPACING.xs },
}));
