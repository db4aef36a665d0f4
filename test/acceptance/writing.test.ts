import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { LINK_PROFILES } from '../../dev/fakes/linkProfiles';
import { createController, storePrograms } from '../../dev/samples/sampleMachines';
import { createSamplePrograms } from '../../dev/samples/sampleSets';
import storedValues from '../fixtures/storage-v1.json';
import {
  createBathsFixture,
  createProgramFixture,
  createProgramsFixture,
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
  waitForText,
  waitUntil,
} from '../support/renderApp';
import { dumpMemory, listRequestedSlots } from '../support/testPhone';

const WARM_PROGRAM = createProgramFixture({ baths: createBathsFixture({ tempC: 45 }) });

/** The machine holds programs 1 and 2 at 40 °C; the set holds program 1 at 45 °C. */
async function startTransfer() {
  const phone = await renderApp({
    sets: [createSetFixture({ programs: [WARM_PROGRAM] })],
    controllers: [createController('SP-60', createProgramsFixture(2))],
  });
  await pressControl('Hotel', 'Transfer to machine', 'Washer 1');
  return phone;
}

async function startSlowWrite() {
  const phone = await renderApp({
    sets: [createSetFixture({ programs: createSamplePrograms('SP-60') })],
    profile: LINK_PROFILES.slow,
  });
  await pressControl('Hotel', 'Transfer to machine', 'Washer 1', 'Write 10 programs');
  return phone;
}

describe('the backup', () => {
  test('is named by date, with the machine as its site note', async () => {
    const phone = await startTransfer();

    await pressControl('Back up');
    await waitForText('Write 1 program');

    expect((await phone.readStoredSets())[0]).toMatchObject({
      name: 'Backup 2027-01-09',
      siteNote: 'Washer 1',
      programs: { length: 2 },
    });
  });

  test('spares the review from reading the records again', async () => {
    const { controller } = await startTransfer();

    await pressControl('Back up');
    await waitForText('Write 1 program');

    expect(listRequestedSlots(controller, 'readBlock')).toEqual([1, 2]);
  });

  test('is offered again, and no write starts, if it fails', async () => {
    const { controller } = await startTransfer();
    controller.injectFault('disconnect', request => request.slot === 2);

    await pressControl('Back up', 'Close');

    expect(screen.getByText('Back up this machine first?')).toBeVisible();
  });

  test('is offered again after its set was deleted', async () => {
    await startTransfer();
    await pressControl('Back up');
    await waitForText('Write 1 program');

    await pressControl('Back', 'Back', 'Back', 'Actions for Backup 2027-01-09', 'Delete', 'Delete');
    await pressControl('Connected', 'Write set', 'Hotel');

    expect(await waitForText('Back up this machine first?')).toBeVisible();
  });

  test('is not offered again after the app’s own write', async () => {
    await startTransfer();

    await pressControl('Back up', 'Write 1 program', 'Done', 'Write set', 'Hotel');

    expect(await waitForText('The machine is up to date.')).toBeVisible();
  });

  test('is offered again after someone else changed the programs', async () => {
    const { controller } = await startTransfer();
    await pressControl('Back up', 'Write 1 program', 'Done');
    storePrograms(controller, 'SP-60', [createProgramFixture({ slot: 9 })]);

    await pressControl('Write set', 'Hotel');

    expect(await waitForText('Back up this machine first?')).toBeVisible();
  });
});

describe('the review', () => {
  test('shows each changed field', async () => {
    await startTransfer();

    await pressControl('Skip backup');

    expect(await waitForText('Wash, temperature')).toBeVisible();
    expect(screen.getByText('40 °C → 45 °C')).toBeVisible();
  });

  test.each([
    ['keeps other programs by default', ['Write 1 program'], ['1', '2']],
    [
      'erases other programs on request',
      ['Erase programs not in this set', 'Write 1 and erase 1'],
      ['1'],
    ],
  ])('%s', async (_description, controls, expectedSlots) => {
    const { controller } = await startTransfer();

    await pressControl('Skip backup', ...controls, 'Done');

    expect(Object.keys(dumpMemory(controller))).toEqual(expectedSlots);
  });

  test.each([
    ['the warning of a program to be written', { tempC: 60 }, 'Bath 1: hot first bath'],
    ['the reason why a program is skipped', { levelPct: 0 }, 'Bath 1: heating with no water'],
  ])('shows %s', async (_description, bath, expectedText) => {
    await renderApp({
      sets: [
        createSetFixture({
          programs: [
            WARM_PROGRAM,
            createProgramFixture({ slot: 2, baths: createBathsFixture(bath) }),
          ],
        }),
      ],
    });

    await pressControl('Hotel', 'Transfer to machine', 'Washer 1');

    expect(await waitForText(expectedText)).toBeVisible();
  });

  test('is shown again if the machine changes before the commit', async () => {
    const { controller } = await startTransfer();
    await pressControl('Skip backup');
    await waitForText('Write 1 program');
    storePrograms(controller, 'SP-60', [
      createProgramFixture({ baths: createBathsFixture({ tempC: 30 }) }),
    ]);

    await pressControl('Write 1 program', 'Skip backup');

    expect(await waitForText('30 °C → 45 °C')).toBeVisible();
  });
});

