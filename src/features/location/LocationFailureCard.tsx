import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Icon, type IconName } from "@/components/Icon";
import { Column, Row } from "@/components/Stack";
import { useOpenSystemSettings } from "@/components/useOpenSystemSettings";
import type { LocationFailure } from "@/services/location";

const FAILURE_TEXTS: Record<LocationFailure, { icon: IconName; title: string; message: string }> = {
  denied: {
    icon: "hand-left-outline",
    title: "Location not shared",
    message: "Alidade works just as well without it. Search for your town or enter coordinates.",
  },
  blocked: {
    icon: "lock-closed-outline",
    title: "Location access is off",
    message: "Allow it for Alidade in your phone’s settings, or search for your town.",
  },
  servicesOff: {
    icon: "power-outline",
    title: "Location services are off",
    message: "Turn them on in your phone’s settings and try again, or search for your town.",
  },
  timeout: {
    icon: "time-outline",
    title: "No position yet",
    message: "Your phone took too long. Try again under open sky, or search for your town.",
  },
  unavailable: {
    icon: "alert-circle-outline",
    title: "Position unavailable",
    message: "Your phone could not tell where it is. Try again, or search for your town.",
  },
};

export function LocationFailureCard({ failure }: { failure: LocationFailure }): ReactNode {
  const { icon, title, message } = FAILURE_TEXTS[failure];
  const openSettings = useOpenSystemSettings();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <Card isLead>
      <Row gap="md" align="flex-start">
        <Icon name={icon} size={24} color="caution" />
        <Column isFlexible gap="xs">
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
          <AppText variant="detail">{message}</AppText>
        </Column>
      </Row>
      {failure === "blocked" && (
        <Button
          label="Open settings"
          variant="secondary"
          icon="open-outline"
          onPress={openSettings}
        />
      )}
    </Card>
  );
}
