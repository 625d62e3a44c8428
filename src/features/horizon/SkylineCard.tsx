import type { ReactNode } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { formatPercent } from "@/formats/quantities";
import { computeOpenSkyFraction } from "@/planning/horizonEditing";
import { SPACING } from "@/theme/metrics";

import { Panorama, type StrokeHandler } from "./Panorama";

interface SkylineCardProps {
  altitudesDeg: readonly number[];
  onStroke?: StrokeHandler;
}

export function SkylineCard({ altitudesDeg, onStroke }: SkylineCardProps): ReactNode {
  return (
    <Card isLead style={{ gap: SPACING.sm, paddingVertical: 10 }}>
      <AppText variant="heading" maxFontSizeMultiplier={1.15}>
        {formatPercent(computeOpenSkyFraction(altitudesDeg))} of usable sky is open
      </AppText>
      <Panorama altitudesDeg={altitudesDeg} onStroke={onStroke} />
    </Card>
  );
}
