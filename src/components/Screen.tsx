import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { useContext, type PropsWithChildren, type ReactNode, type Ref } from "react";
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, SPACING } from "@/theme/metrics";
import { createStylesHook, usePalette } from "@/theme/usePalette";

/** Returns the bottom safe-area inset, or 0 inside a tab, where the tab bar covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface ScreenProps {
  /** Lets the content run under the status bar, for the sky or a picture. */
  isFullBleed?: boolean;
}

/** The gradient ground of every screen. */
export function Screen({ isFullBleed, children }: PropsWithChildren<ScreenProps>): ReactNode {
  const palette = usePalette();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={[palette.background, palette.backgroundEnd]}
      style={[styles.fill, !isFullBleed && { paddingTop: top }]}
    >
      {children}
    </LinearGradient>
  );
}

/** A bar of actions pinned above the home indicator. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(useBottomInset(), SPACING.md) }]}>
      {children}
    </View>
  );
}

interface ScrollScreenProps extends ScrollViewProps {
  /** Stays in place above the content. */
  header?: ReactNode;
  /** Stays in place below the content and above the keyboard. */
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
}

/** A screen whose content scrolls between the gutters and stays clear of the keyboard. */
export function ScrollScreen({ header, footer, ...scrollProps }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Screen>
      {/* Android draws edge to edge and does not resize the window, so it needs padding too. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: SPACING.xl + (footer ? 0 : bottomInset) },
          ]}
          {...scrollProps}
        />
        {footer && <ScreenFooter>{footer}</ScreenFooter>}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  header: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: palette.accentFill,
    backgroundColor: palette.background,
  },
}));
