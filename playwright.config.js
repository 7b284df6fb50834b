import { defineConfig } from "@playwright/test";

import { chromiumOptions } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: "UTC",
    actionTimeout: 10_000,
    launchOptions: chromiumOptions(),
  },
});
