import { useMemo, type ReactNode } from "react";

import { getTargetHorizontalPosition, type SkySnapshot } from "@/astronomy/solarSystem";
import { createSearchIndex, type Searchable, type SearchIndex } from "@/catalog/search";
import { SearchSheet } from "@/components/SearchSheet";
import { getTargetTitle } from "@/formats/skyTargetText";
import type { Dso } from "@/models/dso";
import { BODY_NAMES, type SkyTarget } from "@/models/skyTarget";
import { computeClearanceDeg } from "@/planning/targetPass";
import { useCatalog } from "@/state/CatalogContext";
import { useActiveSite } from "@/state/NightContext";
import { useSearchIndex } from "@/state/useSearchIndex";
import { useStarChart } from "@/state/useStarChart";

import { TargetRow } from "./TargetRow";

interface TargetSearchSheetProps {
  snapshot: SkySnapshot;
  onSelect(target: SkyTarget): void;
  onClose(): void;
}

/** A deep-sky object is indexed as it is, which reuses the catalogue's shared index. */
type SearchItem = Dso | (Searchable & { target: SkyTarget });

/** Stars and planets this bright rank with the featured objects. */
const PROMINENT_MAG = 2.1;
const SUGGESTED_OBJECT_COUNT = 15;

function createSearchItem(target: SkyTarget, isFeatured: boolean = true): SearchItem {
  return { target, isFeatured, designations: [], commonName: getTargetTitle(target) };
}

function getItemTarget(item: SearchItem): SkyTarget {
  return "target" in item ? item.target : { kind: "dso", dso: item };
}

function useTargetIndex(): SearchIndex<SearchItem> | undefined {
  const objectIndex = useSearchIndex();
  const chart = useStarChart();
  return useMemo(() => {
    if (!objectIndex || !chart) return undefined;
    const bodies = BODY_NAMES.map((name) => createSearchItem({ kind: "body", name }));
    const stars = chart.namedStars.map((star) =>
      createSearchItem({ kind: "star", star }, star.mag < PROMINENT_MAG),
    );
    return createSearchIndex([...bodies, ...stars]).concat(objectIndex);
  }, [objectIndex, chart]);
}

/** Lists the Moon and the bright planets that are up, then the highest featured objects. */
function useSuggestions(snapshot: SkySnapshot): SearchItem[] {
  const { featuredObjects } = useCatalog();
  const { horizonAltitudesDeg } = useActiveSite();
  return useMemo(() => {
    const listRisenItems = (items: readonly SearchItem[]): SearchItem[] =>
      items
        .map((item) => ({ item, ...getTargetHorizontalPosition(getItemTarget(item), snapshot) }))
        .filter((position) => computeClearanceDeg(position, horizonAltitudesDeg) > 0)
        .sort((a, b) => b.altDeg - a.altDeg)
        .map(({ item }) => item);
    const bodies = BODY_NAMES.filter(
      (name) => name !== "Sun" && snapshot.bodies[name].mag < PROMINENT_MAG,
    ).map((name) => createSearchItem({ kind: "body", name }));
    return [
      ...listRisenItems(bodies),
      ...listRisenItems(featuredObjects).slice(0, SUGGESTED_OBJECT_COUNT),
    ];
  }, [featuredObjects, horizonAltitudesDeg, snapshot]);
}

/** Searches the solar system, the named stars and the catalogue. */
export function TargetSearchSheet({
  snapshot,
  onSelect,
  onClose,
}: TargetSearchSheetProps): ReactNode {
  const index = useTargetIndex();
  const suggestions = useSuggestions(snapshot);
  return (
    <SearchSheet
      title="Search the sky"
      index={index}
      suggestions={suggestions}
      renderRow={(item) => (
        <TargetRow target={getItemTarget(item)} snapshot={snapshot} onSelect={onSelect} />
      )}
      onClose={onClose}
    />
  );
}
