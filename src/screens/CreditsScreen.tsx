import type { ListRenderItemInfo } from "@shopify/flash-list";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Screen, useBottomInset } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Column } from "@/components/Stack";
import { VirtualList } from "@/components/VirtualList";
import { AttributionCard } from "@/features/credits/AttributionCard";
import { listCreditItems, type CreditItem } from "@/features/credits/creditItems";
import { GUTTER, SPACING } from "@/theme/metrics";

function renderCreditItem({ item }: ListRenderItemInfo<CreditItem>): ReactElement {
  if (typeof item !== "string") return <AttributionCard credit={item} />;
  return (
    <AppText variant="label" role="heading" style={styles.sectionTitle}>
      {item}
    </AppText>
  );
}

export function CreditsScreen(): ReactNode {
  const items = useMemo(() => listCreditItems(), []);
  const bottomInset = useBottomInset();
  return (
    <Screen>
      <Column isFlexible gap="md" style={styles.content}>
        <ScreenHeader title="Credits" hasBackButton />
        <VirtualList
          data={items}
          renderItem={renderCreditItem}
          getItemType={(item) => typeof item}
          ListHeaderComponent={
            <AppText>
              Alidade is built on open catalogues and on pictures that their photographers chose to
              share.
            </AppText>
          }
          contentContainerStyle={{ paddingBottom: SPACING.xl + bottomInset }}
        />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER },
  sectionTitle: { marginTop: SPACING.xl },
});
