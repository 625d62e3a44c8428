import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { FactRow } from "@/components/Fact";
import { Column } from "@/components/Stack";
import { formatBortleClass } from "@/formats/bortleText";
import { formatGeographicPosition } from "@/formats/geographicCoordinates";
import { formatTimeZone } from "@/formats/time";
import type { Site } from "@/models/site";
import { useNowMs } from "@/state/useClock";

import { SkyGlowPreview } from "./SkyGlowPreview";

/** In a shorter window the picture would push the other sites out of view. */
const MIN_PICTURE_WINDOW_HEIGHT = 700;

export function SiteSummary({ site }: { site: Site }): ReactNode {
  const nowMs = useNowMs();
  const { height } = useWindowDimensions();
  return (
    <>
      {height >= MIN_PICTURE_WINDOW_HEIGHT && <SkyGlowPreview bortle={site.bortle} />}
      <Column gap="xs">
        <FactRow label="Sky" value={formatBortleClass(site.bortle)} />
        <FactRow label="Coordinates" value={formatGeographicPosition(site)} />
        <FactRow label="Time zone" value={formatTimeZone(site.tz, nowMs)} />
      </Column>
    </>
  );
}
