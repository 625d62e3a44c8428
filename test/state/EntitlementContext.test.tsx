import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, renderHook } from "@testing-library/react-native";
import { AppState } from "react-native";

import { createDeviceClock } from "@/services/clock";
import { createStoreBilling } from "@/services/storeBilling";
import { EntitlementProvider, useEntitlement } from "@/state/EntitlementContext";
import { ServicesContext } from "@/state/ServicesContext";
import { ENTITLEMENT_RECORD } from "@/storage/entitlementRecord";
import { loadRecord, saveRecord } from "@/storage/storedRecord";

import { createFakeBilling } from "../../dev/fakeBilling";
import { createFakeClock } from "../../dev/fakeClock";

const LAUNCH_TIME = "2027-10-07T23:00:00.000Z";
const LATER_TIME = "2027-10-08T05:00:00.000Z";

/** Its `expiresAt` has passed by `LAUNCH_TIME`. */
const CACHED_ENTITLEMENT = {
  active: true,
  productId: "alidade_yearly",
  expiresAt: "2027-09-01T00:00:00.000Z",
  lastCheckedAt: "2027-08-01T00:00:00.000Z",
};

async function renderEntitlement(billing) {
  const clock = createFakeClock(createDeviceClock());
  clock.setNow(LAUNCH_TIME);
  const services = { billing, clock };
  const { result } = renderHook(useEntitlement, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <EntitlementProvider>{children}</EntitlementProvider>
      </ServicesContext>
    ),
  });
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return { result, clock };
}

function enterForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  return act(async () => listener("active"));
}

function createRefusingBilling() {
  return createStoreBilling({
    getSubscriptions: () => Promise.reject(new Error("responseCode 3")),
    addListener: () => ({ remove: jest.fn() }),
  });
}

test.each([
  ["is unreachable", () => createFakeBilling("error")],
  ["refuses the request", createRefusingBilling],
  ["is absent from the binary", () => createStoreBilling(null)],
  ["has no record", () => createFakeBilling("free")],
])(
  "keeps the cached entitlement past its expiry when the store %s",
  async (_title, createBilling) => {
    await saveRecord(ENTITLEMENT_RECORD, CACHED_ENTITLEMENT);

    const { result } = await renderEntitlement(createBilling());

    expect(result.current.isSubscriber).toBe(true);
    expect(await loadRecord(ENTITLEMENT_RECORD)).toEqual({
      ...CACHED_ENTITLEMENT,
      lastCheckedAt: LAUNCH_TIME,
    });
  },
);

test("applies the cached entitlement before the store responds", async () => {
  await saveRecord(ENTITLEMENT_RECORD, CACHED_ENTITLEMENT);

  const { result } = await renderEntitlement({
    ...createFakeBilling(),
    getEntitlement: () => new Promise(jest.fn()),
  });

  expect(result.current.isSubscriber).toBe(true);
});

test("applies and caches a lapse that the store reports", async () => {
  const billing = createFakeBilling("active");
  const { result } = await renderEntitlement(billing);

  await act(async () => billing.setState("lapsed"));

  expect(result.current.isSubscriber).toBe(false);
  expect(await loadRecord(ENTITLEMENT_RECORD)).toMatchObject({ active: false });
});

test.each(["free", "active", "lapsed", "error"])(
  "updates lastCheckedAt on every check in the store state %s",
  async (billingState) => {
    const { clock } = await renderEntitlement(createFakeBilling(billingState));
    expect(await loadRecord(ENTITLEMENT_RECORD)).toMatchObject({ lastCheckedAt: LAUNCH_TIME });

    clock.setNow(LATER_TIME);
    await enterForeground();

    expect(await loadRecord(ENTITLEMENT_RECORD)).toMatchObject({ lastCheckedAt: LATER_TIME });
  },
);

test("ignores a slow check that started before a purchase", async () => {
  let resolveCheck;
  const { result } = await renderEntitlement({
    ...createFakeBilling(),
    getEntitlement: () => new Promise((resolve) => (resolveCheck = resolve)),
  });

  await act(async () =>
    result.current.applyReport({ status: "active", productId: "alidade_yearly" }),
  );
  await act(async () => resolveCheck({ status: "inactive" }));

  expect(result.current.isSubscriber).toBe(true);
});

test("clears a pending purchase that the store no longer reports", async () => {
  const { result } = await renderEntitlement(createFakeBilling("free"));
  await act(async () => result.current.applyReport({ status: "pending" }));

  await enterForeground();

  expect(result.current.isPurchasePending).toBe(false);
});

test("keeps a pending purchase when a check fails", async () => {
  const billing = createFakeBilling("pending");
  const { result } = await renderEntitlement(billing);

  billing.setState("error");
  await enterForeground();

  expect(result.current.isPurchasePending).toBe(true);
});

test("treats an unreadable cache as no subscription", async () => {
  await AsyncStorage.setItem(ENTITLEMENT_RECORD.key, '{"active":"yes"}');

  const { result } = await renderEntitlement(createFakeBilling("error"));

  expect(result.current.isSubscriber).toBe(false);
});
