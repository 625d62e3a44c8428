import { useState, type ReactNode } from "react";

import { MS_PER_DAY, MS_PER_HOUR } from "@/utils/time";

import type { FakeClock } from "./fakeClock";
import { OptionRow } from "./PanelControls";

/** `null` returns to the device's time. */
const OFFSETS_MS: Record<string, number | null> = {
  device: null,
  "−1 h": -MS_PER_HOUR,
  "+1 h": MS_PER_HOUR,
  "−1 day": -MS_PER_DAY,
  "+1 day": MS_PER_DAY,
  "+30 days": 30 * MS_PER_DAY,
};

export function ClockControl({ clock }: { clock: FakeClock }): ReactNode {
  const [nowMs, setNowMs] = useState(clock.getNowMs);

  function applyOffset(label: string): void {
    const offsetMs = OFFSETS_MS[label];
    clock.setNow(offsetMs === null ? null : new Date(clock.getNowMs() + offsetMs).toISOString());
    setNowMs(clock.getNowMs());
  }

  return (
    <OptionRow
      title={`Clock: ${new Date(nowMs).toUTCString()}`}
      options={Object.keys(OFFSETS_MS)}
      onSelect={applyOffset}
    />
  );
}
