import type { ReactNode } from "react";

import { useTimeFormat } from "@/state/useTimeFormat";

import { AppText } from "./AppText";

/** Names the site's zone. Renders nothing if the phone's clock agrees with it at `timeMs`. */
export function ZoneCaption({ timeMs }: { timeMs: number }): ReactNode {
  const zoneName = useTimeFormat().formatForeignZone(timeMs);
  return zoneName !== null && <AppText variant="caption">Times are in {zoneName}</AppText>;
}
