import {
  useCallback,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { AccessibilityInfo } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createRequiredContext } from "@/state/createRequiredContext";
import { FADE_DURATION_MS, GUTTER, RADIUS, SPACING } from "@/theme/metrics";
import type { ColorName } from "@/theme/palettes";
import { createStylesHook } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";
import { TextButton, type TextAction } from "./TextButton";

const TOAST_DURATION_MS = 4000;

export interface Toast {
  message: string;
  icon?: IconName;
  color?: ColorName;
  /** A toast with actions stays until one of them is pressed or another toast replaces it. */
  actions?: readonly TextAction[];
}

/** Shows `toast`, or hides the current one when given `null`. */
type ShowToast = (toast: Toast | null) => void;

interface ToastHostState {
  toast: Toast | null;
  topHostId: string | undefined;
  /** Returns the function that unregisters the host. */
  registerHost(hostId: string): () => void;
}

const [ShowToastContext, useShowToast] = createRequiredContext<ShowToast>("ShowToast");
const [ToastHostContext, useToastHost] = createRequiredContext<ToastHostState>("ToastHost");
export { useShowToast };

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    if (toast.actions) return;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  const registerHost = useCallback((hostId: string) => {
    setHostIds((ids) => [...ids, hostId]);
    return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
  }, []);
  const hostState = useMemo(
    () => ({ toast, topHostId: hostIds.at(-1), registerHost }),
    [toast, hostIds, registerHost],
  );

  return (
    <ShowToastContext value={setToast}>
      <ToastHostContext value={hostState}>
        {children}
        <ToastHost />
      </ToastHostContext>
    </ShowToastContext>
  );
}

/** Draws the current toast. A modal covers the root host, so it mounts its own; the newest one draws. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const showToast = useShowToast();
  const { toast, topHostId, registerHost } = useToastHost();
  const hostId = useId();
  useEffect(() => registerHost(hostId), [hostId, registerHost]);

  if (!toast || hostId !== topHostId) return null;
  const { message, icon = "checkmark-circle-outline", color = "good", actions } = toast;
  return (
    <Animated.View
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[styles.toast, { top: top + SPACING.sm, pointerEvents: actions ? "auto" : "none" }]}
    >
      <Row gap="md" style={styles.messageRow}>
        <Icon name={icon} color={color} />
        <AppText variant="detail" color="title" style={styles.message}>
          {message}
        </AppText>
      </Row>
      {actions && (
        <Row gap="xl" justify="flex-end" style={styles.actions}>
          {actions.map((action) => (
            <TextButton
              key={action.label}
              {...action}
              onPress={() => {
                showToast(null);
                action.onPress();
              }}
            />
          ))}
        </Row>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.accentBorder,
    backgroundColor: palette.surface,
    boxShadow: `0 8px 24px ${palette.scrim}`,
  },
  messageRow: { paddingVertical: 14 },
  message: { flex: 1 },
  actions: { marginTop: -SPACING.md },
}));
