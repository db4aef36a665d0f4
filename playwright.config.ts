import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/driver/chromium';
import type { AppOptions } from './test/e2e/support/fixtures';

const PORT = Number(process.env.E2E_PORT ?? 5199);
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SCREENSHOT_VARIANTS = {
  light: {},
  dark: { colorScheme: 'dark' },
  small: { viewport: { width: 320, height: 568 } },
} as const;

export default defineConfig<AppOptions>({
  testDir: 'test/e2e',
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: PHONE_VIEWPORT,
    actionTimeout: 30_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
  projects: [
    { name: 'e2e' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'test/e2e/screens',
      use: { ...use, screenshotDirectory: `build/screenshots/${name}` },
    })),
  ],
});
