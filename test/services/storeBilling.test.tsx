import { Platform } from "react-native";

import { createStoreBilling } from "@/services/storeBilling";

const PRODUCT_ID = "alidade_yearly";
const EXPIRES_AT = "2028-01-09T12:00:00.000Z";

function createFakeNativeModule(subscriptions = []) {
  const listeners = new Set();
  return {
    getProducts: jest.fn(async () => []),
    getSubscriptions: jest.fn(async () => subscriptions),
    purchaseProduct: jest.fn(async () => ({ outcome: "completed", subscriptions })),
    openManagementPage: jest.fn(async () => undefined),
    synchronizePurchases: jest.fn(async () => undefined),
    acknowledgePurchase: jest.fn(async () => undefined),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emitChange: () => listeners.forEach((listener) => listener()),
  };
}

function setUpBilling(...subscriptions) {
  const nativeModule = createFakeNativeModule(
    subscriptions.map((subscription) => ({ productId: PRODUCT_ID, ...subscription })),
  );
  return { nativeModule, billing: createStoreBilling(nativeModule) };
}

describe("getEntitlement", () => {
  test.each([
    ["subscribed", "active"],
    ["inGracePeriod", "active"],
    ["purchased", "active"],
    ["expired", "inactive"],
    ["revoked", "inactive"],
    ["inBillingRetryPeriod", "inactive"],
    ["pending", "pending"],
    ["unknown", "noRecord"],
  ])("maps the store state %s to the status %s", async (state, expectedStatus) => {
    const { billing } = setUpBilling({ state });

    expect((await billing.getEntitlement()).status).toBe(expectedStatus);
  });

  test("treats an empty response as a lapse on Google Play only", async () => {
    const { billing } = setUpBilling();

    expect(await billing.getEntitlement()).toEqual({
      status: Platform.select({ android: "inactive", ios: "noRecord" }),
    });
  });

  test("prefers an active subscription to an expired one", async () => {
    const { billing } = setUpBilling(
      { state: "expired", productId: "alidade_monthly" },
      { state: "subscribed", expiresAtMs: Date.parse(EXPIRES_AT) },
    );

    expect(await billing.getEntitlement()).toEqual({
      status: "active",
      productId: PRODUCT_ID,
      expiresAt: EXPIRES_AT,
    });
  });

  test("rejects when the store returns an error", async () => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.getSubscriptions.mockRejectedValue(new Error("responseCode 2"));

    await expect(billing.getEntitlement()).rejects.toThrow("responseCode 2");
  });

  test("rejects when the native module is absent", async () => {
    await expect(createStoreBilling(null).getEntitlement()).rejects.toThrow("StoreBilling");
  });
});

describe("acknowledgement", () => {
  const unacknowledgedPurchase = { state: "purchased", unacknowledgedToken: "token-1" };

  test("acknowledges a new purchase", async () => {
    const { billing, nativeModule } = setUpBilling(unacknowledgedPurchase);

    await billing.purchase(PRODUCT_ID);

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([["token-1"]]);
  });

  test("acknowledges a purchase that completed while the app was closed", async () => {
    const { billing, nativeModule } = setUpBilling(unacknowledgedPurchase);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([["token-1"]]);
  });

  test("does not acknowledge a pending purchase", async () => {
    const { billing, nativeModule } = setUpBilling({ ...unacknowledgedPurchase, state: "pending" });

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });

  test("grants the entitlement when the acknowledgement fails", async () => {
    const { billing, nativeModule } = setUpBilling(unacknowledgedPurchase);
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error("responseCode 12"));

    expect((await billing.getEntitlement()).status).toBe("active");
  });
});

describe("purchase", () => {
  test("reports a completed purchase without a second store request", async () => {
    const { billing, nativeModule } = setUpBilling({ state: "subscribed" });
    nativeModule.getSubscriptions.mockRejectedValue(new Error("offline"));

    expect(await billing.purchase(PRODUCT_ID)).toEqual({
      outcome: "purchased",
      report: { status: "active", productId: PRODUCT_ID },
    });
  });

  test.each(["cancelled", "pending"])("passes on the outcome %s", async (outcome) => {
    const { billing, nativeModule } = setUpBilling();
    nativeModule.purchaseProduct.mockResolvedValue({ outcome, subscriptions: [] });

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ outcome });
  });

  test("reports an unpaid Google Play purchase as pending", async () => {
    const { billing } = setUpBilling({ state: "pending" });

    expect(await billing.purchase(PRODUCT_ID)).toEqual({ outcome: "pending" });
  });

  test("recovers a subscription that the account already owns", async () => {
    const { billing, nativeModule } = setUpBilling({ state: "purchased" });
    nativeModule.purchaseProduct.mockResolvedValue({ outcome: "alreadyOwned", subscriptions: [] });

    expect((await billing.purchase(PRODUCT_ID)).outcome).toBe("purchased");
  });

  test("rejects when a completed flow yields no subscription", async () => {
    const { billing } = setUpBilling();

    await expect(billing.purchase(PRODUCT_ID)).rejects.toThrow(PRODUCT_ID);
  });
});

test("getProducts returns only the plans that the store sells, with its prices", async () => {
  const { billing, nativeModule } = setUpBilling();
  nativeModule.getProducts.mockResolvedValue([{ id: "alidade_monthly", displayPrice: "14,99 zł" }]);

  expect(await billing.getProducts()).toEqual([
    { id: "alidade_monthly", period: "month", displayPrice: "14,99 zł" },
  ]);
});

test("restore reads the subscriptions after synchronising with the store", async () => {
  const { billing, nativeModule } = setUpBilling();
  nativeModule.synchronizePurchases.mockImplementation(async () => {
    nativeModule.getSubscriptions.mockResolvedValue([
      { productId: PRODUCT_ID, state: "subscribed" },
    ]);
  });

  expect((await billing.restore()).status).toBe("active");
});

describe("onChange", () => {
  test("reports the current status after a store event", async () => {
    const { billing, nativeModule } = setUpBilling({ state: "revoked" });
    const reportPromise = new Promise((resolve) => billing.onChange(resolve));

    nativeModule.emitChange();

    expect(await reportPromise).toEqual({ status: "inactive", productId: PRODUCT_ID });
  });

  test("ignores store events after unsubscribing", () => {
    const { billing, nativeModule } = setUpBilling();
    const unsubscribe = billing.onChange(jest.fn());

    unsubscribe();
    nativeModule.emitChange();

    expect(nativeModule.getSubscriptions).not.toHaveBeenCalled();
  });
});
