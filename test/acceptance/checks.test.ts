import { screen } from '@testing-library/react-native';
import { encodeProgram } from '@/controller/record/encodeProgram';
import { getSetContent } from '@/domain/programSet';
import { createController } from '../../dev/samples/sampleMachines';
import { createSamplePrograms } from '../../dev/samples/sampleSets';
import { ControllerSimulator } from '../../dev/simulator/ControllerSimulator';
import { dragRow } from '../support/dragRow';
import {
  createBathsFixture,
  createProgramFixture,
  createProgramsFixture,
  createSeriesDosing,
  createSetFixture,
  createSpin,
  SP_60,
} from '../support/fixtures';
import {
  getButton,
  openFileWithApp,
  pressControl,
  renderApp,
  restartApp,
  typeAndLeaveField,
  typeText,
  waitForText,
} from '../support/renderApp';
import { createIncomingFile, dumpMemory } from '../support/testPhone';

const FIVE_PROGRAMS = createSamplePrograms('SP-60').slice(0, 5);

function getDoseOrder() {
  return screen
    .getAllByLabelText(/^Reorder /)
    .map(handle => Number(handle.props.accessibilityLabel.at(-1)));
}

test('check 1: a fresh install shows the empty state with a Create button', async () => {
  await renderApp();

  expect(screen.getByText('No program sets yet')).toBeVisible();
  expect(getButton('Create')).toBeEnabled();
});

test('check 2: completing the wizard with one bath puts a valid program in slot 1', async () => {
  const phone = await renderApp({ sets: [createSetFixture({ modelCode: 'HE-45' })] });

  await pressControl(
    'Hotel',
    'New program',
    'Next',
    'Next',
    'Next',
    'Next',
    'Next',
    'Next',
    'Finish'
  );

  const [set] = await phone.readStoredSets();
  expect(set.programs).toMatchObject([{ slot: 1, valid: true, baths: [{ index: 0 }] }]);
  expect(screen.getByText('Program 1')).toBeVisible();
});

test('check 3: New program in a set of 30 shows the limit and creates nothing', async () => {
  const fullSet = createSetFixture({ programs: createProgramsFixture(30) });
  const phone = await renderApp({ sets: [fullSet] });

  await pressControl('Hotel', 'New program');

  expect(screen.getByText('A set holds 30 programs')).toBeOnTheScreen();
  expect(screen.queryByText('Step 1 of 7')).toBeNull();
  expect(await phone.readStoredSets()).toEqual([fullSet]);
});

test('check 4: dragging channel 3 to the top gives 3, 1, 2, also after a restart', async () => {
  const baths = createBathsFixture({ dosing: createSeriesDosing([1, 2, 3]) });
  const phone = await renderApp({
    sets: [createSetFixture({ programs: [createProgramFixture({ baths })] })],
  });
  await pressControl('Hotel', 'Program 1', 'Wash', 'Chemical dosing');

  await dragRow('Reorder Channel 3', -2);
  expect(getDoseOrder()).toEqual([3, 1, 2]);

  await pressControl('Review', 'Finish');
  await restartApp(phone);
  await pressControl('Hotel', 'Program 1', 'Wash', 'Chemical dosing');
  expect(getDoseOrder()).toEqual([3, 1, 2]);
});

test('check 5: 500 rpm has the raw value 128 on the SP-60', async () => {
  await renderApp({
    sets: [createSetFixture({ programs: createProgramsFixture(1) })],
  });

  await pressControl('Hotel', 'Program 1', 'Wash', 'Drain type', 'High spin');
  await typeAndLeaveField('Spin speed', '500');
  expect(screen.getByText('Controller value 128')).toBeVisible();
});

test('check 5: a change to the HE-110 clamps 500 rpm to 400 after a warning', async () => {
  const programs = [createProgramFixture({ baths: createBathsFixture(createSpin(500)) })];
  const phone = await renderApp({ sets: [createSetFixture({ programs })] });

  await pressControl('Hotel', 'SP-60', 'HE', 'HE-110', 'Use HE-110');
  expect(screen.getByText('1 speed will be limited.')).toBeVisible();
  expect(screen.getByText('500 → 400 rpm')).toBeVisible();

  await pressControl('Change to HE-110');
  expect(await phone.readStoredSets()).toMatchObject([
    { modelCode: 'HE-110', programs: [{ baths: [{ spinRpm: 400 }] }] },
  ]);
});

