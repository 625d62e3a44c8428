import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function MenuScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="Menu" hasBackButton />} />;
}
