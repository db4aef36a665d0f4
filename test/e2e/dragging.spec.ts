import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a slot dragged after a long press keeps its position after a reload', async ({ app }) => {
  await app.openApp('sample-sets');
  await app.pressText('Harbor View Hotel');

  await app.dragRow(app.getText('Coloured linen'), app.getText('White sheets'));
  await app.dropRow();
  await app.getControl('button', /^1 Coloured linen/).waitFor();
  await app.openApp();
  await app.pressText('Harbor View Hotel');

  await expect(app.getText(/^(White|Coloured) \w+$/)).toHaveText([
    'Coloured linen',
    'White sheets',
    'White towels',
  ]);
});

test('two drags in a row each reorder the baths', async ({ app }) => {
  await app.openApp('sample-sets');
  await app.pressText('Station 12 Fire Hall', 'Delicates');

  for (const [source, target] of [
    ['Soften', 'Wash'],
    ['Cold rinse', 'Soften'],
  ]) {
    await app.dragRow(app.getText(source), app.getText(target));
    await app.dropRow();
    await app.getControl('button', new RegExp(`^1 ${source}`)).waitFor();
  }

  await expect(app.getText(/^(Wash|Cold rinse|Soften)$/)).toHaveText([
    'Cold rinse',
    'Soften',
    'Wash',
  ]);
});

test('a slot in a scrolled list drops where it is released', async ({ app, page }) => {
  await app.openApp('sample-sets');
  await app.pressText('Harbor View Hotel');
  await app.getText('White sheets').hover();
  await page.mouse.wheel(0, 400);

  await app.dragRow(app.getText('Delicates'), app.getText('Incontinence pads'));
  await app.dropRow();

  await expect(app.getControl('button', /^7 Delicates/)).toBeVisible();
});
