import { screen } from '@testing-library/react-native';
import { createProgramsFixture, createSetFixture } from '../support/fixtures';
import {
  launchApp,
  pressControl,
  pressControlTwice,
  renderApp,
  restartApp,
  typeText,
} from '../support/renderApp';
import { createPhone } from '../support/testPhone';

const HOTEL = createSetFixture({ programs: createProgramsFixture(1) });
const SPA = createSetFixture({ name: 'Spa' });

/** The calls that each change makes, in order. */
const STORAGE_CALLS = ['the key listing', 'the index read', 'the write'];

const CHANGES = [
  {
    name: 'duplicating a set',
    controls: ['Actions for Hotel'],
    lastControl: 'Duplicate',
    expectedSets: ['Hotel (2): 1', 'Hotel: 1', 'Spa: 0'],
  },
  {
    name: 'deleting a set',
    controls: ['Actions for Hotel', 'Delete'],
    lastControl: 'Delete',
    expectedSets: ['Spa: 0'],
  },
  {
    name: 'finishing the wizard',
    controls: ['Hotel', 'New program', 'Rinse'],
    lastControl: 'Finish',
    expectedSets: ['Hotel: 2', 'Spa: 0'],
  },
  {
    name: 'adding a template',
    controls: ['Hotel', 'Add from templates', 'Rinse and spin', 'Continue'],
    lastControl: 'Add 1 program',
    expectedSets: ['Hotel: 2', 'Spa: 0'],
  },
  {
    name: 'copying a program',
    controls: ['Hotel', 'Actions for Program 1', 'Copy to another set', 'Spa'],
    lastControl: 'Copy program',
    expectedSets: ['Spa: 1', 'Hotel: 1'],
  },
];

/** Reads through new repositories, as a restarted app does. */
async function listProgramCounts(phone) {
  return (await phone.readStoredSets()).map(set => `${set.name}: ${set.programs.length}`);
}

describe.each(CHANGES)('$name', ({ controls, lastControl, expectedSets }) => {
  async function failStorageCall(callOffset: number) {
    const phone = await renderApp({ sets: [SPA, HOTEL] });
    const { storage } = phone.services;
    await pressControl(...controls);
    const failingCallIndex = storage.calls.length + callOffset;
    storage.shouldFail = call => call.callIndex === failingCallIndex;
    await pressControl(lastControl);
    return phone;
  }

  test.each(STORAGE_CALLS)('shows an error and changes no set if %s fails', async callName => {
    const phone = await failStorageCall(STORAGE_CALLS.indexOf(callName));

    expect(screen.getByText(/^Couldn’t (save|delete)/)).toBeOnTheScreen();
    expect(await phone.readStoredSets()).toEqual([HOTEL, SPA]);
  });

  test('can be retried after a failed write', async () => {
    const phone = await failStorageCall(STORAGE_CALLS.indexOf('the write'));

    await pressControl(lastControl);

    expect(await listProgramCounts(phone)).toEqual(expectedSets);
  });

  test('acts once on a double tap', async () => {
    const phone = await renderApp({ sets: [SPA, HOTEL] });
    await pressControl(...controls);

    await pressControlTwice(lastControl);

    expect(await listProgramCounts(phone)).toEqual(expectedSets);
  });
});

test('a double tap on Create set creates one set', async () => {
  const phone = await renderApp();
  await pressControl('Create');
  await typeText('Set name', 'Hotel');

  await pressControlTwice('Create set');

  expect(await listProgramCounts(phone)).toEqual(['Hotel: 0']);
});

test('a draft that cannot be stored is reported', async () => {
  const phone = await renderApp({ sets: [HOTEL] });
  phone.services.storage.shouldFail = call => call.isWrite;

  await pressControl('Hotel', 'New program', 'Hot');

  expect(screen.getByText(/^Couldn’t save your progress/)).toBeOnTheScreen();
});

describe('a set whose read is rejected', () => {
  async function launchWithUnreadableSpa() {
    const phone = await createPhone({ sets: [SPA, HOTEL] });
    phone.services.storage.shouldFail = call =>
      !call.isWrite && call.keys.includes(`set:${SPA.id}`);
    await launchApp(phone);
    return phone;
  }

  test('is kept while another set is edited', async () => {
    const phone = await launchWithUnreadableSpa();

    await pressControl('Hotel', 'Actions for Program 1', 'Duplicate');

    expect(await listProgramCounts(phone)).toEqual(['Hotel: 2', 'Spa: 0']);
  });

  test('loads on Retry', async () => {
    const phone = await launchWithUnreadableSpa();
    phone.services.storage.shouldFail = null;

    await pressControl('Retry');

    expect(screen.getByText('0/30')).toBeVisible();
  });

  test('can be deleted', async () => {
    const phone = await launchWithUnreadableSpa();

    await pressControl('Delete', 'Delete');

    expect(await listProgramCounts(phone)).toEqual(['Hotel: 1']);
  });
});

test('an unreadable history can be replaced with an empty one', async () => {
  const phone = await renderApp();
  phone.memoryStorage.values.set('transferLogs', '{"sch');
  await restartApp(phone);

  await pressControl('History', 'Start a new list', 'Delete list');

  expect(screen.getByText('No transfers yet')).toBeVisible();
});
