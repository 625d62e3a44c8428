import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import {
  useCallback,
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from "react";

/** The list mounts rows over twice this many points outside its viewport. */
const DRAW_DISTANCE = 200;

interface VirtualListProps<Item> extends FlashListProps<Item> {
  renderItem: ListRenderItem<Item>;
  ref?: Ref<FlashListRef<Item>>;
}

/** Predicts whether the row at `index` is outside the viewport once the current data is laid out. */
function isRowOffscreen(list: FlashListRef<unknown>, index: number): boolean {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const lastIndex = (list.props.data?.length ?? 0) - 1;
  // At or past the end of shorter data, the scroll offset is about to be clamped.
  if (endIndex < startIndex || endIndex >= lastIndex) return false;
  // A shorter header or shorter rows can move the next row into the viewport.
  return index < startIndex || index > endIndex + 1;
}

/**
 * Outside the viewport, updates `children` in a background render, so that visible rows commit
 * first. A row recycled for another `index` updates at once, because it is about to scroll in.
 */
function PrioritizedRow({ index, children }: PropsWithChildren<{ index: number }>): ReactNode {
  const deferredChildren = useDeferredValue(children);
  const isRecycled = useDeferredValue(index) !== index;
  const list = useFlashListContext()?.getRef();
  return list && !isRecycled && isRowOffscreen(list, index) ? deferredChildren : children;
}

/** Never pass deferred `data`: FlashList keeps state from a discarded render, then reads past its end. */
export function VirtualList<Item>({ renderItem, ...listProps }: VirtualListProps<Item>): ReactNode {
  const renderRow = useCallback<ListRenderItem<Item>>(
    (info) => <PrioritizedRow index={info.index}>{renderItem(info)}</PrioritizedRow>,
    [renderItem],
  );
  return (
    <FlashList
      renderItem={renderRow}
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
