import { useState, type ReactNode } from "react";
import { Pressable, ScrollView, StyleSheet, Text, View } from "react-native";

import { RADIUS, SPACING } from "@/theme/metrics";
import { NAVY_PALETTE } from "@/theme/palettes";

import { ClockControl } from "./ClockControl";
import type { FakeServices } from "./fakeServices";
import { ForecastControl } from "./ForecastControl";
import { MotionControls } from "./MotionControls";
import { StateControl } from "./PanelControls";

interface DevPanelProps {
  services: FakeServices;
  onRestartApp(): void;
}

/** A drawer that sets each fake. Closed, it is a narrow tab inside the right gutter. */
export function DevPanel({ services, onRestartApp }: DevPanelProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.drawer}>
      <Pressable
        role="button"
        aria-label="Developer panel"
        hitSlop={SPACING.sm}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.tab}
      >
        <Text style={styles.tabText}>{isOpen ? "›" : "‹"}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          <ClockControl clock={services.clock} />
          <ForecastControl services={services} onRestartApp={onRestartApp} />
          <StateControl
            title="Location"
            fake={services.location}
            states={["device", "boulder", "denied", "blocked", "servicesOff", "timeout"]}
          />
          <StateControl
            title="Subscription"
            fake={services.billing}
            states={["free", "active", "lapsed", "pending", "restorable", "error"]}
          />
          <StateControl
            title="Next purchase"
            fake={{
              getState: services.billing.getPurchaseOutcome,
              setState: services.billing.setPurchaseOutcome,
            }}
            states={["purchased", "pending", "cancelled", "failed"]}
          />
          <StateControl
            title="Sharing"
            fake={services.fileExchange}
            states={["working", "failing"]}
          />
          <StateControl
            title="Camera"
            fake={services.camera}
            states={["granted", "denied", "blocked"]}
          />
          <MotionControls motion={services.motion} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  drawer: {
    position: "absolute",
    top: "18%",
    bottom: "18%",
    right: 0,
    flexDirection: "row",
    alignItems: "center",
    pointerEvents: "box-none",
  },
  tab: {
    width: 12,
    height: 48,
    alignItems: "center",
    justifyContent: "center",
    borderTopLeftRadius: RADIUS.cell,
    borderBottomLeftRadius: RADIUS.cell,
    backgroundColor: NAVY_PALETTE.track,
  },
  tabText: { color: NAVY_PALETTE.secondary },
  panel: {
    width: 280,
    maxHeight: "100%",
    borderRadius: RADIUS.control,
    backgroundColor: NAVY_PALETTE.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.md },
});
