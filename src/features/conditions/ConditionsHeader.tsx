import type { ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { ForecastCredit } from "@/components/ForecastCredit";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Row } from "@/components/Stack";
import { useForecast } from "@/state/ForecastContext";
import { useActiveSite } from "@/state/NightContext";

/** The width that the title and the credit need side by side, at the default text size. */
const MIN_INLINE_CREDIT_WIDTH = 310;

export function ConditionsHeader(): ReactNode {
  const { site } = useActiveSite();
  const hasForecast = useForecast().hours.length > 0;
  const { width, fontScale } = useWindowDimensions();
  const isCreditInline = width / fontScale >= MIN_INLINE_CREDIT_WIDTH;
  const credit = hasForecast && <ForecastCredit isStacked={isCreditInline} />;
  return (
    <>
      <ScreenHeader eyebrow={site.name} title="Conditions" trailing={isCreditInline && credit} />
      {!isCreditInline && <Row>{credit}</Row>}
    </>
  );
}
