import { useScrollToTop } from "@react-navigation/native";
import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { FontScaleLimit } from "@/components/FontScaleLimit";
import { ForecastRefreshControl } from "@/components/ForecastRefreshControl";
import { ObjectSearchSheet } from "@/components/ObjectSearchSheet";
import { Screen } from "@/components/Screen";
import { Column } from "@/components/Stack";
import { VirtualList } from "@/components/VirtualList";
import { ProjectProgressLine } from "@/features/projects/ProjectProgressLine";
import { EmptyTargetList } from "@/features/tonight/EmptyTargetList";
import { FilterSheet } from "@/features/tonight/FilterSheet";
import { ListControls } from "@/features/tonight/ListControls";
import { NightSummary } from "@/features/tonight/NightSummary";
import { TargetCard } from "@/features/tonight/TargetCard";
import { TonightHeader } from "@/features/tonight/TonightHeader";
import { useTargetFilters } from "@/features/tonight/useTargetFilters";
import { useTargetList, type ListedTarget, type ListScope } from "@/features/tonight/useTargetList";
import type { TabScreenProps } from "@/navigation/routes";
import { NO_FILTERS } from "@/planning/targetFilters";
import { GUTTER, SPACING } from "@/theme/metrics";

const SEARCH_SUGGESTION_COUNT = 12;

function renderTarget({ item }: ListRenderItemInfo<ListedTarget>): ReactElement {
  return (
    <TargetCard target={item}>
      <ProjectProgressLine dsoId={item.dso.id} />
    </TargetCard>
  );
}

export function TonightScreen({ navigation }: TabScreenProps<"Tonight">): ReactNode {
  const [scope, setScope] = useState<ListScope>("top");
  const [openSheet, setOpenSheet] = useState<"filters" | "search" | null>(null);
  const filterControls = useTargetFilters();
  const list = useTargetList(scope, filterControls.filters);
  const listRef = useRef<FlashListRef<ListedTarget>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <VirtualList
        ref={listRef}
        testID="target-list"
        data={list?.targets}
        renderItem={renderTarget}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            <FontScaleLimit>
              <TonightHeader onSearch={() => setOpenSheet("search")} />
            </FontScaleLimit>
            <NightSummary />
            <ListControls
              {...filterControls}
              scope={scope}
              list={list}
              onChangeScope={setScope}
              onOpenFilters={() => setOpenSheet("filters")}
            />
          </Column>
        }
        ListEmptyComponent={
          <EmptyTargetList
            list={list}
            onClearFilters={() => filterControls.onChangeFilters(NO_FILTERS)}
          />
        }
        refreshControl={<ForecastRefreshControl />}
        contentContainerStyle={styles.content}
      />
      {openSheet === "filters" && (
        <FilterSheet
          {...filterControls}
          matchCount={list?.isProvisional ? undefined : list?.targets.length}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === "search" && (
        <ObjectSearchSheet
          title="Search"
          suggestions={list?.targets.slice(0, SEARCH_SUGGESTION_COUNT).map(({ dso }) => dso)}
          onSelect={(dso) => navigation.navigate("ObjectDetail", { dsoId: dso.id })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  header: { marginBottom: SPACING.md },
});
