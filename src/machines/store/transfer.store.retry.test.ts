import { storePrograms } from '../../../dev/samples/sampleMachines';
import { connectStores } from '../../../test/support/connectStores';
import {
  createProgramFixture,
  createProgramsFixture,
  createSetFixture,
} from '../../../test/support/fixtures';
import { listRequestedSlots } from '../../../test/support/testPhone';
import { installVirtualClock } from '../../../test/support/virtualClock';

installVirtualClock();

const SET = createSetFixture({ programs: createProgramsFixture(5) });

async function failAtProgram3(faultType = 'disconnect') {
  const app = await connectStores({ sets: [SET] });
  app.controller.injectFault(faultType, request => request.slot === 3);
  await app.writeSet(SET);
  return app;
}

describe('a retry', () => {
  test('resumes at the program that failed', async () => {
    const app = await failAtProgram3();

    await app.retryTransfer();

    expect(listRequestedSlots(app.controller, 'writeBlock')).toEqual([3, 4, 5]);
  });

  test('reports that it resent the programs after a power loss', async () => {
    const app = await failAtProgram3('powerLoss');

    await app.retryTransfer();

    expect(app.transferStore.getState()).toMatchObject({
      transfer: { status: 'done' },
      isResent: true,
    });
  });

  test('only verifies if the unconfirmed commit was applied', async () => {
    const app = await connectStores({ sets: [SET] });
    app.controller.injectFault('disconnectBeforeResponse', request => request.name === 'commit');
    await app.writeSet(SET);

    await app.retryTransfer();

    expect(listRequestedSlots(app.controller, 'writeBlock')).toEqual([]);
    expect(listRequestedSlots(app.controller, 'readBlock')).toEqual([1, 2, 3, 4, 5]);
  });

  test('succeeds on a new connection after a packet write stalled', async () => {
    const app = await connectStores({ sets: [SET] });
    jest
      .spyOn(app.manager, 'writeCharacteristicWithoutResponseForDevice')
      .mockReturnValueOnce(new Promise(() => {}));
    await app.writeSet(SET);

    expect((await app.retryTransfer()).status).toBe('done');
  });

  test('keeps its position if it cannot reconnect', async () => {
    const app = await failAtProgram3();
    app.manager.areAdaptersInRange = false;

    await app.retryTransfer();

    expect(app.transferStore.getState()).toMatchObject({
      transfer: { errorCode: 'CONNECTION_FAILED' },
      progress: { block: { slot: 3 } },
    });
  });

  test.each([
    [
      'the machine’s programs',
      app => storePrograms(app.controller, 'SP-60', [createProgramFixture({ slot: 20 })]),
    ],
    ['the machine’s model', app => (app.controller.state.modelId = 105)],
    ['the set', app => app.repositories.sets.updateSet(SET.id, set => ({ ...set, programs: [] }))],
  ])('needs a new review after a change of %s', async (_description, applyChange) => {
    const app = await failAtProgram3();
    await applyChange(app);

    expect(await app.retryTransfer()).toMatchObject({ errorCode: 'REVISION_MISMATCH' });
  });
});
