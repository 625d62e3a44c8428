import { test as baseTest, expect, type Page } from "@playwright/test";

import { countNonRedPixels, findAccessFaults } from "./screenAudit";
import type { Scenario } from "../../dev/scenario";
import { completeScenario } from "../../test/support/defaultScenario";

export { expect };

export interface AppOptions {
  isRedMode: boolean;
}

/** Drives the dev entry as a user would. Screens below the top one are ignored. */
export class AppDriver {
  constructor(
    readonly page: Page,
    private readonly isRedMode: boolean,
    private readonly screenshotDirectory: string,
  ) {}

  /** Loads the app in `scenario`. A later `page.reload()` keeps what the app has stored since. */
  async launch(scenario: Scenario = {}) {
    const settings = { isRedMode: this.isRedMode, ...scenario.settings };
    await this.page.addInitScript(
      (initialScenario) => {
        const isReload = sessionStorage.getItem("isSeeded") !== null;
        sessionStorage.setItem("isSeeded", "true");
        globalThis.devScenario = isReload
          ? { ...initialScenario, rows: undefined, settings: undefined }
          : initialScenario;
      },
      completeScenario({ ...scenario, settings }),
    );
    await this.page.goto("/");
    await this.page.getByRole("heading").first().waitFor();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true }).first();
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).tap();
  }

  async openTab(name: string) {
    await this.page.getByLabel(`${name} tab`).tap();
  }

  async typeText(label: string | RegExp, text: string) {
    await this.page.getByRole("textbox", { name: label, exact: true }).fill(text);
  }

  /** Waits for pictures and transitions, writes `<name>.png`, and checks its controls and red mode. */
  async saveScreenshot(name: string) {
    await this.page.waitForFunction(() =>
      [...document.images].every(
        (image) => image.complete || !image.checkVisibility() || image.loading === "lazy",
      ),
    );
    await this.page.waitForTimeout(700);
    const png = await this.page.screenshot({ path: `${this.screenshotDirectory}/${name}.png` });
    expect.soft(await findAccessFaults(this.page), name).toEqual([]);
    // The app can only tint the camera's picture.
    const hasCameraPreview = await this.page.getByTestId("camera-preview").isVisible();
    if (this.isRedMode && !hasCameraPreview)
      expect.soft(await countNonRedPixels(png), name).toBe(0);
  }
}

/** Provides `app`, and fails a test during which the page throws. */
export const test = baseTest.extend<AppOptions & { app: AppDriver }>({
  isRedMode: [false, { option: true }],
  async app({ page, isRedMode }, runTest, { project }) {
    const pageErrors: string[] = [];
    page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
    await runTest(new AppDriver(page, isRedMode, project.name.replace("-", "/")));
    expect(pageErrors).toEqual([]);
  },
});