describe('a set for another model', () => {
  const createSpinProgram = (rpm: number) =>
    createProgramFixture({ baths: createBathsFixture(createSpin(rpm)) });

  async function writeToMachines(...modelCodes: string[]) {
    const controllers = modelCodes.map(modelCode => createController(modelCode));
    const phone = await renderApp({
      sets: [createSetFixture({ programs: [createSpinProgram(500)] })],
      controllers,
    });
    await pressControl(
      'Hotel',
      'Transfer to machine',
      'Washer 1',
      'Save a copy for HE-110',
      'Write 1 program',
      'Next machine'
    );
    return { ...phone, controllers };
  }

  test('is written as a copy scaled for the machine', async () => {
    const { controller } = await writeToMachines('HE-110');

    expect(dumpMemory(controller)).toEqual(
      dumpMemory(createController('HE-110', [createSpinProgram(400)]))
    );
  });

  test('goes to the next machine unclamped', async () => {
    const { controllers } = await writeToMachines('HE-110', 'SP-60');

    await pressControl('Washer 2', 'Write 1 program', 'Done');

    expect(dumpMemory(controllers[1])).toEqual(
      dumpMemory(createController('SP-60', [createSpinProgram(500)]))
    );
  });

  test('is copied once for two machines of one model', async () => {
    const phone = await writeToMachines('HE-110', 'HE-110');

    await pressControl('Washer 2', 'Save a copy for HE-110');

    expect(await phone.readStoredSets()).toMatchObject([
      { name: 'Hotel (HE-110)' },
      { name: 'Hotel' },
    ]);
  });
});

describe('during a write', () => {
  test('Android Back asks before cancelling', async () => {
    await startSlowWrite();

    await pressAndroidBack();

    expect(screen.getByText('Cancel the transfer?')).toBeVisible();
  });

  test('recreating the app’s root stops the write', async () => {
    const phone = await startSlowWrite();

    await restartApp(phone);
    await advanceTime(5000);

    expect(dumpMemory(phone.controller)).toEqual({});
  });

  test('Cancel is disabled once the commit is sent', async () => {
    const { controller } = await startSlowWrite();

    await waitUntil(() => controller.requests.some(request => request.name === 'commit'));

    expect(getButton('Cancel')).toBeDisabled();
  });

  test('progress does not re-render the rest of the page', async () => {
    await startSlowWrite();
    const headerProps = screen.getByText('Writing programs').props;

    await waitForText(/^Program [6-9] of 10/);

    expect(screen.getByText('Writing programs').props).toBe(headerProps);
  });

  test('progress and the result are announced to a screen reader', async () => {
    await startSlowWrite();
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await waitForText('Written and verified');

    expect(jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat()).toEqual([
      '25 percent',
      '50 percent',
      '75 percent',
      '100 percent',
      'Transfer complete',
    ]);
  });
});

describe('History', () => {
  test('shows a transfer left running by a killed app as failed', async () => {
    const phone = await renderApp();
    await phone.repositories.logs.saveLog({
      ...storedValues.transferLogs.data[0],
      state: 'running',
      endedAt: null,
    });

    await restartApp(phone);
    await pressControl('History');

    expect(screen.getByText('Failed')).toBeVisible();
  });

  test('still names a set after it is deleted', async () => {
    await startTransfer();
    await pressControl('Skip backup', 'Write 1 program', 'Done', 'Disconnect');

    await pressControl('Set actions', 'Delete', 'Delete', 'History');

    expect(screen.getByText('Wrote Hotel')).toBeVisible();
  });
});
