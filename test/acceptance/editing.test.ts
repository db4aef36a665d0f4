import { fireEvent, screen } from '@testing-library/react-native';
import { COMMON_CHANNEL_ASSIGNMENTS } from '@/domain/channelAssignment';
import { getEnabledChannels } from '@/domain/dosing';
import {
  createBathsFixture,
  createProgramFixture,
  createProgramsFixture,
  createSeriesDosing,
  createSetFixture,
} from '../support/fixtures';
import {
  advanceTime,
  getButton,
  pressAndroidBack,
  pressControl,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';

const DOSING_PROGRAM = createProgramFixture({
  baths: createBathsFixture({ dosing: createSeriesDosing([1, 3]) }),
});

test('a set with a model and ten valid programs takes 10 taps from first launch', async () => {
  const phone = await renderApp();

  await pressControl('Create');
  await typeText('Set name', 'Hotel');
  await pressControl(
    'Create set',
    'Add from templates',
    'Select all',
    'Continue',
    'SP',
    'SP-60',
    'Use SP-60',
    'Yes, use these',
    'Add 10 programs'
  );

  expect(await phone.readStoredSets()).toMatchObject([
    { modelCode: 'SP-60', programs: Array(10).fill({ valid: true }) },
  ]);
});

test('a changed dosing time applies to every template being added', async () => {
  const phone = await renderApp({
    sets: [createSetFixture({ channelAssignments: COMMON_CHANNEL_ASSIGNMENTS })],
  });
  await pressControl('Hotel', 'Add from templates', 'White sheets', 'Table linen', 'Continue');

  await typeText('Sour', '9');
  await pressControl('Add 2 programs');

  const [set] = await phone.readStoredSets();
  expect(set.programs.map(program => program.baths.at(-1).dosing.steps[0].durationSec)).toEqual([
    9, 9,
  ]);
});

test('search finds a set by its site note, ignoring case and accents', async () => {
  await renderApp({
    sets: [createSetFixture({ name: 'Spa', siteNote: 'Montréal' }), createSetFixture()],
  });

  await typeText('Search sets', 'MONTREAL');

  expect(screen.getAllByText(/^(Spa|Hotel)$/).map(title => title.props.children)).toEqual(['Spa']);
});

test('a set is deleted only after confirmation', async () => {
  const phone = await renderApp({ sets: [createSetFixture()] });

  await pressControl('Hotel', 'Set actions', 'Delete');
  expect(await phone.readStoredSets()).toHaveLength(1);

  await pressControl('Delete');
  expect(await phone.readStoredSets()).toEqual([]);
  expect(screen.getByText('No program sets yet')).toBeVisible();
});

test('the Sets list shows an edit on return', async () => {
  await renderApp({ sets: [createSetFixture({ programs: createProgramsFixture(2) })] });

  await pressControl('Hotel', 'Program 1', 'Program actions', 'Delete', 'Delete', 'Back');

  expect(screen.getByText('1/30')).toBeVisible();
});

test('Android Back closes a sheet and stays on the page', async () => {
  await renderApp({ sets: [createSetFixture()] });
  await pressControl('Hotel', 'Set actions');

  await pressAndroidBack();

  expect(screen.getByText('Programs · 0/30')).toBeVisible();
});

test.each([
  ['a model', { modelCode: null, programs: createProgramsFixture(1) }],
  [
    'a valid program',
    { programs: [createProgramFixture({ baths: createBathsFixture({ levelPct: 0 }) })] },
  ],
])('Transfer to machine is disabled without %s', async (_description, setOverrides) => {
  await renderApp({ sets: [createSetFixture(setOverrides)] });

  await pressControl('Hotel');

  expect(getButton('Transfer to machine')).toBeDisabled();
});

test('duplicating in a full set shows the limit', async () => {
  await renderApp({ sets: [createSetFixture({ programs: createProgramsFixture(30) })] });

  await pressControl('Hotel', 'Actions for Program 1', 'Duplicate');

  expect(screen.getByText('A set holds 30 programs')).toBeOnTheScreen();
});

test('a slot returns to its position if its move cannot be saved', async () => {
  const phone = await renderApp({
    sets: [createSetFixture({ programs: createProgramsFixture(2) })],
  });
  await pressControl('Hotel');
  phone.services.storage.shouldFail = call => call.isWrite;

  fireEvent(screen.getByText('Program 2'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await advanceTime(100);

  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getAllByText(/^Program \d$/).map(title => title.props.children)).toEqual([
    'Program 1',
    'Program 2',
  ]);
});

test.each([
  [['Duplicate'], ['Flush', 'Flush (2)', 'Wash']],
  [['Move down'], ['Wash', 'Flush']],
  [['Delete', 'Delete'], ['Wash']],
])('the bath action %j gives the baths %j', async (controls, expectedNames) => {
  const baths = createBathsFixture({ name: 'Flush' }, { name: 'Wash' });
  const phone = await renderApp({
    sets: [createSetFixture({ programs: [createProgramFixture({ baths })] })],
  });

  await pressControl('Hotel', 'Program 1', 'Actions for bath 1', ...controls);

  const [set] = await phone.readStoredSets();
  expect(set.programs[0].baths).toMatchObject(
    expectedNames.map((name, index) => ({ name, index }))
  );
});

test('a copied program doses on the matched channels and on those that the user chose', async () => {
  const targetSet = createSetFixture({
    name: 'Spa',
    channelAssignments: [{ ...COMMON_CHANNEL_ASSIGNMENTS[0], channel: 6 }],
  });
  const phone = await renderApp({
    sets: [
      targetSet,
      createSetFixture({
        channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
        programs: [DOSING_PROGRAM],
      }),
    ],
  });

  await pressControl('Hotel', 'Actions for Program 1', 'Copy to another set', 'Spa');
  expect(getButton('Choose each channel')).toBeDisabled();
  await pressControl('Bleach', 'Channel 8', 'Copy program');

  const copy = (await phone.repositories.sets.readSet(targetSet.id)).programs[0];
  expect(getEnabledChannels(copy.baths[0].dosing)).toEqual([6, 8]);
});

test('naming a channel as sour flags a program that doses it with chlorine', async () => {
  await renderApp({
    sets: [
      createSetFixture({
        channelAssignments: [COMMON_CHANNEL_ASSIGNMENTS[2]],
        programs: [DOSING_PROGRAM],
      }),
    ],
  });

  await pressControl(
    'Hotel',
    'Chemical checks are off for channel 1.',
    'Channel 1',
    'Sour',
    'Save',
    'Back'
  );

  expect(screen.getByText('Bath 1: chlorine with sour')).toBeVisible();
});

test('the dark theme still applies after a restart', async () => {
  const phone = await renderApp();

  await pressControl('Settings', 'Dark');
  await restartApp(phone);

  expect(screen.getByText('No program sets yet')).toHaveStyle({ color: '#F1F5F9' });
});

test('colour classes resolve to the theme’s tokens in the native runtime', async () => {
  await renderApp();

  expect(screen.getByLabelText('Import a set')).toHaveStyle({
    width: 48,
    borderRadius: 12,
    backgroundColor: '#FFFFFF1F',
  });
});
