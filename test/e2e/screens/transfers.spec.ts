import { test } from '../support/fixtures';

test('a write that is interrupted twice', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets', 'keypad-edit', 'power-loss-at-program-7', 'drop-at-commit');
  await app.startTransfer('Harbor View Hotel', 'Washer 1');
  await checkScreen('transfer-01-backup-offer', 'Back up this machine first?');
  await app.pressButton('Back up');
  await checkScreen('transfer-02-review', 'Write 7 programs');
  await app.pressButton('Write 7 programs');
  await checkScreen('transfer-03-failed', 'Connection lost');
  await app.pressButton(/^Retry from program/);
  await checkScreen('transfer-04-unknown', /It is not known which programs/);
  await app.pressButton('Retry');
  await checkScreen('transfer-05-written', 'Written and verified');
  await app.pressButton('Done');
  await app.pressText('Write set', 'Harbor View Hotel');
  await checkScreen('transfer-06-up-to-date', /The machine is up to date/);
});

test('a write to another model, during a wash', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets', 'wash-running');
  await app.startTransfer('Oakfield Care Home', 'Washer 2');
  await app.pressButton('Skip backup');
  await checkScreen('transfer-07-model-mismatch', 'Different model');
  await app.pressButton('Save a copy for HE-110');
  await checkScreen('transfer-08-wash-running', 'Check again');
});

test('a write in progress', async ({ app, checkScreen }) => {
  await app.openApp('maximum-set', 'slow-link');
  await app.startTransfer(/^Westmoreland/, 'Washer 1');
  await app.pressButton('Skip backup', 'Write 30 programs');
  await checkScreen('transfer-09-progress', /^Program ([3-9]|\d\d) of 30/);
  await app.pressButton('Cancel');
  await checkScreen('transfer-10-cancelled', 'Transfer cancelled');
  await app.pressButton('Close');
  await app.pressPanelControl('Fill Washer 1 with 30 programs');
  await app.pressText('Write set', /^Westmoreland/);
  await app.pressButton('Skip backup');
  await checkScreen('transfer-11-comparing', 'Comparing programs');
  await app.pressPanelControl('Drop the link now');
  await checkScreen('transfer-12-review-error', 'Connection lost');
});

test('reading memory', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets', 'drop-reading-program-2');
  await app.connectToMachine('Washer 2');
  await app.pressText('Read memory');
  await checkScreen('transfer-13-read-target', 'Into a new set');
  await app.pressText('Over an existing set', 'Oakfield Care Home');
  await checkScreen('transfer-14-overwrite', 'Overwrite “Oakfield Care Home”?');
  await app.pressButton('Overwrite');
  await checkScreen('transfer-15-read-failed', 'Retry from program 2');
  await app.pressButton('Retry from program 2');
  await checkScreen('transfer-16-read', 'Memory read');
  await app.pressButton('Open set');
  await checkScreen('transfer-17-read-set', 'Unsupported – view only');
  await app.pressText('Microfibre mops');
  await checkScreen('transfer-18-view-only', 'Code 7');
});
