import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function SkyScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="Sky" hasBackButton />} />;
}
