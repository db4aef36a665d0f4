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
