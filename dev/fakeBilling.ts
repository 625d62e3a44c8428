import { SUBSCRIPTION_PLANS } from "@/services/billing";
import type { Billing, BillingPeriod, EntitlementReport } from "@/services/billing";

/** In the state "restorable", the store reveals an active subscription only on `restore`. */
export type FakeBillingState = "free" | "active" | "lapsed" | "pending" | "restorable" | "error";
export type FakePurchaseOutcome = "purchased" | "pending" | "cancelled" | "failed";

export interface FakeBilling extends Billing {
  getState(): FakeBillingState;
  /** Notifies the `onChange` listeners, except in the state "error". */
  setState(state: FakeBillingState): void;
  getPurchaseOutcome(): FakePurchaseOutcome;
  setPurchaseOutcome(outcome: FakePurchaseOutcome): void;
  /** Delays every later response, to expose the loading and purchasing states. */
  setResponseDelay(delayMs: number): void;
}

const SAMPLE_PRICES: Record<BillingPeriod, string> = {
  year: "£24.99 (sample)",
  month: "£2.99 (sample)",
};

export function createFakeBilling(initialState: FakeBillingState = "free"): FakeBilling {
  const listeners = new Set<(report: EntitlementReport) => void>();
  let state = initialState;
  let productId = SUBSCRIPTION_PLANS[0].id;
  let purchaseOutcome: FakePurchaseOutcome = "purchased";
  let responseDelayMs = 0;

  function createReport(): EntitlementReport {
    if (state === "active") return { status: "active", productId };
    if (state === "lapsed") return { status: "inactive", productId };
    return { status: state === "pending" ? "pending" : "noRecord" };
  }

  async function simulateRequest(): Promise<void> {
    if (responseDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, responseDelayMs));
    if (state === "error") throw new Error('The fake store is in the state "error"');
  }

  return {
    storeName: "the sample store",
    async getProducts() {
      await simulateRequest();
      return SUBSCRIPTION_PLANS.map((plan) => ({
        ...plan,
        displayPrice: SAMPLE_PRICES[plan.period],
      }));
    },
    async getEntitlement() {
      await simulateRequest();
      return createReport();
    },
    async purchase(purchasedProductId) {
      await simulateRequest();
      if (purchaseOutcome === "failed") throw new Error('The fake purchase outcome is "failed"');
      if (purchaseOutcome === "pending") state = "pending";
      if (purchaseOutcome !== "purchased") return { outcome: purchaseOutcome };
      productId = purchasedProductId;
      state = "active";
      return { outcome: "purchased", report: createReport() };
    },
    async restore() {
      await simulateRequest();
      if (state === "restorable") state = "active";
      return createReport();
    },
    openManagementPage: simulateRequest,
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getState: () => state,
    setState(nextState) {
      state = nextState;
      if (state !== "error") listeners.forEach((listener) => listener(createReport()));
    },
    getPurchaseOutcome: () => purchaseOutcome,
    setPurchaseOutcome(outcome) {
      purchaseOutcome = outcome;
    },
    setResponseDelay(delayMs) {
      responseDelayMs = delayMs;
    },
  };
}
