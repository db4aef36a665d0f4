import { generateMaximumSet } from '../../../dev/samples/generateSets';
import { createController, storePrograms } from '../../../dev/samples/sampleMachines';
import { connectStores } from '../../../test/support/connectStores';
import {
  createProgramFixture,
  createProgramsFixture,
  createSetFixture,
} from '../../../test/support/fixtures';
import { dumpMemory, listRequestedSlots } from '../../../test/support/testPhone';
import { installVirtualClock } from '../../../test/support/virtualClock';

installVirtualClock();

const SET = createSetFixture({ programs: createProgramsFixture(5) });

test('sends every block, then commits, then reads back', async () => {
  const set = createSetFixture({ programs: createProgramsFixture(2) });
  const app = await connectStores({ sets: [set] });

  await app.writeSet(set);

  expect(app.controller.requests.map(request => request.name)).toEqual([
    'writeBlock',
    'writeBlock',
    'commit',
    'readBlock',
    'readBlock',
    'readDirectory',
  ]);
});

test('does not commit while a block is unacknowledged', async () => {
  const app = await connectStores({ sets: [SET] });
  app.controller.injectFault('dropResponse', request => request.slot === 2, { isPersistent: true });

  expect(await app.writeSet(SET)).toMatchObject({ status: 'failed', errorCode: 'TIMEOUT' });
  expect(dumpMemory(app.controller)).toEqual({});
});

test('sends only the programs that differ', async () => {
  const app = await connectStores({
    sets: [SET],
    controllers: [createController('SP-60', createProgramsFixture(3))],
  });

  await app.writeSet(SET);

  expect(listRequestedSlots(app.controller, 'writeBlock')).toEqual([4, 5]);
});

test('fails verification if the controller discards writes', async () => {
  const app = await connectStores({ sets: [SET] });
  app.controller.state.isDiscardingWrites = true;

  expect(await app.writeSet(SET)).toMatchObject({
    status: 'failed',
    errorCode: 'VERIFICATION_FAILED',
  });
});

test('fails verification if a block reads back differently under a correct directory', async () => {
  const app = await connectStores({ sets: [SET] });
  jest.spyOn(app.controller.memory, 'readBlock').mockReturnValueOnce(new Uint8Array(27));

  expect(await app.writeSet(SET)).toMatchObject({
    status: 'failed',
    errorCode: 'VERIFICATION_FAILED',
  });
});

test('fails verification if the controller discards an erase', async () => {
  const app = await connectStores({
    sets: [SET],
    controllers: [createController('SP-60', createProgramsFixture(6))],
  });
  app.controller.state.isDiscardingWrites = true;

  expect(await app.writeSet(SET, { shouldErase: true })).toMatchObject({
    errorCode: 'VERIFICATION_FAILED',
  });
});

test('a failed verification leaves the memory state unknown', async () => {
  const app = await connectStores({ sets: [SET] });
  app.controller.state.isDiscardingWrites = true;

  const { job } = await app.writeSet(SET);

  expect(job.procedure.getMemoryState()).toBe('unknown');
});

test('a refused commit leaves the memory state old', async () => {
  const app = await connectStores({ sets: [SET] });
  storePrograms(app.controller, 'SP-60', [createProgramFixture({ slot: 20 })]);

  const { job } = await app.writeSet(SET);

  expect(job.procedure.getMemoryState()).toBe('old');
});

test('a write started during another is ignored', async () => {
  const app = await connectStores({ sets: [SET] });

  await Promise.all([app.writeSet(SET), app.writeSet(SET)]);

  expect(listRequestedSlots(app.controller, 'writeBlock')).toEqual([1, 2, 3, 4, 5]);
});

test('fails with MACHINE_RUNNING during a wash', async () => {
  const app = await connectStores({ sets: [SET] });
  app.controller.state.isRunning = true;

  expect(await app.writeSet(SET)).toMatchObject({ errorCode: 'MACHINE_RUNNING' });
});

