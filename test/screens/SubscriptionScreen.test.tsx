import { act, fireEvent, screen } from "@testing-library/react-native";

import {
  createTestServices,
  launchApp,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from "../support/renderApp";

async function navigateToSubscription() {
  await openTab("Menu");
  await pressButton(/^Subscription/);
}

async function openSubscription(billingState = "free") {
  const { billing } = await renderApp({ states: { billing: billingState } });
  await navigateToSubscription();
  return billing;
}

test("does not open without a tap: at launch, on any tab, on a lapse or after a restart", async () => {
  const queryScreen = () => screen.queryByText("What it adds", { includeHiddenElements: true });
  const services = await renderApp();

  for (const tabName of ["Sky", "Conditions", "Plan", "Menu"]) await openTab(tabName);
  for (const state of ["active", "lapsed", "pending"]) {
    await act(async () => services.billing.setState(state));
  }
  expect(queryScreen()).toBeNull();

  await restartApp(services);
  expect(queryScreen()).toBeNull();

  await navigateToSubscription();
  expect(queryScreen()).not.toBeNull();
});

describe("offer", () => {
  test("shows no purchase button while prices load", async () => {
    const services = await createTestServices();
    services.billing.getProducts = () => new Promise(jest.fn());
    await launchApp(services);

    await navigateToSubscription();

    expect(screen.getByText("Getting prices…")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Subscribe for/ })).toBeNull();
  });

  test("loads prices on Retry after the store was unavailable", async () => {
    const billing = await openSubscription("error");
    await act(async () => billing.setState("free"));

    await pressButton("Retry");

    expect(screen.getByText("£24.99 (sample)")).toBeOnTheScreen();
  });

  test("explains a lapse and offers renewal", async () => {
    await openSubscription("lapsed");

    expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Subscribe for/ })).toBeEnabled();
  });
});

describe("purchase", () => {
  test("activates the selected plan", async () => {
    await openSubscription();
    fireEvent.press(screen.getByRole("radio", { name: /Monthly/ }));

    await pressButton("Subscribe for £2.99 (sample) a month");

    expect(screen.getByText("Everything is unlocked")).toBeOnTheScreen();
    expect(screen.getByText(/^Monthly plan/)).toBeOnTheScreen();
  });

  test("disables the store actions while a purchase runs", async () => {
    const billing = await openSubscription();
    billing.purchase = () => new Promise(jest.fn());

    fireEvent.press(screen.getByRole("button", { name: /^Subscribe for/ }));

    expect(screen.getByRole("button", { name: "Waiting for the store…" })).toBeDisabled();
    expect(screen.getByRole("button", { name: "Restore purchases" })).toBeDisabled();
  });

  test.each([
    ["cancelled", /You have not been charged/],
    ["failed", /did not go through/],
  ])("reports a %s purchase and keeps the offer", async (outcome, expectedMessage) => {
    const billing = await openSubscription();
    billing.setPurchaseOutcome(outcome);

    await pressButton(/^Subscribe for/);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Subscribe for/ })).toBeEnabled();
  });

  test("unlocks a pending purchase when the store confirms it", async () => {
    const billing = await openSubscription();
    billing.setPurchaseOutcome("pending");
    await pressButton(/^Subscribe for/);
    expect(screen.getByText("Waiting for approval")).toBeOnTheScreen();

    await act(async () => billing.setState("active"));

    expect(screen.getByText("Everything is unlocked")).toBeOnTheScreen();
  });
});

test.each([
  ["restorable", "Everything is unlocked"],
  ["free", /^Nothing to restore/],
  ["error", /^Could not restore/],
])("reports the result of Restore in the store state %s", async (billingState, expectedText) => {
  await openSubscription(billingState);

  await pressButton("Restore purchases");

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("Manage opens the store's page for the subscribed product", async () => {
  const services = await createTestServices({ states: { billing: "active" } });
  const openManagementPage = jest.spyOn(services.billing, "openManagementPage");
  await launchApp(services);
  await navigateToSubscription();

  await pressButton("Manage");

  expect(openManagementPage).toHaveBeenCalledWith("alidade_yearly");
});
