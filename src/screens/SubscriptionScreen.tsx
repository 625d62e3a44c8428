import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function SubscriptionScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="Subscription" hasBackButton />} />;
}
