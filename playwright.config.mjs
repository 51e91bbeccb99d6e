import { existsSync } from "node:fs";
import path from "node:path";
import { defineConfig } from "@playwright/test";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

// With none of these, Playwright uses the browser that `npx playwright install chromium` brings.
const chromiumOnPath = process.env.PATH.split(path.delimiter)
  .flatMap((folder) => CHROMIUM_NAMES.map((name) => path.join(folder, name)))
  .find(existsSync);

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Generous, because the app learns of a change by polling, every 15 s on a slow machine.
  timeout: 180_000,
  expect: { timeout: 40_000 },
  use: {
    viewport: { width: 360, height: 720 },
    timezoneId: "Asia/Kolkata",
    actionTimeout: 40_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? chromiumOnPath,
      args: ["--disable-gpu", "--disable-quic"]
    }
  }
});
