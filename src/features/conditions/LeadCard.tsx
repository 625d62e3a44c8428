import type { PropsWithChildren, ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Stack";
import type { ColorName } from "@/theme/palettes";

import type { OutlookText } from "./outlookText";

/** The screen's answer, above its evidence. */
export function LeadCard({
  label,
  labelColor = "secondary",
  headline,
  detail,
  children,
}: PropsWithChildren<OutlookText & { labelColor?: ColorName }>): ReactNode {
  return (
    <Card isLead>
      <Column accessible aria-live="polite">
        <AppText variant="label" color={labelColor}>
          {label}
        </AppText>
        <AppText variant="title">{headline}</AppText>
        <AppText variant="detail">{detail}</AppText>
      </Column>
      {children}
    </Card>
  );
}
