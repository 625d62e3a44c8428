import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";

import { useEntitlement } from "@/state/EntitlementContext";
import { useSettings } from "@/state/SettingsContext";
import { RADIUS, SPACING, TOUCH_TARGET } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Stack";
import { useShowToast } from "./Toast";
import { Touchable, type TouchableProps } from "./Touchable";
import { useGuardedAction } from "./useGuardedAction";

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
  const dismissNotice = useGuardedAction(() => updateSettings({ isLockNoticeDismissed: true }));

  function openSubscription(): void {
    void dismissNotice();
    navigation.navigate("Subscription");
  }

  function showNotice(): void {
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

  const isWide = description !== undefined;
  const containerProps = {
    "aria-label": `${label}, locked, for subscribers`,
    accessibilityHint: "Subscription is in the Menu tab",
    style: [styles.lock, isWide && styles.wideLock, style],
  };
  const content = isWide ? (
    <>
      <Row justify="space-between" canWrap style={styles.titleRow}>
        <AppText variant="detailStrong" color="body">
          {label}
        </AppText>
        <SubscribersTag />
      </Row>
      <AppText variant="caption">{description}</AppText>
    </>
  ) : (
    <>
      <AppText variant="detailStrong" color="body" align="center">
        {label}
      </AppText>
      <SubscribersTag />
    </>
  );

  // Once its notice is dismissed the lock has no action, so it is no longer a button.
  return settings.isLockNoticeDismissed ? (
    <View accessible {...containerProps}>
      {content}
    </View>
  ) : (
    <Touchable onPress={showNotice} {...containerProps}>
      {content}
    </Touchable>
  );
}

function SubscribersTag(): ReactNode {
  return (
    <Row gap="xs">
      <Icon name="lock-closed-outline" size={12} color="accent" />
      <AppText variant="caption" color="accent">
        Subscribers
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook((palette) => ({
  lock: {
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.glass,
  },
  wideLock: { alignItems: "stretch", gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  titleRow: { columnGap: SPACING.md },
}));
