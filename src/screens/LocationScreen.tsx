import type { ReactNode } from "react";

import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";

export function LocationScreen(): ReactNode {
  return <ScrollScreen header={<ScreenHeader title="Location" hasBackButton />} />;
}
