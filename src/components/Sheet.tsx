import { useIsFocused } from "@react-navigation/native";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, {
  FadeIn,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { FADE_DURATION_MS, GUTTER, MAX_FONT_SCALE, RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { MaxFontScaleContext } from "./FontScaleLimit";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { ToastHost } from "./Toast";

const ENTRY_OFFSET = 80;
const CLOSE_DRAG_DISTANCE = 80;
const DISMISSAL_DELAY_MS = 100;
const SPRING = { overshootClamping: true };

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Actions pinned below the content. */
  footer?: ReactNode;
  /** Fills the screen and leaves scrolling to the children, for a long list. */
  isFullHeight?: boolean;
}

let mountedSheetCount = 0;

/**
 * Returns false for a moment when this sheet replaces another: iOS refuses to present a modal
 * while one is being dismissed, and React Native does not retry.
 */
function useCanPresent(): boolean {
  const [canPresent, setCanPresent] = useState(() => mountedSheetCount === 0);
  useEffect(() => {
    mountedSheetCount += 1;
    const timer = canPresent
      ? undefined
      : setTimeout(() => setCanPresent(true), DISMISSAL_DELAY_MS);
    return () => {
      mountedSheetCount -= 1;
      clearTimeout(timer);
    };
  }, [canPresent]);
  return canPresent;
}

/** A modal bottom sheet, open while it is mounted and its screen has focus. */
export function Sheet(props: SheetProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const canPresent = useCanPresent();
  // `KeyboardAvoidingView` does not notice a keyboard that is already open.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      visible={isFocused && canPresent}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={props.onClose}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={[StyleSheet.absoluteFill, styles.scrim]}
        />
        <Pressable accessible={false} onPress={props.onClose} style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.layout, { paddingTop: top + SPACING.md }]}
        >
          {/* A sheet scrolls, so it does not inherit the limit of the control that opened it. */}
          <MaxFontScaleContext value={MAX_FONT_SCALE}>
            <SheetPanel {...props} />
          </MaxFontScaleContext>
        </KeyboardAvoidingView>
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

function SheetPanel({ title, onClose, footer, isFullHeight, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const bottomPadding = { paddingBottom: Math.max(bottom, SPACING.lg) };
  const isScrollingToEdge = !footer && !isFullHeight;
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withSpring(0, SPRING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(SPACING.sm)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSE_DRAG_DISTANCE) onClose();
      offsetY.set(withSpring(0, SPRING));
    });

  return (
    <Animated.View
      testID="sheet"
      style={[
        styles.panel,
        isFullHeight && styles.fill,
        !isScrollingToEdge && bottomPadding,
        offsetStyle,
      ]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} style={styles.header}>
          <View style={styles.grabber} />
          <Row gap="sm">
            <AppText variant="title" role="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" variant="plain" onPress={onClose} />
          </Row>
        </View>
      </GestureDetector>
      {isFullHeight ? (
        <View style={[styles.content, styles.fill]}>{children}</View>
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, isScrollingToEdge && bottomPadding]}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: palette.scrim },
  layout: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.accentBorder,
    backgroundColor: palette.backgroundEnd,
  },
  header: { paddingLeft: GUTTER, paddingRight: SPACING.sm, paddingBottom: SPACING.sm },
  grabber: {
    alignSelf: "center",
    width: 38,
    height: 4,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.track,
  },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  footer: { gap: SPACING.sm, paddingTop: SPACING.lg, paddingHorizontal: GUTTER },
}));