test('check 6: writing five programs logs done and leaves identical bytes on the controller', async () => {
  const phone = await renderApp({ sets: [createSetFixture({ programs: FIVE_PROGRAMS })] });

  await pressControl('Connect', 'Washer 1', 'Write set', 'Hotel', 'Write 5 programs');
  await waitForText('Written and verified');

  expect(await phone.repositories.logs.readValue()).toMatchObject([
    { direction: 'write', state: 'done' },
  ]);
  expect(Object.values(dumpMemory(phone.controller))).toEqual(
    FIVE_PROGRAMS.map(program => [...encodeProgram(program, SP_60)])
  );
});

test('check 7: a disconnect at program 3 fails with "Retry from program 3"', async () => {
  const phone = await renderApp({ sets: [createSetFixture({ programs: FIVE_PROGRAMS })] });
  phone.controller.injectFault('disconnect', request => request.slot === 3);

  await pressControl('Connect', 'Washer 1', 'Write set', 'Hotel', 'Write 5 programs');

  expect(await waitForText('Transfer failed')).toBeVisible();
  expect(getButton('Retry from program 3')).toBeEnabled();
});

test('check 8: model ID 0 opens the model picker and blocks writing until a model is chosen', async () => {
  await renderApp({ controllers: [new ControllerSimulator({ modelId: 0 })] });

  await pressControl('Connect', 'Washer 1');
  expect(await waitForText('Replacement controller detected – choose model')).toBeVisible();

  await pressControl('Close');
  expect(getButton('Write set')).toBeDisabled();

  await pressControl('This controller has no known model.', 'HE-45', 'Use HE-45');
  await waitForText('Send programs to this machine');
  expect(getButton('Write set')).toBeEnabled();
});

test('check 9: reading four programs creates a set with source readBack', async () => {
  const phone = await renderApp({
    controllers: [createController('SP-60', createProgramsFixture(4))],
  });

  await pressControl('Connect', 'Washer 1', 'Read memory', 'Into a new set');
  await waitForText('Memory read');

  const [set] = await phone.readStoredSets();
  expect(set.source).toBe('readBack');
  expect(set.programs).toHaveLength(4);
});

test('check 10: a shared set of three programs imports unchanged on a second phone', async () => {
  const originalSet = createSetFixture({ programs: FIVE_PROGRAMS.slice(0, 3) });
  const firstPhone = await renderApp({ sets: [originalSet] });
  await pressControl('Actions for Hotel', 'Share set file');
  const [sharedFile] = firstPhone.services.files.shareFile.mock.lastCall!;
  screen.unmount();

  const secondPhone = await renderApp();
  await openFileWithApp(secondPhone, createIncomingFile(sharedFile.bytes));
  expect(screen.getByText('3 programs')).toBeVisible();

  await pressControl('Import as new');
  const [importedSet] = await secondPhone.readStoredSets();
  expect(getSetContent(importedSet)).toEqual(getSetContent(originalSet));
});

test('check 11: a service interval of 500 is saved and read back', async () => {
  const phone = await renderApp();
  await pressControl('Connect', 'Washer 1', 'Maintenance');

  await typeAndLeaveField('Service interval', '500');
  await pressControl('Save to machine');
  await waitForText('Saved and read back.');

  expect(screen.getByLabelText('Service interval')).toHaveDisplayValue('500');
  expect(phone.controller.state.params.serviceInterval).toBe(500);
});

test('check 12: a denied permission is explained, and sets stay editable', async () => {
  const phone = await renderApp({ sets: [createSetFixture()] });
  phone.services.bluetooth.isPermissionGranted = false;

  await pressControl('Connect');
  expect(screen.getByText(/Washwright uses Bluetooth only to reach washers/)).toBeVisible();
  expect(getButton('Open settings')).toBeEnabled();

  await pressControl('Close', 'Actions for Hotel', 'Rename');
  await typeText('Set name', 'Spa');
  await pressControl('Save');
  expect(await phone.readStoredSets()).toMatchObject([{ name: 'Spa' }]);
});
