import { expect } from '@playwright/test';
import { test } from './support/fixtures';

test('a program built in the wizard is written and verified', async ({ app }) => {
  await app.openApp();
  await app.createSet('Harbor View Hotel', 'SP-60');
  await app.pressButton('New program', 'Next', 'Next', 'Next', 'Next');
  await app.pressText('Series', 'Channel 1', 'Channel 2', 'Channel 3');

  await app.dragRow(
    app.getControl('button', 'Reorder Channel 3'),
    app.getControl('button', 'Reorder Channel 1')
  );
  await app.dropRow();
  await app.pressButton('Next', 'Next');
  await expect(app.getText('Series · 3, 1, 2')).toBeVisible();

  await app.pressButton(
    'Finish',
    'Transfer to machine',
    /^Washer 1 /,
    'Back up',
    'Write 1 program'
  );
  await expect(app.getText('Written and verified')).toBeVisible();
});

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
