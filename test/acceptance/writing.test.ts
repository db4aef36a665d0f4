import { screen } from '@testing-library/react-native';
import { createController, storePrograms } from '../../dev/samples/sampleMachines';
import storedValues from '../fixtures/storage-v1.json';
import {
  createBathsFixture,
  createProgramFixture,
  createProgramsFixture,
  createSetFixture,
} from '../support/fixtures';
import { pressControl, renderApp, restartApp, waitForText } from '../support/renderApp';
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

  test('fills the record cache for the review', async () => {
    const { controller } = await startTransfer();

    await pressControl('Back up');
    await waitForText('Write 1 program');

    expect(listRequestedSlots(controller, 'readBlock')).toEqual([1, 2]);
  });

  test('is offered again if it fails', async () => {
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

test('an unconfirmed commit is shown as unknown memory', async () => {
  const { controller } = await startTransfer();
  controller.injectFault('disconnectBeforeResponse', request => request.name === 'commit');

  await pressControl('Skip backup', 'Write 1 program');

  expect(await waitForText('It is not known which programs the machine holds.')).toBeVisible();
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
