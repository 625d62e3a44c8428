import { useEffect, useRef, type ReactNode } from "react";
import type { ScrollView } from "react-native";

import { Button } from "@/components/Button";
import { ScrollScreen } from "@/components/Screen";
import { ScreenHeader } from "@/components/ScreenHeader";
import { Row } from "@/components/Stack";
import { FreeFeatureList, SubscriberFeatureList } from "@/features/subscription/FeatureLists";
import { PlanPicker } from "@/features/subscription/PlanPicker";
import { RenewalTerms } from "@/features/subscription/RenewalTerms";
import { StatusCard } from "@/features/subscription/StatusCard";
import { useProductChoice } from "@/features/subscription/useProductChoice";
import { useStoreActions } from "@/features/subscription/useStoreActions";
import { useEntitlement } from "@/state/EntitlementContext";

export function SubscriptionScreen(): ReactNode {
  const { isSubscriber, isPurchasePending, entitlement } = useEntitlement();
  const store = useStoreActions();
  const choice = useProductChoice();
  const product = choice.selectedProduct;
  const hasOffer = !isSubscriber && !isPurchasePending;

  // The status card announces the result of a purchase, so it must be in view.
  const scrollViewRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [hasOffer]);

  const purchaseButton = hasOffer && product && (
    <Button
      label={
        store.isPurchasing
          ? "Waiting for the store…"
          : `Subscribe for ${product.displayPrice} a ${product.period}`
      }
      isBusy={store.isPurchasing}
      disabled={store.isRestoring}
      onPress={() => store.purchaseProduct(product.id)}
    />
  );

  return (
    <ScrollScreen
      ref={scrollViewRef}
      header={<ScreenHeader title="Subscription" hasBackButton />}
      footer={purchaseButton}
    >
      <StatusCard />
      {hasOffer && <PlanPicker choice={choice} />}
      <RenewalTerms />
      <Row gap="sm" canWrap>
        {entitlement?.productId ? (
          <Button
            label="Manage"
            variant="secondary"
            icon="open-outline"
            isFlexible
            onPress={() => store.openManagementPage(entitlement.productId)}
          />
        ) : null}
        <Button
          label="Restore purchases"
          variant="secondary"
          isFlexible
          isBusy={store.isRestoring}
          disabled={store.isPurchasing}
          onPress={store.restorePurchases}
        />
      </Row>
      <SubscriberFeatureList />
      <FreeFeatureList />
    </ScrollScreen>
  );
}
