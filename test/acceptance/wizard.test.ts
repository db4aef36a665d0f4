import { fireEvent, screen } from '@testing-library/react-native';
import { COMMON_CHANNEL_ASSIGNMENTS } from '@/domain/channelAssignment';
import { getEnabledChannels } from '@/domain/dosing';
import { dragRow } from '../support/dragRow';
import {
  createBathsFixture,
  createProgramFixture,
  createSeriesDosing,
  createSetFixture,
  createSpin,
} from '../support/fixtures';
import {
  advanceTime,
  getButton,
  pressAndroidBack,
  pressControl,
  renderApp,
  restartApp,
  typeAndLeaveField,
  typeText,
} from '../support/renderApp';

async function startNewProgram(setOverrides = {}) {
  const phone = await renderApp({ sets: [createSetFixture(setOverrides)] });
  await pressControl('Hotel', 'New program');
  return phone;
}

async function openProgram(...baths) {
  const programs = [createProgramFixture({ baths: createBathsFixture(...baths) })];
  const phone = await renderApp({
    sets: [createSetFixture({ programs, channelAssignments: COMMON_CHANNEL_ASSIGNMENTS })],
  });
  await pressControl('Hotel', 'Program 1');
  return phone;
}

test('Next is disabled while a bath heats at level 0', async () => {
  await startNewProgram();
  await pressControl('Next');

  await typeText('Water level', '0');
  await pressControl('Next');

  expect(getButton('Next')).toBeDisabled();
  expect(screen.getByText('Bath 1: heating with no water')).toBeVisible();
});

test('Next is disabled while a field holds a fraction', async () => {
  await startNewProgram();
  await pressControl('Next');

  await typeAndLeaveField('Water level', '35,5');

  expect(getButton('Next')).toBeDisabled();
  expect(screen.getByText('Enter a whole number.')).toBeVisible();
});

test('invalid text leaves no partial value behind', async () => {
  await startNewProgram();
  await pressControl('Next', 'Next');

  await typeText('Temperature', '9');
  await typeText('Temperature', '95');
  await pressControl('Back', 'Next');

  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('40');
});

test('a speed above the model’s range is clamped with a notice when the field is left', async () => {
  await openProgram({});
  await pressControl('Wash', 'Agitation profile');

  await typeAndLeaveField('Wash speed', '1400');

  expect(screen.getByLabelText('Wash speed')).toHaveDisplayValue('1000');
  expect(screen.getByText('Changed to 1,000 rpm, the maximum.')).toBeVisible();
});

test('a typed °F becomes the temperature that the machine will use', async () => {
  await renderApp({ sets: [createSetFixture()] });
  await pressControl('Settings', 'US', 'Sets', 'Hotel', 'New program', 'Next', 'Next');

  await typeAndLeaveField('Temperature', '161');

  expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('162');
});

test('the drain page blocks keeping chlorine water for a sour bath', async () => {
  await openProgram(
    { name: 'Whiten', dosing: createSeriesDosing([3]) },
    { dosing: createSeriesDosing([4]) }
  );

  await pressControl('Whiten', 'Drain type', 'No drain');

  expect(getButton('Next')).toBeDisabled();
});

test('tapping an error in the Program editor opens its page', async () => {
  await openProgram({}, { levelPct: 0 });

  await pressControl('Bath 2: The drum would heat with no water.');

  expect(screen.getByText('How hot is the water?')).toBeVisible();
  expect(screen.getByText('Program 1 · Bath 2')).toBeVisible();
});

test('Add bath is disabled at 12 baths', async () => {
  await openProgram(...Array(12).fill({}));

  await pressControl('Wash');

  expect(getButton('Add bath')).toBeDisabled();
});

test('dropping a dose gives a haptic tap', async () => {
  const phone = await openProgram({ dosing: createSeriesDosing([1, 2]) });
  await pressControl('Wash', 'Chemical dosing');

  await dragRow('Reorder Alkali', -1);

  expect(phone.services.haptics.triggerFeedback.mock.calls).toEqual([['tap']]);
});

