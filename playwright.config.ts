import { execSync } from "node:child_process";

import { defineConfig } from "@playwright/test";

import type { AppOptions } from "./e2e/support/fixtures";

const port = Number(process.env.PREVIEW_PORT ?? 8090);

function findChromiumPath(): string {
  const command = "command -v chromium || command -v chromium-browser || command -v google-chrome";
  return process.env.CHROMIUM_PATH ?? execSync(command, { encoding: "utf8" }).trim();
}

const screenshotProject = { testMatch: "screenshots/*.ts" };

export default defineConfig<AppOptions>({
  testDir: "e2e",
  timeout: 360_000,
  expect: { timeout: 30_000 },
  workers: 2,
  // A test that passes only on a retry is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  reporter: "list",
  use: {
    baseURL: `http://localhost:${port}`,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        "--disable-lcd-text",
        "--enable-unsafe-swiftshader",
        "--use-fake-device-for-media-stream",
        "--use-fake-ui-for-media-stream",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost",
      ],
    },
  },
  projects: [
    { name: "browser", testMatch: "*.spec.ts" },
    { name: "timing", testMatch: "timing/*.ts", workers: 1 },
    {
      name: "screenshots-large",
      ...screenshotProject,
      use: { viewport: { width: 430, height: 932 }, deviceScaleFactor: 2 },
    },
    {
      name: "screenshots-small",
      ...screenshotProject,
      use: { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 },
    },
    { name: "screenshots-red", ...screenshotProject, use: { isRedMode: true } },
  ],
  webServer: {
    command: `expo export dev --platform web && tsx e2e/support/servePreview.ts ${port}`,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
