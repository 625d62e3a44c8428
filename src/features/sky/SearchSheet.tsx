import { FlashList } from "@shopify/flash-list";
import { useMemo, useState, type ReactNode } from "react";

import { getTargetHorizontalPosition, type SkySnapshot } from "@/astronomy/solarSystem";
import { AppText } from "@/components/AppText";
import { EmptyState, LoadingState } from "@/components/EmptyState";
import type { IconName } from "@/components/Icon";
import { Divider, ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { SearchField } from "@/components/TextField";
import { formatSkyPosition, formatTargetSubtitle, getTargetTitle } from "@/formats/skyTargetText";
import { BODY_NAMES, getTargetKey, type SkyTarget } from "@/models/skyTarget";
import { computeClearanceDeg } from "@/planning/targetPass";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";

import { useTargetSearch } from "./useTargetSearch";

interface SearchSheetProps {
  snapshot: SkySnapshot;
  onSelect(target: SkyTarget): void;
  onClose(): void;
}

const SUGGESTED_OBJECT_COUNT = 15;
const NAKED_EYE_PLANET_MAG = 2;

function getTargetIcon(target: SkyTarget): IconName {
  if (target.kind !== "body") return target.kind === "star" ? "star-outline" : "telescope-outline";
  if (target.name === "Sun") return "sunny-outline";
  return target.name === "Moon" ? "moon-outline" : "planet-outline";
}

/** Lists the Moon and bright planets that are up, then the highest featured objects. */
function useSuggestions(snapshot: SkySnapshot): SkyTarget[] {
  const { featuredObjects } = useCatalog();
  const { horizonAltitudesDeg } = useActiveSite();
  return useMemo(() => {
    const listRisenTargets = (targets: SkyTarget[]): SkyTarget[] =>
      targets
        .map((target) => ({ target, position: getTargetHorizontalPosition(target, snapshot) }))
        .filter(({ position }) => computeClearanceDeg(position, horizonAltitudesDeg) > 0)
        .sort((a, b) => b.position.altDeg - a.position.altDeg)
        .map(({ target }) => target);
    const bodyNames = BODY_NAMES.filter(
      (name) => name !== "Sun" && snapshot.bodies[name].mag < NAKED_EYE_PLANET_MAG,
    );
    const bodies = listRisenTargets(bodyNames.map((name) => ({ kind: "body", name })));
    const objects = listRisenTargets(featuredObjects.map((dso) => ({ kind: "dso", dso })));
    return [...bodies, ...objects.slice(0, SUGGESTED_OBJECT_COUNT)];
  }, [featuredObjects, horizonAltitudesDeg, snapshot]);
}

function TargetRow({
  target,
  snapshot,
  onSelect,
}: Omit<SearchSheetProps, "onClose"> & { target: SkyTarget }): ReactNode {
  const position = getTargetHorizontalPosition(target, snapshot);
  const isUp = computeClearanceDeg(position, useActiveSite().horizonAltitudesDeg) > 0;
  return (
    <ListRow
      title={getTargetTitle(target)}
      detail={formatTargetSubtitle(target, snapshot)}
      icon={getTargetIcon(target)}
      trailing={
        <AppText variant={isUp ? "captionStrong" : "caption"}>
          {isUp ? formatSkyPosition(position) : "Not up"}
        </AppText>
      }
      onPress={() => onSelect(target)}
    />
  );
}

export function SearchSheet({ snapshot, onSelect, onClose }: SearchSheetProps): ReactNode {
  const [query, setQuery] = useState("");
  const results = useTargetSearch(query);
  const suggestions = useSuggestions(snapshot);
  const hasQuery = query.trim() !== "";
  const emptyState = results ? (
    <EmptyState
      icon="search-outline"
      title="Nothing found"
      message="Try a name such as Andromeda, Vega or Saturn, or a number such as M 31 or NGC 7000."
    />
  ) : (
    <LoadingState message="Opening the catalogue" />
  );

  return (
    <Sheet title="Search the sky" isFullHeight onClose={onClose}>
      <SearchField
        placeholder="Object, star or planet"
        autoFocus
        value={query}
        onChangeText={setQuery}
      />
      {!hasQuery && suggestions.length > 0 && <AppText variant="label">Above your horizon</AppText>}
      <FlashList
        data={hasQuery ? results : suggestions}
        keyExtractor={getTargetKey}
        renderItem={({ item }) => (
          <TargetRow target={item} snapshot={snapshot} onSelect={onSelect} />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={hasQuery ? emptyState : null}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
      />
    </Sheet>
  );
}