test('a scroll that takes over a drag cancels the drag', async () => {
  await openProgram({ dosing: createSeriesDosing([1, 2]) });
  await pressControl('Wash', 'Chemical dosing');
  fireEvent(screen.getByLabelText('Reorder Alkali'), 'pressIn');

  fireEvent(screen.getByText('One after another'), 'scrollBeginDrag', { nativeEvent: {} });
  await advanceTime(100);

  expect(screen.queryByTestId('lifted-row')).toBeNull();
});

test('the Move up accessibility action reorders a dose', async () => {
  const phone = await openProgram({ dosing: createSeriesDosing([1, 2]) });
  await pressControl('Wash', 'Chemical dosing');

  fireEvent(screen.getByLabelText('Reorder Alkali'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveUp' },
  });
  await pressControl('Review', 'Finish');

  const [set] = await phone.readStoredSets();
  expect(getEnabledChannels(set.programs[0].baths[0].dosing)).toEqual([2, 1]);
});

test('Android Back moves back one page', async () => {
  await startNewProgram();
  await pressControl('Next', 'Next');

  await pressAndroidBack();

  expect(screen.getByText('Step 2 of 7')).toBeVisible();
});

test('Android Back on the first page asks before discarding changes', async () => {
  await startNewProgram();
  await pressControl('Hot');

  await pressAndroidBack();

  expect(screen.getByText('Discard changes?')).toBeVisible();
});

test('an unfinished program is offered after a restart, at the page that was open', async () => {
  const phone = await startNewProgram();
  await pressControl('Next', 'High, 70%');

  await restartApp(phone);
  await pressControl('Continue “Program 1”.');

  expect(screen.getByLabelText('Water level')).toHaveDisplayValue('70');
});

test.each([
  ['finished', ['Finish']],
  ['discarded', ['Close', 'Discard']],
])('a %s program leaves no draft', async (_description, exitControls) => {
  const phone = await startNewProgram();

  await pressControl('Rinse', ...exitControls);

  expect(await phone.repositories.drafts.readValue()).toEqual([]);
});

test.each([
  ['Keep both', ['Towels', 'Program 1']],
  ['Replace it', ['Program 1']],
])(
  '"%s" on a draft whose program was renamed meanwhile leaves %j',
  async (control, expectedNames) => {
    const phone = await openProgram({});
    await pressControl('Wash', 'Fill type', 'Hot', 'Review');
    await restartApp(phone);
    await pressControl('Hotel', 'Actions for Program 1', 'Rename');
    await typeText('Program name', 'Towels');

    await pressControl('Save', 'Continue “Program 1”.', 'Finish', control);

    const [set] = await phone.readStoredSets();
    expect(set.programs.map(program => program.name)).toEqual(expectedNames);
  }
);

test('returning to the initial drain type restores its spin', async () => {
  await openProgram(createSpin(750));

  await pressControl('Wash', 'Drain type', 'Low spin', 'High spin');

  expect(screen.getByLabelText('Spin speed')).toHaveDisplayValue('750');
});

test('a preset asks for the model if the set has none', async () => {
  await startNewProgram({ modelCode: null, channelAssignments: COMMON_CHANNEL_ASSIGNMENTS });

  await pressControl('Sour and soft', 'HE-110', 'Use HE-110');

  expect(screen.getByText('High spin · 400 rpm · 5 min')).toBeVisible();
});

test('a preset names the chemical that has no channel', async () => {
  await startNewProgram({ channelAssignments: COMMON_CHANNEL_ASSIGNMENTS.slice(0, 4) });

  await pressControl('Sour and soft');

  expect(screen.getByText('No channel carries softener.')).toBeVisible();
});

test('a five-bath program from presets takes 12 taps', async () => {
  const phone = await renderApp({ sets: [createSetFixture()] });
  await pressControl('Hotel');

  await pressControl('New program', 'Flush', 'Add bath', 'Wash', 'Yes, use these', 'Add bath');
  await pressControl('Bleach', 'Add bath', 'Rinse', 'Add bath', 'Sour and soft', 'Finish');

  expect(await phone.readStoredSets()).toMatchObject([
    { programs: [{ valid: true, baths: { length: 5 } }] },
  ]);
});
