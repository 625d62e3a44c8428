import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";

import { useEntitlement } from "@/state/EntitlementContext";
import { useSettings } from "@/state/SettingsContext";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Column, Row } from "./Stack";
import { useShowToast } from "./Toast";
import { Touchable, type TouchableProps } from "./Touchable";
import { useAsyncAction } from "./useAsyncAction";

interface LockProps extends Pick<TouchableProps, "style"> {
  /** The name of the locked feature, such as "Plan year". */
  label: string;
  /** With a description the lock is a full-width row; without one it has the size of a button. */
  description?: string;
}

/** Renders `children` for a subscriber, and the app's one lock in their place for anyone else. */
export function SubscriberGate({
  children,
  ...lockProps
}: PropsWithChildren<LockProps>): ReactNode {
  return useEntitlement().isSubscriber ? children : <Lock {...lockProps} />;
}

function Lock({ label, description, style }: LockProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { settings, updateSettings } = useSettings();
  const [dismissNotice] = useAsyncAction(() => updateSettings({ isLockNoticeDismissed: true }));

  function openSubscription(): void {
    void dismissNotice();
    navigation.navigate("Subscription");
  }

  function showNotice(): void {
    if (settings.isLockNoticeDismissed) return;
    showToast({
      message: `${label}: included with the subscription.`,
      icon: "lock-closed-outline",
      color: "accent",
      actions: [
        { label: "Dismiss", onPress: dismissNotice },
        {
          label: "See subscription",
          role: "link",
          onPress: openSubscription,
        },
      ],
    });
  }

  return (
    <Touchable
      aria-label={`${label}, locked, for subscribers`}
      onPress={showNotice}
      accessibilityHint="Subscription is in the Menu tab"
      style={[styles.lock, description !== undefined && styles.wideLock, style]}
    >
      <Column isFlexible={description !== undefined}>
        <AppText variant="detailStrong" color="body" align={description ? "left" : "center"}>
          {label}
        </AppText>
        {description ? <AppText variant="caption">{description}</AppText> : null}
      </Column>
      <Row gap="xs">
        <Icon name="lock-closed-outline" size={12} color="accent" />
        <AppText variant="caption" color="accent">
          Subscribers
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  lock: {
    alignItems: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.glass,
  },
  wideLock: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
  },
}));
