import { useMemo, useState, type ReactElement, type ReactNode } from "react";

import { searchObjects, type Searchable, type SearchIndex } from "@/catalog/search";

import { EmptyState, LoadingState } from "./EmptyState";
import { SearchListSheet } from "./SearchListSheet";
import { SubscriberGate } from "./SubscriberGate";

interface SearchSheetProps<Item> {
  title: string;
  /** `undefined` while it is being built. */
  index: SearchIndex<Item> | undefined;
  /** Listed until the user types. */
  suggestions: readonly Item[];
  renderRow(item: Item): ReactElement;
  onClose(): void;
}

/** A full-height sheet that searches `index` on each keystroke. */
export function SearchSheet<Item extends Searchable>({
  title,
  index,
  suggestions,
  renderRow,
  onClose,
}: SearchSheetProps<Item>): ReactNode {
  const [typedQuery, setTypedQuery] = useState("");
  const query = typedQuery.trim();
  const results = useMemo(
    () => (query === "" ? suggestions : searchObjects(index ?? [], query)),
    [index, query, suggestions],
  );

  const noMatch = (
    <EmptyState
      icon="search-outline"
      title="No match"
      message="Try a name such as Rosette, or a number such as M&nbsp;31, NGC&nbsp;7000 or Sh2-155."
    >
      <SubscriberGate label="Fainter NGC, IC and Sharpless objects" />
    </EmptyState>
  );

  return (
    <SearchListSheet
      title={title}
      placeholder="Name or catalogue number"
      query={typedQuery}
      onChangeQuery={setTypedQuery}
      autoFocus
      items={results}
      renderRow={renderRow}
      emptyContent={index ? noMatch : <LoadingState message="Opening the catalogue…" />}
      onClose={onClose}
    />
  );
}
