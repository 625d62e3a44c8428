import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from "react";

import { Button } from "@/components/Button";
import { EmptyState, LoadingState } from "@/components/EmptyState";
import { ListRow } from "@/components/ListRow";
import { SearchListSheet } from "@/components/SearchListSheet";
import { useDatabases } from "@/state/DatabasesContext";
import { useAsyncResult } from "@/state/useAsyncResult";
import { useNowMs } from "@/state/useClock";
import { listTimeZones, searchTimeZones } from "@/storage/timeZoneRepository";

import { describeTimeZone } from "./placeText";

interface TimeZoneSheetProps {
  selectedTz: string;
  onSelect(tz: string): void;
  onClose(): void;
}

export function TimeZoneSheet({ selectedTz, onSelect, onClose }: TimeZoneSheetProps): ReactNode {
  const { placesDatabase } = useDatabases();
  const nowMs = useNowMs();
  const [query, setQuery] = useState("");
  const {
    value: entries,
    error,
    retryTask,
  } = useAsyncResult(useCallback(() => listTimeZones(placesDatabase), [placesDatabase]));
  const { latestValue: matches } = useAsyncResult(
    useMemo(
      () => (entries ? () => searchTimeZones(placesDatabase, entries, query) : null),
      [placesDatabase, entries, query],
    ),
  );

  function renderEmptyContent(): ReactElement {
    if (error) {
      return (
        <EmptyState
          icon="alert-circle-outline"
          title="Time zones did not load"
          message="Check that your phone has free space."
        >
          <Button label="Try again" variant="secondary" onPress={retryTask} />
        </EmptyState>
      );
    }
    if (!matches) return <LoadingState message="Loading time zones…" />;
    return (
      <EmptyState
        icon="time-outline"
        title="No time zone found"
        message="Try your country or the nearest large city."
      />
    );
  }

  return (
    <SearchListSheet
      title="Time zone"
      placeholder="City or country"
      query={query}
      onChangeQuery={setQuery}
      autoFocus
      items={matches ?? []}
      renderRow={({ tz, country }) => (
        <ListRow
          title={describeTimeZone(tz, nowMs)}
          detail={country}
          isSelected={tz === selectedTz}
          onPress={() => onSelect(tz)}
        />
      )}
      emptyContent={renderEmptyContent()}
      onClose={onClose}
    />
  );
}
