/** The cached answer of the app store. It stays in force until the store reports a change. */
export interface Entitlement {
  active: boolean;
  /** The current or most recent product. Empty if the user has never subscribed. */
  productId: string;
  /** ISO 8601 end of the paid period. Display only; Google Play does not report it. */
  expiresAt?: string;
  /** ISO 8601 time of the latest check, successful or not. */
  lastCheckedAt: string;
}
