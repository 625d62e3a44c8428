import type { ReactNode } from "react";

import { Notice } from "@/components/Notice";
import { isMoonBright, MOONLIGHT_TOLERANT_GROUPS } from "@/planning/brightMoon";
import { useNight } from "@/state/NightContext";

import { useScoredOutlook } from "./useScoredOutlook";
import type { FilterControls } from "./useTargetFilters";

/** Offers a type filter under a bright Moon, because the score penalises every type equally. */
export function BrightMoonNotice({
  onChangeFilters,
}: Pick<FilterControls, "onChangeFilters">): ReactNode {
  const { night } = useNight();
  const outlook = useScoredOutlook();
  if (!outlook || outlook.rating === "cloudy") return null;

  const intervals = outlook.clearHours > 0 ? outlook.clearIntervals : [outlook.range];
  return (
    isMoonBright(night, intervals) && (
      <Notice
        icon="moon-outline"
        message="Moonlight washes out galaxies and dust clouds."
        action={{
          label: "Hide them",
          onPress: () => onChangeFilters({ typeGroups: MOONLIGHT_TOLERANT_GROUPS }),
        }}
      />
    )
  );
}
