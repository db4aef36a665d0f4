import { test } from '../support/fixtures';

test('the Machine page and maintenance', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets', 'sample-history');
  await app.connectToMachine('Washer 1');
  await checkScreen('machine-01-connected', 'Service due in 60 programs');
  await app.pressText('Write set');
  await checkScreen('machine-02-choose-set', 'Oakfield Care Home');
  await app.pressButton('Close');
  await app.pressText('Maintenance');
  await app.typeText('Service interval', '500');
  await checkScreen('machine-03-maintenance', 'Was 400 programs');
  await app.pressButton('Save to machine');
  await checkScreen('machine-04-maintenance-saved', /Saved and read back/);
  await app.pressText('Controller language');
  await checkScreen('machine-05-language', 'Italian');
  await app.pressText('Italian');
  await app.pressPanelControl('Machines discard writes');
  await app.pressButton('Save to machine');
  await checkScreen(
    'machine-06-maintenance-mismatch',
    /Controller language is English, not Italian/
  );
  await app.pressButton('Back', 'Discard');
  await app.pressPanelControl('Drop the link now');
  await checkScreen('machine-07-link-lost', 'Reconnect');
});

test('a replacement controller', async ({ app, checkScreen }) => {
  await app.openApp();
  await app.connectToMachine('Washer 3');
  await checkScreen('machine-08-replacement', 'Replacement controller detected – choose model');
  await app.pressButton('Close');
  await checkScreen('machine-09-blocked', 'Choose the model first');
  await app.pressButton(/This controller has no known model/);
  await app.chooseModel('SP-60');
  await app.pressText('Change model');
  await app.chooseModel('SP-75');
  await checkScreen('machine-10-change-model', 'Change to SP-75?');
  await app.openApp('unlisted-model');
  await app.connectToMachine('Washer 3');
  await checkScreen('machine-11-unlisted-model', 'Unknown model ID 999 – choose model');
});

test('the Machines and History tabs', async ({ app, checkScreen }) => {
  await app.openApp('sample-history');
  await app.pressText('History');
  await checkScreen('tabs-05-history', 'Wrote Harbor View Hotel');
  await app.pressText('Machines');
  await checkScreen('tabs-06-machines', '2 machines');
  await app.pressButton(/^Washer 1 /);
  await checkScreen('tabs-07-machine-record', /^\+150 since/);
  await app.pressButton('Machine actions');
  await checkScreen('tabs-08-machine-actions', 'Forget');
  await app.pressText('Rename');
  await checkScreen('tabs-10-machine-name', 'Name this machine');
  await app.pressButton('Close', 'Machine actions', 'Forget');
  await checkScreen('tabs-09-forget', 'Forget “Washer 1”?');
});
