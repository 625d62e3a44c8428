import { Platform } from "react-native";

import { SUBSCRIPTION_PLANS } from "./billing";
import type { Billing, EntitlementReport, PurchaseResult, SubscriptionProduct } from "./billing";
import { loadStoreBillingModule } from "../../modules/store-billing";
import type { NativeSubscription, StoreBillingModule } from "../../modules/store-billing";

type SubscriptionState = NativeSubscription["state"];

const PRODUCT_IDS = SUBSCRIPTION_PLANS.map((plan) => plan.id);
const ACTIVE_STATES: SubscriptionState[] = ["subscribed", "inGracePeriod", "purchased"];
const LAPSED_STATES: SubscriptionState[] = ["expired", "revoked", "inBillingRetryPeriod"];

function createReport(
  status: "active" | "inactive",
  { productId, expiresAtMs }: NativeSubscription,
): EntitlementReport {
  const expiresAt = expiresAtMs ? new Date(expiresAtMs).toISOString() : undefined;
  return { status, productId, expiresAt };
}

function summarizeSubscriptions(subscriptions: NativeSubscription[]): EntitlementReport {
  const activeSubscription = subscriptions.find(({ state }) => ACTIVE_STATES.includes(state));
  if (activeSubscription) return createReport("active", activeSubscription);
  if (subscriptions.some(({ state }) => state === "pending")) return { status: "pending" };
  if (subscriptions.some(({ state }) => state === "unknown")) return { status: "noRecord" };

  const lapsedSubscription = subscriptions.find(({ state }) => LAPSED_STATES.includes(state));
  if (lapsedSubscription) return createReport("inactive", lapsedSubscription);

  // Google Play reports a lapse by omitting the purchase. The App Store gives it a state.
  return { status: Platform.OS === "android" ? "inactive" : "noRecord" };
}

/** Billing through the App Store or Google Play. Without `nativeModule`, every call rejects. */
export function createStoreBilling(
  nativeModule: StoreBillingModule | null = loadStoreBillingModule(),
): Billing {
  function requireStore(): StoreBillingModule {
    if (!nativeModule) throw new Error("The native module StoreBilling is not in this binary");
    return nativeModule;
  }

  /**
   * Google Play refunds a purchase that is not acknowledged within three days. A failed
   * acknowledgement must not withhold a paid entitlement, and the next check repeats it.
   */
  async function acknowledgePurchases(subscriptions: NativeSubscription[]): Promise<void> {
    const purchaseTokens = subscriptions
      .filter(({ state }) => state === "purchased")
      .flatMap(({ unacknowledgedToken }) => unacknowledgedToken ?? []);
    await Promise.allSettled(
      purchaseTokens.map((purchaseToken) => requireStore().acknowledgePurchase?.(purchaseToken)),
    );
  }

  async function getProducts(): Promise<SubscriptionProduct[]> {
    const nativeProducts = await requireStore().getProducts(PRODUCT_IDS);
    return SUBSCRIPTION_PLANS.flatMap((plan) => {
      const nativeProduct = nativeProducts.find(({ id }) => id === plan.id);
      return nativeProduct ? { ...plan, displayPrice: nativeProduct.displayPrice } : [];
    });
  }

  async function getEntitlement(): Promise<EntitlementReport> {
    const subscriptions = await requireStore().getSubscriptions(PRODUCT_IDS);
    await acknowledgePurchases(subscriptions);
    return summarizeSubscriptions(subscriptions);
  }

  async function purchase(productId: string): Promise<PurchaseResult> {
    const { outcome, subscriptions } = await requireStore().purchaseProduct(productId);
    if (outcome === "cancelled" || outcome === "pending") return { outcome };

    await acknowledgePurchases(subscriptions);
    const report =
      outcome === "alreadyOwned" ? await getEntitlement() : summarizeSubscriptions(subscriptions);
    if (report.status === "active") return { outcome: "purchased", report };
    if (report.status === "pending") return { outcome: "pending" };
    throw new Error(`Purchase of productId "${productId}" ended with status "${report.status}"`);
  }

  async function restore(): Promise<EntitlementReport> {
    await requireStore().synchronizePurchases?.();
    return getEntitlement();
  }

  function onChange(listener: (report: EntitlementReport) => void): () => void {
    const eventSubscription = nativeModule?.addListener("onSubscriptionsChange", () => {
      getEntitlement().then(listener, () => listener({ status: "noRecord" }));
    });
    return () => eventSubscription?.remove();
  }

  return {
    storeName: Platform.OS === "android" ? "Google Play" : "the App Store",
    getProducts,
    getEntitlement,
    purchase,
    restore,
    openManagementPage: async (productId) => requireStore().openManagementPage(productId),
    onChange,
  };
}
