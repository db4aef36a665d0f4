import { expect } from '@playwright/test';
import type { AppDriver } from '../../dev/driver/AppDriver';
import { test } from './support/fixtures';

// A sheet then opens at its final position.
test.use({ reducedMotion: 'reduce' });

/** Presses a button, and hit-tests the next one in the page at the moment that it appears. */
async function canSecondTapReach(app: AppDriver, pressedLabel: string, nextLabel: string) {
  const probe = await app.page.evaluateHandle(label => {
    const isReachable = new Promise(resolve => {
      new MutationObserver(() => {
        const button = [...document.querySelectorAll('button')].find(candidate =>
          candidate.textContent.endsWith(label)
        );
        if (button) {
          const { x, y, width, height } = button.getBoundingClientRect();
          resolve(button.contains(document.elementFromPoint(x + width / 2, y + height / 2)));
        }
      }).observe(document.body, { childList: true, subtree: true });
    });
    return { isReachable };
  }, nextLabel);
  await app.pressButton(pressedLabel);
  return probe.evaluate(({ isReachable }) => isReachable);
}

test('a double tap on Skip backup cannot confirm the review', async ({ app }) => {
  await app.openApp('sample-sets');
  await app.startTransfer('Harbor View Hotel', 'Washer 1');

  expect(await canSecondTapReach(app, 'Skip backup', 'Write 7 programs')).toBe(false);
});

test('a double tap on Continue cannot confirm the pump setup', async ({ app }) => {
  await app.openApp('sample-sets');
  await app.pressText('Station 12 Fire Hall', 'Add from templates', 'Select all');

  expect(await canSecondTapReach(app, 'Continue', 'Yes, use these')).toBe(false);
});
