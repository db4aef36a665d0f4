import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import type { AppDriver } from '../../dev/driver/AppDriver';
import { test } from './support/fixtures';

async function downloadFile(app: AppDriver, controlText: string) {
  const [download] = await Promise.all([
    app.page.waitForEvent('download'),
    app.pressText(controlText),
  ]);
  return {
    name: download.suggestedFilename(),
    mimeType: '',
    buffer: readFileSync(await download.path()),
  };
}

test('a new account: templates written to three washers of different models', async ({ app }) => {
  await app.openApp('fast-link');
  await app.createSet('Airport Hotel', 'SP-60');
  await app.pressText('Add from templates');
  await app.pressButton('Select all', 'Continue', 'Yes, use these', 'Add 10 programs');

  await app.pressButton(
    'Transfer to machine',
    /^Washer 1 /,
    'Back up',
    'Write 7 programs',
    'Next machine'
  );
  await app.pressButton(
    /^Washer 2 /,
    'Back up',
    'Save a copy for HE-110',
    'Write 10 programs',
    'Next machine'
  );
  await app.pressButton(/^Washer 3 /);
  await app.chooseModel('HP-60');
  await app.pressButton('Save a copy for HP-60', 'Write 10 programs', 'Done', 'Disconnect', 'Back');
  await app.pressText('History');

  await expect(app.getText(/^Wrote /)).toHaveText([
    'Wrote Airport Hotel (HP-60)',
    'Wrote Airport Hotel (HE-110)',
    'Wrote Airport Hotel',
  ]);
});

test('a replacement board: a backup with a view-only program is restored', async ({ app }) => {
  await app.openApp('fast-link');
  await app.connectToMachine('Washer 2');
  await app.pressText('Read memory', 'Into a new set');
  await app.pressButton('Done', 'Disconnect');

  await app.connectToMachine('Washer 3');
  await app.chooseModel('HE-110');
  await app.pressText('Send programs to this machine', /^Memory \d/);
  await app.pressButton('Write 3 programs', 'Done');

  await expect(app.getText('3/30')).toBeVisible();
});

test('a stain complaint: a longer bleach bath is the only change to its program', async ({
  app,
}) => {
  await app.openApp('sample-sets');
  await app.pressText('Harbor View Hotel', 'White towels');
  await app.pressButton(
    /^3 Bleach/,
    /Agitation profile$/,
    'Increase bath time',
    'Review',
    'Finish'
  );
  await app.waitForText('26 min');

  await app.pressButton('Back', 'Transfer to machine', /^Washer 1 /, 'Skip backup');

  await expect(app.getText(/ → /)).toHaveText(['60 °C → 57 °C', '20 s → 15 s', '7 min → 8 min']);
});

test('a downloaded set file imports on a fresh install and exports identically', async ({
  app,
  page,
}) => {
  await app.openApp('sample-sets');
  await app.pressButton('Actions for Oakfield Care Home');
  const sharedFile = await downloadFile(app, 'Share set file');
  await page.getByRole('button', { name: 'Dev panel' }).click();
  await page.getByText('Reset everything').click();

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.pressButton('Import a file'),
  ]);
  await fileChooser.setFiles(sharedFile);
  await expect(app.getText('3 programs')).toBeVisible();

  await app.pressButton('Import as new', 'Share');
  const exportedFile = await downloadFile(app, 'Share set file');
  expect(JSON.parse(String(exportedFile.buffer))).toEqual(JSON.parse(String(sharedFile.buffer)));
});

test('a monthly visit: the service report is shared as a PDF', async ({ app }) => {
  await app.openApp('sample-history');
  await app.connectToMachine('Washer 1');
  await app.pressText('Machine record');

  const file = await downloadFile(app, 'Service report (PDF)');

  expect([file.name, file.buffer.toString('ascii', 0, 4)]).toEqual([
    'Washer 1 service report.pdf',
    '%PDF',
  ]);
});

test('pdf-lib is loaded only when program sheets are requested', async ({ app, page }) => {
  const responseBodies: Promise<string>[] = [];
  page.on(
    'response',
    response => response.url().endsWith('.js') && responseBodies.push(response.text())
  );
  const isLibraryLoaded = async () =>
    (await Promise.all(responseBodies)).some(body => body.includes('pdf-lib'));
  await app.openApp('sample-sets');
  await app.pressButton('Actions for Harbor View Hotel');
  expect(await isLibraryLoaded()).toBe(false);

  await downloadFile(app, 'Program sheets (PDF)');

  expect(await isLibraryLoaded()).toBe(true);
});
