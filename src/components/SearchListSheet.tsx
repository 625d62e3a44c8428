import type { ReactElement, ReactNode } from "react";

import { Divider } from "./ListRow";
import { Sheet } from "./Sheet";
import { SearchField } from "./TextField";
import { VirtualList } from "./VirtualList";

interface SearchListSheetProps<Item> {
  title: string;
  placeholder: string;
  query: string;
  onChangeQuery(query: string): void;
  autoFocus?: boolean;
  items: readonly Item[];
  renderRow(item: Item): ReactElement;
  /** Shown while `items` is empty. */
  emptyContent: ReactElement;
  onClose(): void;
}

/** A full-height sheet with a search field above a list that takes taps with the keyboard open. */
export function SearchListSheet<Item>({
  title,
  placeholder,
  query,
  onChangeQuery,
  autoFocus,
  items,
  renderRow,
  emptyContent,
  onClose,
}: SearchListSheetProps<Item>): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchField
        placeholder={placeholder}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
      />
      <VirtualList
        data={items}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={emptyContent}
      />
    </Sheet>
  );
}
