import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function TraceHorizonScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="TraceHorizon" hasBackButton />} />;
}
