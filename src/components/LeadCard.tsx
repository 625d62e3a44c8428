import type { PropsWithChildren, ReactNode } from "react";

import type { ColorName } from "@/theme/palettes";

import { AppText } from "./AppText";
import { Card } from "./Card";
import { Column } from "./Stack";
import { useIsCompact } from "./useIsCompact";

/** A longer title is set one size smaller. */
const MAX_LARGE_TITLE_LENGTH = 60;

interface LeadCardProps extends PropsWithChildren {
  label: string;
  labelColor?: ColorName;
  title: string;
  message?: string;
}

/** A screen's answer, above its evidence. */
export function LeadCard({
  label,
  labelColor,
  title,
  message,
  children,
}: LeadCardProps): ReactNode {
  const isTitleSmall = useIsCompact() || title.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <Card isLead>
      <Column gap="xs">
        <AppText variant="label" color={labelColor}>
          {label}
        </AppText>
        <AppText variant={isTitleSmall ? "heading" : "title"} role="heading" aria-live="polite">
          {title}
        </AppText>
        {message ? <AppText variant="detail">{message}</AppText> : null}
      </Column>
      {children}
    </Card>
  );
}
