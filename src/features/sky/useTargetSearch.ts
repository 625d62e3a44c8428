import { useMemo } from "react";

import { createSearchIndex, searchObjects, type Searchable } from "@/catalog/search";
import { getTargetTitle } from "@/formats/skyTargetText";
import type { Dso } from "@/models/dso";
import { BODY_NAMES, type SkyTarget } from "@/models/skyTarget";
import { useSearchIndex } from "@/state/useSearchIndex";
import { useStarChart } from "@/state/useStarChart";

interface SearchableTarget extends Searchable {
  target: SkyTarget;
}

/** Stars this bright rank with the featured objects. */
const FEATURED_STAR_MAG = 2.1;

function createSearchable(target: SkyTarget, isFeatured: boolean): SearchableTarget {
  return { target, isFeatured, designations: [], commonName: getTargetTitle(target) };
}

/** Searches the solar system, the catalogue and the named stars; `undefined` while they load. */
export function useTargetSearch(query: string): SkyTarget[] | undefined {
  const objectIndex = useSearchIndex();
  const chart = useStarChart();

  const index = useMemo(() => {
    if (!objectIndex || !chart) return undefined;
    const namedTargets = [
      ...BODY_NAMES.map((name) => createSearchable({ kind: "body", name }, true)),
      ...chart.namedStars.map((star) =>
        createSearchable({ kind: "star", star }, star.mag < FEATURED_STAR_MAG),
      ),
    ];
    return createSearchIndex<SearchableTarget | Dso>(namedTargets).concat(objectIndex);
  }, [objectIndex, chart]);

  return useMemo(
    () =>
      index &&
      searchObjects(index, query).map((item): SkyTarget =>
        "target" in item ? item.target : { kind: "dso", dso: item },
      ),
    [index, query],
  );
}
