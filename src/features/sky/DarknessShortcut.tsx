import { useMemo, type ReactNode } from "react";

import { computeNight } from "@/astronomy/night";
import { Chip } from "@/components/Chip";
import { useActiveSite, useNight } from "@/state/NightContext";
import { useTimeFormat } from "@/state/useTimeFormat";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

interface DarknessShortcutProps {
  nowMs: number;
  onPickTime(timeMs: number): void;
}

/** Jumps to the start of tonight's imaging window. Renders nothing unless that is still to come. */
export function DarknessShortcut({ nowMs, onPickTime }: DarknessShortcutProps): ReactNode {
  const styles = useStyles();
  const { site } = useActiveSite();
  const { tonightDate } = useNight();
  const { formatTime } = useTimeFormat();
  const startMs = useMemo(
    () => computeNight(site, tonightDate).window?.startMs,
    [site, tonightDate],
  );
  if (startMs === undefined || nowMs >= startMs) return null;

  return (
    <Chip
      icon="moon-outline"
      label={`See tonight at ${formatTime(startMs)}`}
      onPress={() => onPickTime(startMs)}
      style={styles.chip}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  chip: {
    alignSelf: "flex-start",
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    borderColor: palette.accentBorder,
    backgroundColor: palette.glass,
  },
}));
