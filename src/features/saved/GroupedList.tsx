import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Divider } from "@/components/ListRow";
import { Row } from "@/components/Stack";
import { TextButton } from "@/components/TextButton";
import { VirtualList } from "@/components/VirtualList";
import { GUTTER, RADIUS, SPACING, TOUCH_TARGET } from "@/theme/metrics";
import { createStylesHook } from "@/theme/usePalette";

import type { SavedItem } from "./useSavedItems";

const COLLAPSED_ITEM_COUNT = 4;

export interface Group {
  title: string;
  items: readonly SavedItem[];
  /** Follows the items, such as a hint or an action. A group with neither is hidden. */
  lastRow?: ReactElement | false;
}

type Cell = { key: string; group: Group } & (
  { kind: "title" | "lastRow" } | { kind: "item"; item: SavedItem }
);

function listCells(group: Group, isExpanded: boolean): Cell[] {
  const items = isExpanded ? group.items : group.items.slice(0, COLLAPSED_ITEM_COUNT);
  const rows = items.map((item): Cell => ({ key: item.key, group, kind: "item", item }));
  if (group.lastRow) rows.push({ key: `${group.title} last row`, group, kind: "lastRow" });
  return rows.length > 0 ? [{ key: group.title, group, kind: "title" }, ...rows] : [];
}

interface GroupedListProps {
  header: ReactElement;
  footer: ReactElement;
  groups: readonly Group[];
  renderItem(item: SavedItem): ReactElement;
}

/** A virtualised list that draws each group as a card. A long group expands on request. */
export function GroupedList({ header, footer, groups, renderItem }: GroupedListProps): ReactNode {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Cell>>(null);
  useScrollToTop(listRef);
  const [isExpandedByTitle, setIsExpandedByTitle] = useState<Record<string, boolean>>({});
  const cells = groups.flatMap((group) => listCells(group, isExpandedByTitle[group.title]));

  function renderTitle({ title, items }: Group): ReactElement {
    const isExpanded = isExpandedByTitle[title];
    return (
      <Row justify="space-between" canWrap style={styles.title}>
        <AppText variant="label" role="heading">
          {title}
        </AppText>
        {items.length > COLLAPSED_ITEM_COUNT && (
          <TextButton
            label={isExpanded ? "Show fewer" : `Show all ${items.length}`}
            onPress={() => setIsExpandedByTitle({ ...isExpandedByTitle, [title]: !isExpanded })}
          />
        )}
      </Row>
    );
  }

  function renderCell(cell: Cell, index: number): ReactElement {
    if (cell.kind === "title") return renderTitle(cell.group);
    const isFirst = cells[index - 1]?.kind === "title";
    const isLast = cells[index + 1]?.group !== cell.group;
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider />}
        {cell.kind === "item" ? renderItem(cell.item) : cell.group.lastRow}
      </View>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={cells}
      renderItem={({ item, index }) => renderCell(item, index)}
      keyExtractor={({ key }) => key}
      getItemType={({ group, kind }) => `${group.title} ${kind}`}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.xl },
  footer: { paddingTop: SPACING.md },
  title: { minHeight: TOUCH_TARGET, marginTop: SPACING.sm, alignContent: "center" },
  row: {
    paddingHorizontal: 14,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  firstRow: {
    paddingTop: 2,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastRow: {
    paddingBottom: 2,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
