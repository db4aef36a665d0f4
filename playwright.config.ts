import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './dev/driver/chromium';
import type { AppOptions } from './test/e2e/support/fixtures';

const DEV_SERVER_PORT = Number(process.env.E2E_PORT ?? 5199);
const BUILD_SERVER_PORT = DEV_SERVER_PORT + 1;

// Without --bypass-lock, Vite refuses to start while the developer's own preview is running.
const SERVER_FLAGS = '--strictPort --bypass-lock';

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
  // More than the cores of a small machine, because the tests mostly wait for the simulated link.
  workers: 4,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${BUILD_SERVER_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: [
    { command: `npm run dev -- --port ${DEV_SERVER_PORT} ${SERVER_FLAGS}`, port: DEV_SERVER_PORT },
    {
      command: `npm run preview -- --port ${BUILD_SERVER_PORT} ${SERVER_FLAGS}`,
      port: BUILD_SERVER_PORT,
      timeout: 180_000,
    },
  ],
  // The main path runs on the dev server. The rest use a production build, which loads faster.
  projects: [
    {
      name: 'e2e-dev',
      testMatch: 'mainPath.spec.ts',
      use: { baseURL: `http://127.0.0.1:${DEV_SERVER_PORT}` },
    },
    { name: 'e2e-build', testIgnore: 'mainPath.spec.ts' },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'test/e2e/screens',
      use: { ...use, screenshotDirectory: `build/screenshots/${name}` },
    })),
  ],
});
