export type BillingPeriod = "month" | "year";

export interface SubscriptionProduct {
  id: string;
  period: BillingPeriod;
  /** The price per period, formatted by the store for the user's currency and locale. */
  displayPrice: string;
}

/** What the store reports about the subscription of the signed-in store account. */
export type EntitlementReport =
  | { status: "active"; productId: string; expiresAt?: string }
  /** The store confirms that no subscription is in force. */
  | { status: "inactive"; productId?: string; expiresAt?: string }
  /** No subscription is in force, and a purchase awaits payment. */
  | { status: "pending" }
  /** The store has no record, which is not proof of a lapse. */
  | { status: "noRecord" };

export type PurchaseResult =
  | { outcome: "purchased"; report: EntitlementReport }
  | { outcome: "pending" }
  | { outcome: "cancelled" };

/** The app store's billing. Every promise rejects if the store is unreachable or refuses. */
export interface Billing {
  /** The store's name as it reads inside a sentence, such as "the App Store". */
  readonly storeName: string;
  getProducts(): Promise<SubscriptionProduct[]>;
  getEntitlement(): Promise<EntitlementReport>;
  purchase(productId: string): Promise<PurchaseResult>;
  /** May show the store's sign-in prompt, so it is called only from a tap. */
  restore(): Promise<EntitlementReport>;
  openManagementPage(productId: string): Promise<void>;
  /** Reports renewals, refunds and delayed purchases. Returns a function that unsubscribes. */
  onChange(listener: (report: EntitlementReport) => void): () => void;
}

/** The products configured in App Store Connect and Play Console, in display order. */
export const SUBSCRIPTION_PLANS: readonly Omit<SubscriptionProduct, "displayPrice">[] = [
  { id: "alidade_yearly", period: "year" },
  { id: "alidade_monthly", period: "month" },
];
