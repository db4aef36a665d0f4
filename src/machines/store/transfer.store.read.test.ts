import { COMMON_CHANNEL_ASSIGNMENTS } from '@/domain/channelAssignment';
import { MACHINE_MODELS } from '@/domain/machineModels';
import { createController, createSampleControllers } from '../../../dev/samples/sampleMachines';
import { createSamplePrograms } from '../../../dev/samples/sampleSets';
import { connectStores } from '../../../test/support/connectStores';
import { createProgramsFixture, createSetFixture } from '../../../test/support/fixtures';
import { dumpMemory, listRequestedSlots } from '../../../test/support/testPhone';
import { installVirtualClock } from '../../../test/support/virtualClock';

installVirtualClock();

const SET = createSetFixture({
  siteNote: 'Basement',
  channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
  programs: createProgramsFixture(5),
});
const RECORD_WITH_UNKNOWN_CODE = createSampleControllers()[1].memory.getRecord(3);

function connectToFourPrograms(modelCode = 'SP-60') {
  return connectStores({
    sets: [SET],
    controllers: [createController(modelCode, createProgramsFixture(4))],
  });
}

test.each(MACHINE_MODELS)(
  'reading a $code and writing to an empty one gives identical bytes',
  async ({ code }) => {
    const source = createController(code, createSamplePrograms(code));
    source.memory.setRecord(20, RECORD_WITH_UNKNOWN_CODE);
    source.memory.setRecord(30, new Uint8Array(1536).fill(0xff));
    const { result } = await (await connectStores({ controllers: [source] })).readMemory();
    const target = await connectStores({
      sets: [result.set],
      controllers: [createController(code)],
    });

    await target.writeSet((await target.readStoredSets())[0]);

    expect(dumpMemory(target.controller)).toEqual(dumpMemory(source));
  }
);

test('overwriting replaces the model and programs, and keeps the name, site note and chemicals', async () => {
  const app = await connectToFourPrograms('HE-110');

  await app.readMemory(SET);

  expect(await app.readStoredSets()).toMatchObject([
    {
      name: 'Hotel',
      siteNote: 'Basement',
      channelAssignments: COMMON_CHANNEL_ASSIGNMENTS,
      modelCode: 'HE-110',
      programs: { length: 4 },
    },
  ]);
});

test('an empty controller never overwrites a set', async () => {
  const app = await connectStores({ sets: [SET] });

  await app.readMemory(SET);

  expect(await app.readStoredSets()).toEqual([SET]);
});

test('a new set takes its chemicals from the set last written to the device', async () => {
  const app = await connectStores({ sets: [SET] });
  await app.writeSet(SET);

  const { result } = await app.readMemory();

  expect(result.set.channelAssignments).toEqual(COMMON_CHANNEL_ASSIGNMENTS);
});

test('a retry reads only from the program that failed', async () => {
  const app = await connectToFourPrograms();
  app.controller.injectFault('disconnect', request => request.slot === 3);
  await app.readMemory();

  await app.retryTransfer();

  expect(listRequestedSlots(app.controller, 'readBlock')).toEqual([3, 4]);
});

test('fails if a program that was already read changes during the read', async () => {
  const app = await connectToFourPrograms();
  app.controller.onRequest = request =>
    request.slot === 4 && app.controller.memory.setRecord(1, RECORD_WITH_UNKNOWN_CODE);

  expect(await app.readMemory()).toMatchObject({
    status: 'failed',
    errorCode: 'REVISION_MISMATCH',
  });
});

test('fails if the set cannot be stored', async () => {
  const app = await connectToFourPrograms();
  app.services.storage.shouldFail = call => call.isWrite;

  expect(await app.readMemory()).toMatchObject({ status: 'failed', errorCode: 'SAVE_FAILED' });
});
