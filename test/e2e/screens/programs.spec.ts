import { test } from '../support/fixtures';

test('the wizard’s pages', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets');
  await app.pressText('Harbor View Hotel');
  await app.pressButton('New program');
  await app.pressText('Flush');
  await app.pressButton('Add bath');
  await app.pressText('Hot');
  await checkScreen('wizard-01-fill', 'Step 1 of 7');
  await app.pressButton('Next');
  await app.pressText('Low');
  await checkScreen('wizard-02-level', 'Controller value 12');
  await app.pressButton('Next');
  await app.typeText('Temperature', '95');
  await checkScreen('wizard-03-temperature-error', 'Enter 0 to 90 °C.');
  await app.pressText('Very hot');
  await checkScreen('wizard-04-temperature', 'Step 3 of 7');
  await app.pressButton('Next');
  await checkScreen('wizard-05-agitation', 'Step 4 of 7');
  await app.pressButton('Next');
  await checkScreen('wizard-06-dosing-none', 'No dosing');
  await app.pressText('Alkali', 'Detergent', 'Bleach');
  await checkScreen('wizard-07-dosing-parallel', 'Dosing time');
  await app.pressText('Series');
  await app.typeText('Detergent dosing time', '40');
  const handle = app.getControl('button', 'Reorder Detergent');
  await app.dragRow(handle, handle);
  await checkScreen('wizard-08-dosing-series', 'One after another');
  await app.dropRow();
  await app.pressText('Sour');
  await checkScreen('wizard-09-dosing-error', 'Bath 2: chlorine with sour');
  await app.getControl('switch', 'Sour').click();
  await app.pressButton('Next');
  await checkScreen('wizard-10-drain', 'Step 6 of 7');
  await app.pressText('High spin');
  await app.typeText('Spin speed', '1400');
  await app.pressText('Spin time');
  await checkScreen('wizard-11-spin-clamped', 'Changed to 1,000 rpm, the maximum.');
  await app.pressButton('Next');
  await checkScreen('wizard-12-review', 'Step 7 of 7');
  await app.pressText('Program name');
  await checkScreen('wizard-13-rename', 'Rename program');
  await app.pressButton('Save', 'Add bath');
  await app.pressText('Sour and soft');
  await checkScreen('wizard-14-preset-review', /Dosing times are estimates/);
  await app.openApp();
  await checkScreen('wizard-15-draft-offer', /You left it unfinished/);
  await app.pressText('Harbor View Hotel');
  await app.pressButton(
    'Actions for White sheets',
    'Duplicate',
    /^Continue “Program 11”/,
    'Finish'
  );
  await checkScreen('wizard-16-draft-conflict', 'Slot 11 is now in use');
});

test('the Program editor', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets');
  await app.pressText('Harbor View Hotel', 'White towels');
  await checkScreen('program-01-editor', 'Peak, for 8 min');
  await app.pressButton('Actions for bath 2');
  await checkScreen('program-02-bath-actions', 'Move up');
  await app.pressButton('Delete');
  await checkScreen('program-08-delete-bath', 'Delete “Wash”?');
  await app.pressButton('Cancel', 'Back', 'Back');
  await app.pressText('Station 12 Fire Hall', 'Rinse and spin');
  await checkScreen('program-03-one-bath', 'Cold rinse');
  await app.pressButton('Back', 'Back');
  await app.pressText('Oakfield Care Home', 'Kitchen rags');
  await checkScreen('program-04-invalid', /The channels are on for 0 seconds/);
});

test('the templates', async ({ app, checkScreen }) => {
  await app.openApp('sample-sets');
  await app.pressText('Harbor View Hotel', 'Add from templates');
  await app.getControl('checkbox', 'White towels').click();
  await checkScreen('program-05-templates', '1 of 10 selected');
  await app.pressButton('Preview Kitchen rags');
  await checkScreen('program-06-template-preview', 'Hot flush');
  await app.pressButton('Select', 'Continue');
  await checkScreen('program-07-dosing-times', 'Add 2 programs');
});

test('the longest content', async ({ app, checkScreen }) => {
  await app.openApp('maximum-set', 'full-machine', 'fast-link');
  await app.pressText('Settings', 'US', 'Sets');
  await checkScreen('longest-01-list', '30/30');
  await app.pressText(/^Westmoreland/);
  await app.pressButton('New program');
  await checkScreen('longest-02-editor', 'A set holds 30 programs');
  await app.pressButton('Set actions', 'Close');
  await app.pressText(/^1 Workwear/);
  await checkScreen('longest-03-program', 'A program holds 12 baths');
  await app.pressText(/^1 Intermediate/);
  await checkScreen('longest-04-review', 'Step 7 of 7');
  await app.pressText('Chemical dosing');
  await checkScreen('longest-05-dosing', 'One after another');
  await app.pressButton('Close', 'Back', 'Transfer to machine', /^Washer 1 /, 'Skip backup');
  await checkScreen('longest-06-write-review', 'Write 30 programs');
  await app.pressButton('Write 30 programs');
  await checkScreen('longest-07-written', 'Written and verified');
});
