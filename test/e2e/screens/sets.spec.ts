import { test } from '../support/fixtures';

test('first launch and the empty tabs', async ({ app, checkScreen }) => {
  await app.openApp();
  await checkScreen('sets-01-empty', 'No program sets yet');
  await app.pressText('Machines');
  await checkScreen('tabs-01-machines-empty', 'No machines yet');
  await app.pressText('History');
  await checkScreen('tabs-02-history-empty', 'No transfers yet');
  await app.pressText('Settings');
  await checkScreen('tabs-03-settings', 'Privacy');
});

test('creating a set', async ({ app, checkScreen }) => {
  await app.openApp();
  await app.pressButton('Create');
  await checkScreen('sets-02-create', 'New program set');
  await app.typeText('Set name', 'Harbor View Hotel');
  await app.pressButton('Close');
  await checkScreen('sets-03-discard', 'Discard changes?');
  await app.pressButton('Keep editing', 'Create set');
  await checkScreen('sets-04-editor-empty', 'Choose machine model');
  await app.pressText('Choose machine model', 'SP', 'SP-60');
  await checkScreen('sets-05-model-picker', 'Use SP-60');
  await app.typeText('Search models', 'ZZ');
  await checkScreen('sets-06-model-no-results', 'No matching model');
  await app.pressButton('Use SP-60');
  await app.pressText('Chemicals');
  await checkScreen('sets-07-chemicals-empty', 'Pump channels');
  await app.pressButton('Start from the common setup');
  await checkScreen('sets-08-common-channels', 'Yes, use these');
  await app.pressButton('Yes, use these');
  await checkScreen('sets-09-chemicals', '5 of 8 named');
  await app.pressText('Bleach');
  await checkScreen('sets-10-channel', 'Pump flow');
});

test('the Sets list and its actions', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets');
  await checkScreen('sets-11-list', '1 needs attention');
  await app.pressButton('Actions for Harbor View Hotel');
  await checkScreen('sets-12-actions', 'Share set file');
  await app.pressText('Delete');
  await checkScreen('sets-13-delete', 'Delete “Harbor View Hotel”?');
  await app.pressButton('Cancel');
  await app.typeText('Search sets', 'Airport');
  await checkScreen('sets-14-no-results', 'No matching sets');
});

test('the Set editor and its actions', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets');
  await app.pressText('Oakfield Care Home');
  await checkScreen('sets-15-editor-invalid', 'Bath 3: no dosing time');
  await app.pressText('HE-45');
  await app.chooseModel('SP-60');
  await checkScreen('sets-16-raise-spins', 'Raise top spins to 1,000 rpm');
  await app.pressButton('Close', 'Back');
  await app.pressText('Harbor View Hotel');
  await checkScreen('sets-17-editor', 'White sheets');
  await app.pressText('SP-60');
  await app.chooseModel('HE-110');
  await checkScreen('sets-18-clamp-warning', 'Change to HE-110?');
  await app.pressButton('Close', 'Actions for White sheets');
  await checkScreen('sets-19-program-actions', 'Copy to another set');
  await app.pressText('Move to another slot');
  await checkScreen('sets-20-move', 'Move “White sheets”');
  await app.pressButton('Close', 'Actions for White sheets');
  await app.pressText('Copy to another set');
  await checkScreen('sets-21-copy-target', 'Choose the set to copy it to.');
  await app.pressText('Station 12 Fire Hall');
  await checkScreen('sets-22-copy-preview', 'Choose each channel');
  await app.pressText('Detergent');
  await checkScreen('sets-23-copy-channel', 'Leave this dose out');
});

test('storage errors', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets', 'corrupt-set', 'storage-full');
  await checkScreen('sets-24-unreadable', /This set can’t be read/);
  await app.createSet('Airport Hotel');
  await checkScreen('sets-25-save-failed', /Couldn’t save/);
  await app.openApp('storage-unreadable');
  await checkScreen('sets-26-list-error', 'Your sets can’t be listed');
  await app.pressText('History');
  await checkScreen('tabs-04-history-error', 'The history can’t be read');
});