test('does not overwrite a program that was changed after the review', async () => {
  const app = await connectStores({ sets: [SET] });
  storePrograms(app.controller, 'SP-60', [createProgramFixture({ name: 'From the keypad' })]);
  const memoryBefore = dumpMemory(app.controller);

  await app.writeSet(SET);

  expect(dumpMemory(app.controller)).toEqual(memoryBefore);
});

test.each([
  ['writeRejection', 'monitorError', 'disconnectEvent'],
  ['writeRejection', 'disconnectEvent', 'monitorError'],
  ['monitorError', 'writeRejection', 'disconnectEvent'],
  ['monitorError', 'disconnectEvent', 'writeRejection'],
  ['disconnectEvent', 'writeRejection', 'monitorError'],
  ['disconnectEvent', 'monitorError', 'writeRejection'],
])('a disconnect signalled as %s, %s, %s is one failure at program 3', async (...signalOrder) => {
  // Long records keep a write pending when the link drops.
  const set = createSetFixture({ programs: generateMaximumSet(1).programs.slice(0, 5) });
  const app = await connectStores({ sets: [set] });
  const onLoss = jest.fn();
  app.services.controllerLink.subscribeToConnectionLoss(onLoss);
  app.peripheral.disconnectSignalOrder = signalOrder;
  app.controller.injectFault('disconnect', request => request.slot === 3);

  await app.writeSet(set);

  expect(onLoss).toHaveBeenCalledTimes(1);
  expect(app.transferStore.getState()).toMatchObject({
    transfer: { errorCode: 'DISCONNECTED' },
    progress: { block: { slot: 3 } },
  });
});

describe.each([
  { logState: 'done', hapticType: 'success', prepareOutcome: () => {} },
  {
    logState: 'failed',
    hapticType: 'error',
    prepareOutcome: app => app.controller.injectFault('disconnect', () => true),
  },
  {
    logState: 'cancelled',
    hapticType: 'error',
    prepareOutcome: app => (app.controller.onRequest = app.transferStore.getState().cancelTransfer),
  },
])('a write that ends as $logState', ({ logState, hapticType, prepareOutcome }) => {
  async function runWrite() {
    const app = await connectStores({ sets: [SET] });
    prepareOutcome(app);
    await app.writeSet(SET);
    return app;
  }

  test('is logged once with that state', async () => {
    const app = await runWrite();

    expect(await app.repositories.logs.readValue()).toMatchObject([
      { state: logState, setName: 'Hotel' },
    ]);
  });

  test(`gives one ${hapticType} haptic tap`, async () => {
    const app = await runWrite();

    expect(app.services.haptics.triggerFeedback.mock.calls).toEqual([[hapticType]]);
  });

  test('releases keep-awake', async () => {
    const app = await runWrite();

    expect(app.services.keepAwake.setEnabled.mock.calls).toEqual([[true], [false]]);
  });
});

test('keep-awake is enabled at every request, verification included', async () => {
  const app = await connectStores({ sets: [SET] });
  const keepAwakeStates = new Set();
  app.controller.onRequest = () =>
    keepAwakeStates.add(app.services.keepAwake.setEnabled.mock.lastCall[0]);

  await app.writeSet(SET);

  expect([...keepAwakeStates]).toEqual([true]);
});

test('a log that cannot be stored is reported and does not stop the write', async () => {
  const app = await connectStores({ sets: [SET] });
  app.services.storage.shouldFail = call => call.isWrite;

  expect((await app.writeSet(SET)).status).toBe('done');
  expect(app.showError).toHaveBeenCalled();
});

test('the log of an unconfirmed commit says that the result is unknown', async () => {
  const app = await connectStores({ sets: [SET] });
  app.controller.injectFault('disconnectBeforeResponse', request => request.name === 'commit');

  await app.writeSet(SET);

  expect(await app.repositories.logs.readValue()).toMatchObject([
    { error: 'Connection lost · Result unknown' },
  ]);
});
