import { test, type AppDriver } from "../support/fixtures";

const LONG_DELAY_MS = 3_600_000;

async function reopenSubscription(app: AppDriver) {
  await app.pressButton("Back");
  await app.pressButton(/^Subscription/);
}

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.openTab("Menu");
  await app.pressButton(/^Subscription/);
});

test("Subscription", async ({ app, page }) => {
  await app.saveScreenshot("subscription-offer");
  for (const state of ["pending", "active", "lapsed"] as const) {
    await page.evaluate((billingState) => devServices.billing.setState(billingState), state);
    await app.saveScreenshot(`subscription-${state}`);
  }
  await app.pressButton("Restore purchases");
  await app.saveScreenshot("subscription-nothing-to-restore");
});

test("Subscription with a slow or failing store", async ({ app, page }) => {
  await page.evaluate((delayMs) => devServices.billing.setResponseDelay(delayMs), LONG_DELAY_MS);
  await app.pressButton(/^Subscribe for/);
  await app.saveScreenshot("subscription-purchasing");
  await reopenSubscription(app);
  await app.saveScreenshot("subscription-loading");

  await page.evaluate(() => devServices.billing.setResponseDelay(0));
  await page.evaluate(() => devServices.billing.setState("error"));
  await reopenSubscription(app);
  await app.saveScreenshot("subscription-unavailable");

  await page.evaluate(() => devServices.billing.setState("free"));
  await app.pressButton("Retry");
  for (const outcome of ["cancelled", "failed"] as const) {
    await page.evaluate((result) => devServices.billing.setPurchaseOutcome(result), outcome);
    await app.pressButton(/^Subscribe for/);
    await app.saveScreenshot(`subscription-${outcome}`);
  }
});
