import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactNode } from "react";

import { findNextDarkDate } from "@/astronomy/night";
import { Button } from "@/components/Button";
import { EmptyState, LoadingState } from "@/components/EmptyState";
import { formatCount } from "@/formats/quantities";
import { formatDate } from "@/formats/time";
import { useActiveSite, useNight } from "@/state/NightContext";

import type { TargetList } from "./useTargetList";

function NoDarknessState(): ReactNode {
  const { site } = useActiveSite();
  const { night, selectDate } = useNight();
  const nextDarkDate = useMemo(() => findNextDarkDate(site, night.date), [site, night.date]);
  return (
    <EmptyState
      icon="sunny-outline"
      title="It stays too light"
      message={`The Sun does not sink far enough for deep-sky imaging. Darkness returns on ${formatDate(nextDarkDate)}.`}
    >
      <Button
        label={`Go to ${formatDate(nextDarkDate)}`}
        onPress={() => selectDate(nextDarkDate)}
      />
    </EmptyState>
  );
}

interface EmptyTargetListProps {
  list: TargetList | undefined;
  onClearFilters(): void;
}

/** Names the reason that the list has no cards: daylight, loading, the filters or the horizon. */
export function EmptyTargetList({ list, onClearFilters }: EmptyTargetListProps): ReactNode {
  const navigation = useNavigation();
  const { night } = useNight();

  if (!night.window) return <NoDarknessState />;
  if (!list || list.isProvisional) return <LoadingState message="Ranking targets…" />;
  if (list.unfilteredCount > 0) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No targets match your filters"
        message={`Without them, the list has ${formatCount(list.unfilteredCount, "target")}.`}
      >
        <Button label="Clear filters" onPress={onClearFilters} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="home-outline"
      title="No targets clear your horizon tonight"
      message="Everything stays behind your skyline while it is dark. Check that it is not drawn too high."
    >
      <Button label="Edit horizon" onPress={() => navigation.navigate("HorizonEditor")} />
    </EmptyState>
  );
}
