import { expect } from '@playwright/test';
import { test } from './support/fixtures';

// The button is held for this long in each of the two clicks.
const DOUBLE_TAP = { delay: 60 };

// A sheet then opens at its final position.
test.use({ reducedMotion: 'reduce' });

test('a double tap on Skip backup does not confirm the review', async ({ app }) => {
  await app.openApp('sample-sets', 'fast-link');
  await app.startTransfer('Harbor View Hotel', 'Washer 1');
  await app.pressButton('Skip backup');
  await app.waitForText('Write 7 programs');
  // The machine's records are now cached, so the next review appears at once.
  await app.pressButton('Back');
  await app.pressText('Write set', 'Harbor View Hotel');

  await app.getControl('button', 'Skip backup').dblclick(DOUBLE_TAP);

  await expect(app.getText('Write 7 programs')).toBeVisible();
});

test('a double tap on Continue does not confirm the pump setup', async ({ app }) => {
  await app.openApp('sample-sets');
  await app.pressText('Station 12 Fire Hall', 'Add from templates', 'Select all');

  await app
    .getControl('button', 'Continue')
    .dblclick({ ...DOUBLE_TAP, position: { x: 300, y: 26 } });

  await app.pressButton('Close', 'Back');
  await expect(app.getText('0 of 8 channels named')).toBeVisible();
});
