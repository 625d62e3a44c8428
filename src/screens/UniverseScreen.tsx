import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function UniverseScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="Universe" hasBackButton />} />;
}
