import { test as baseTest, expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { AppDriver } from '../../../dev/driver/AppDriver';

export type AppOptions = { screenshotDirectory: string | null };

type Fixtures = {
  app: AppDriver;
  /** Waits for the text. Then saves a screenshot, or else scans the screen with axe. */
  checkScreen: (name: string, expectedText: string | RegExp) => Promise<void>;
};

/** Every test fails on a console error, or on a request that leaves localhost. */
export const test = baseTest.extend<Fixtures & AppOptions>({
  screenshotDirectory: [null, { option: true }],

  app: async ({ page, baseURL }, runTest) => {
    const errors: string[] = [];
    page.on('console', message => message.type() === 'error' && errors.push(message.text()));
    page.on('pageerror', error => errors.push(String(error)));
    page.on('request', request => {
      const url = new URL(request.url());
      if (url.protocol !== 'data:' && url.origin !== baseURL) {
        errors.push(`Request left localhost: url=${url}`);
      }
    });
    await runTest(new AppDriver(page));
    expect(errors).toEqual([]);
  },

  checkScreen: async ({ app, page, screenshotDirectory }, runTest) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await emulateSafeArea(page);
    await runTest(async (name, expectedText) => {
      await app.waitForText(expectedText);
      // A toast fades in even with reduced motion.
      await page.waitForFunction(() => !document.querySelector('#phone [style*="opacity: 0"]'));
      if (screenshotDirectory) {
        await page.screenshot({
          path: `${screenshotDirectory}/${name}.png`,
          style: '#panel { display: none }',
        });
      } else {
        expect.soft(await findSeriousViolations(page), name).toEqual([]);
      }
    });
  },
});

/** A notch and a gesture bar on a tall screen; a plain status bar on a short one. */
async function emulateSafeArea(page: Page) {
  const insets = page.viewportSize()!.height > 700 ? { top: 44, bottom: 24 } : { top: 20 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function findSeriousViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate<axe.Result[]>(
    "axe.run('#phone', { resultTypes: ['violations'] }).then(results => results.violations)"
  );
  return violations
    .filter(violation => violation.impact === 'serious' || violation.impact === 'critical')
    .flatMap(violation => violation.nodes.map(node => `${violation.id}: ${node.html}`));
}
