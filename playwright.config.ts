import { availableParallelism } from "node:os";
import { defineConfig } from "@playwright/test";
import { CHROMIUM_FLAGS, ensureChromium } from "./e2e/harness/chromium";

const port = process.env.E2E_PORT ?? "18463";
const command = process.env.E2E_COMMAND ?? "node node_modules/tsx/dist/cli.mjs scripts/start.ts";
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  testMatch: "**/*.spec.ts",
  fullyParallel: true,
  // The default is half the cores, which is one on a small machine.
  workers: Math.min(availableParallelism(), 4),
  forbidOnly: Boolean(process.env.CI),
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: {
    baseURL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: ensureChromium(), args: CHROMIUM_FLAGS },
  },
  webServer: {
    command: `${command} --port ${port}`,
    url: baseURL,
    stdout: "pipe",
    // Long enough for a first build on two cores.
    timeout: 600_000,
  },
});
