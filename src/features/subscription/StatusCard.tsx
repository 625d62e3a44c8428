import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column, Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatDateWithYear } from "@/formats/time";
import type { Entitlement } from "@/models/entitlement";
import { SUBSCRIPTION_PLANS } from "@/services/billing";
import { useEntitlement } from "@/state/EntitlementContext";
import { useServices } from "@/state/ServicesContext";
import { useNowMs } from "@/state/useClock";
import type { ColorName } from "@/theme/palettes";
import { getCivilDate } from "@/utils/civilDate";

import { PLAN_NAMES } from "./planNames";
import { YearEmblem } from "./YearEmblem";

const EMBLEM_WIDTH_FRACTION = 0.27;
const MAX_COMPACT_EMBLEM_SIZE = 60;
const MAX_EMBLEM_SIZE = 120;

interface StatusText {
  label: string;
  color: ColorName;
  title: string;
  message: string;
}

function describeActivePlan(
  { productId, expiresAt }: Entitlement,
  nowMs: number,
  tz: string,
): string {
  const plan = SUBSCRIPTION_PLANS.find(({ id }) => id === productId);
  const planText = plan ? `${PLAN_NAMES[plan.period]} plan` : "Subscribed";
  // A past date is only a renewal that the store has not confirmed yet.
  if (!expiresAt || Date.parse(expiresAt) < nowMs) {
    return `${planText}. Thank you for supporting Alidade.`;
  }
  return `${planText}, paid until ${formatDateWithYear(getCivilDate(Date.parse(expiresAt), tz))}.`;
}

function useStatusText(): StatusText {
  const { billing, clock } = useServices();
  const { entitlement, isPurchasePending } = useEntitlement();
  const nowMs = useNowMs();

  if (entitlement?.active) {
    return {
      label: "Active",
      color: "good",
      title: "Everything is unlocked",
      message: describeActivePlan(entitlement, nowMs, clock.getTimeZone()),
    };
  }
  if (isPurchasePending) {
    return {
      label: "Pending",
      color: "caution",
      title: "Waiting for approval",
      message: `Everything unlocks as soon as ${billing.storeName} confirms the payment.`,
    };
  }
  if (entitlement?.productId) {
    return {
      label: "Plan ended",
      color: "caution",
      title: "Your work is safe",
      message: "Nothing was deleted. Saved mosaics still open, and the rest returns if you renew.",
    };
  }
  return {
    label: "Optional",
    color: "accent",
    title: "Plan beyond tonight",
    message: "Tonight stays free. Subscribe for long projects and faint targets.",
  };
}

export function StatusCard(): ReactNode {
  const { label, color, title, message } = useStatusText();
  const { width } = useWindowDimensions();
  const maxEmblemSize = useIsCompact() ? MAX_COMPACT_EMBLEM_SIZE : MAX_EMBLEM_SIZE;
  return (
    <Card isLead>
      <Row gap="lg">
        <YearEmblem
          size={Math.min(width * EMBLEM_WIDTH_FRACTION, maxEmblemSize)}
          isDimmed={color === "caution"}
        />
        <Column isFlexible gap="xs" aria-live="polite">
          <AppText variant="label" color={color}>
            {label}
          </AppText>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="detail">{message}</AppText>
        </Column>
      </Row>
    </Card>
  );
}
