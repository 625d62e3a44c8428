import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { findUnusableCause } from "@/planning/yearSummary";
import { useActiveSite } from "@/state/NightContext";

import { describeUnusableCause } from "./plannerText";
import type { TargetYear } from "./useTargetYear";

interface UnusableStateProps {
  year: TargetYear;
  onChangeTarget(): void;
}

/** Says why the target has no usable time in the whole year. */
export function UnusableState({ year, onChangeTarget }: UnusableStateProps): ReactNode {
  const navigation = useNavigation();
  const { site } = useActiveSite();
  const cause = useMemo(() => findUnusableCause(year.dso, year.nights, site), [year, site]);
  return (
    <EmptyState
      isFullScreen
      icon={cause.kind === "daylight" ? "sunny-outline" : "eye-off-outline"}
      {...describeUnusableCause(cause, site.name)}
    >
      <Button label="Choose another target" onPress={onChangeTarget} />
      {cause.kind === "horizon" ? (
        <Button
          label="Edit horizon"
          variant="secondary"
          onPress={() => navigation.navigate("HorizonEditor")}
        />
      ) : (
        <Button
          label="Change site"
          variant="secondary"
          onPress={() => navigation.navigate("Sites")}
        />
      )}
    </EmptyState>
  );
}
