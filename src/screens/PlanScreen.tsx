import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function PlanScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="Plan" hasBackButton />} />;
}
