import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactNode, Ref } from "react";

/** Every row within twice this many points of the viewport renders again when the data changes. */
const DRAW_DISTANCE = 200;

type VirtualListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** Never pass deferred `data`: FlashList keeps state from a discarded render, then reads past its end. */
export function VirtualList<Item>(listProps: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      // By default the list scrolls to follow its first row when that row or the header moves.
      maintainVisibleContentPosition={{ disabled: true }}
      // Otherwise the first tap on a row, or in a sheet opened from one, only closes the keyboard.
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      {...listProps}
    />
  );
}
