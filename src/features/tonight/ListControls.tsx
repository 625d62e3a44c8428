import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/Chip";
import { FontScaleLimit } from "@/components/FontScaleLimit";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Row } from "@/components/Stack";
import { useIsCompact } from "@/components/useIsCompact";
import { formatCount, formatInteger } from "@/formats/quantities";
import { NO_FILTERS, type TargetFilters } from "@/planning/targetFilters";
import { useNight } from "@/state/NightContext";
import { useRigs } from "@/state/RigsContext";
import { RADIUS } from "@/theme/metrics";

import { BrightMoonNotice } from "./BrightMoonNotice";
import type { FilterControls } from "./useTargetFilters";
import type { ListScope, TargetList } from "./useTargetList";

/** Counts the filters that the sheet sets. "Fits my rig" shows its own state. */
function countSheetFilters({ typeGroups, mustFitRig, ...limits }: TargetFilters): number {
  const limitCount = Object.values(limits).filter((limit) => limit !== null).length;
  return limitCount + (typeGroups.length > 0 ? 1 : 0);
}

function formatMatchCount({ targets, unfilteredCount, isProvisional }: TargetList): string {
  if (isProvisional) return "counting targets…";
  return `${formatInteger(targets.length)} of ${formatCount(unfilteredCount, "target")}`;
}

interface ListControlsProps extends FilterControls {
  scope: ListScope;
  list: TargetList | undefined;
  onChangeScope(scope: ListScope): void;
  onOpenFilters(): void;
}

export function ListControls({
  scope,
  list,
  filters,
  onChangeScope,
  onChangeFilters,
  onOpenFilters,
}: ListControlsProps): ReactNode {
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { activeRig } = useRigs();
  const { night } = useNight();
  const filterCount = countSheetFilters(filters);
  if (!night.window) return null;

  function toggleRigFilter(): void {
    onChangeFilters({ mustFitRig: !filters.mustFitRig });
    if (!activeRig) navigation.navigate("RigForm");
  }

  return (
    <>
      <FontScaleLimit>
        <Row gap={isCompact ? "xs" : "sm"} canWrap>
          <Chip
            label={isCompact ? "Top" : "Top targets"}
            aria-label="Top targets"
            isSelected={scope === "top"}
            onPress={() => onChangeScope("top")}
          />
          <Chip
            label="All"
            isSelected={scope === "all"}
            isBusy={list?.isProvisional}
            onPress={() => onChangeScope("all")}
          />
          <Chip label="Fits my rig" isSelected={filters.mustFitRig} onPress={toggleRigFilter} />
          <IconButton
            icon="options-outline"
            label="Filters"
            isSelected={filterCount > 0}
            onPress={onOpenFilters}
            style={styles.filterButton}
          />
        </Row>
      </FontScaleLimit>
      {filterCount === 0 && <BrightMoonNotice onChangeFilters={onChangeFilters} />}
      {filterCount > 0 && list && list.targets.length > 0 && (
        <Notice
          icon="funnel-outline"
          message={`${formatCount(filterCount, "filter")}: ${formatMatchCount(list)}`}
          action={{
            label: "Clear",
            onPress: () => onChangeFilters({ ...NO_FILTERS, mustFitRig: filters.mustFitRig }),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filterButton: { marginLeft: "auto", borderRadius: RADIUS.control },
});
