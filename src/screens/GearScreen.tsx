import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function GearScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="Gear" hasBackButton />} />;
}
