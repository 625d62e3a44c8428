import { useCallback, useState, type ReactElement, type ReactNode } from "react";

import { EmptyState, LoadingState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { SearchListSheet } from "@/components/SearchListSheet";
import { formatGeographicPosition, parseCoordinatePair } from "@/formats/geographicCoordinates";
import type { GeographicPosition } from "@/models/coordinates";
import type { Place } from "@/models/place";
import { useDatabases } from "@/state/DatabasesContext";
import { useAsyncResult } from "@/state/useAsyncResult";
import { searchPlaces } from "@/storage/placeRepository";

import { formatPlaceRegion } from "./placeText";

/** No-break spaces keep the example on one line. */
const COORDINATES_HINT = "Coordinates work too: 40.02\u00a0N\u00a0105.27\u00a0W";

const NO_MATCH_TEXT = {
  title: "No place found",
  message: `Try another spelling or a town nearby. ${COORDINATES_HINT}`,
};

const SEARCH_FAILURE_TEXT = {
  title: "Places did not load",
  message: `Check that your phone has free space. ${COORDINATES_HINT}`,
};

interface PlaceSearchSheetProps {
  onSelectPlace(place: Place): void;
  onSelectPosition(position: GeographicPosition): void;
  onClose(): void;
}

export function PlaceSearchSheet({
  onSelectPlace,
  onSelectPosition,
  onClose,
}: PlaceSearchSheetProps): ReactNode {
  const { placesDatabase } = useDatabases();
  const [query, setQuery] = useState("");
  const search = useAsyncResult(
    useCallback(() => searchPlaces(placesDatabase, query), [placesDatabase, query]),
  );
  const pastedPosition = parseCoordinatePair(query);

  function renderEmptyContent(): ReactElement {
    if (pastedPosition) {
      return (
        <ListRow
          icon="locate-outline"
          title={formatGeographicPosition(pastedPosition)}
          detail="Use these coordinates"
          onPress={() => onSelectPosition(pastedPosition)}
        />
      );
    }
    if (query.trim() === "") {
      return (
        <ListRow
          icon="cloud-offline-outline"
          title="Works without a signal"
          detail="The nearest town or village is close enough. You can also paste coordinates from a map."
        />
      );
    }
    if (search.isPending) return <LoadingState message="Searching…" />;
    const { title, message } = search.error ? SEARCH_FAILURE_TEXT : NO_MATCH_TEXT;
    return <EmptyState icon="map-outline" title={title} message={message} />;
  }

  return (
    <SearchListSheet
      title="Find your place"
      placeholder="Town, city or coordinates"
      query={query}
      onChangeQuery={setQuery}
      autoFocus
      items={pastedPosition ? [] : (search.latestValue ?? [])}
      renderRow={(place) => (
        <ListRow
          icon="location-outline"
          title={place.name}
          detail={formatPlaceRegion(place)}
          onPress={() => onSelectPlace(place)}
        />
      )}
      emptyContent={renderEmptyContent()}
      onClose={onClose}
    />
  );
}
