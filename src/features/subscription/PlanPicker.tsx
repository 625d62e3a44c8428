import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import { Notice } from "@/components/Notice";
import { Column, Row } from "@/components/Stack";
import { Touchable } from "@/components/Touchable";
import type { SubscriptionProduct } from "@/services/billing";
import { useServices } from "@/state/ServicesContext";
import { RADIUS, SPACING } from "@/theme/metrics";
import { createStylesHook, usePalette } from "@/theme/usePalette";

import { PLAN_NAMES } from "./planNames";
import type { ProductChoice } from "./useProductChoice";

const PLAN_HEIGHT = 62;

export function PlanPicker({ choice }: { choice: ProductChoice }): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { storeName } = useServices().billing;
  const { products, selectedProduct, isLoading, selectProduct, reloadProducts } = choice;

  if (isLoading) {
    return (
      <Row gap="sm" justify="center" style={[styles.plan, styles.loading]}>
        <ActivityIndicator color={palette.accent} />
        <AppText variant="detail">Getting prices…</AppText>
      </Row>
    );
  }
  if (!selectedProduct) {
    return (
      <Notice
        icon="cloud-offline-outline"
        color="caution"
        message={`Prices are unavailable. Check that you are online and signed in to ${storeName}.`}
        action={{ label: "Retry", onPress: reloadProducts }}
      />
    );
  }
  return (
    <Column gap="sm" role="radiogroup">
      {products.map((product) => (
        <PlanOption
          key={product.id}
          product={product}
          isSelected={product === selectedProduct}
          onSelect={() => selectProduct(product.id)}
        />
      ))}
    </Column>
  );
}

interface PlanOptionProps {
  product: SubscriptionProduct;
  isSelected: boolean;
  onSelect(): void;
}

function PlanOption({ product, isSelected, onSelect }: PlanOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      hasHaptic
      onPress={onSelect}
      style={[styles.plan, isSelected && styles.selected]}
    >
      <Icon
        name={isSelected ? "radio-button-on" : "radio-button-off"}
        size={22}
        color={isSelected ? "accent" : "secondary"}
      />
      <Column style={styles.name}>
        <AppText variant="bodyStrong">{PLAN_NAMES[product.period]}</AppText>
        <AppText variant="caption">Billed every {product.period}</AppText>
      </Column>
      <AppText variant="readout" align="right" style={styles.price}>
        {product.displayPrice}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  plan: {
    minHeight: PLAN_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    backgroundColor: palette.card,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accentFill },
  loading: { minHeight: 2 * PLAN_HEIGHT + SPACING.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  price: { flexShrink: 1 },
}));
