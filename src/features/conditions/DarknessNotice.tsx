import { useMemo, type ReactNode } from "react";

import { findNextDarkDate } from "@/astronomy/night";
import { NauticalNotice } from "@/components/NauticalNotice";
import { Notice } from "@/components/Notice";
import { formatDate } from "@/formats/time";
import { useActiveSite, useNight } from "@/state/NightContext";

/** Explains a night without full darkness. Renders nothing for any other. */
export function DarknessNotice(): ReactNode {
  const { site } = useActiveSite();
  const { night } = useNight();
  const nextDarkDate = useMemo(
    () => (night.window ? null : findNextDarkDate(site, night.date)),
    [site, night],
  );

  if (!nextDarkDate) return <NauticalNotice night={night} />;
  const message = `The next night dark enough for deep-sky imaging is ${formatDate(nextDarkDate)}.`;
  return <Notice icon="sunny-outline" message={message} />;
}
