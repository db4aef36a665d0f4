import { listIntegers } from '@/domain/limits';
import { generateMaximumSet } from '../../../dev/samples/generateSets';
import { createController } from '../../../dev/samples/sampleMachines';
import { connectStores } from '../../../test/support/connectStores';
import { createProgramsFixture, createSetFixture } from '../../../test/support/fixtures';
import { dumpMemory } from '../../../test/support/testPhone';
import { installVirtualClock } from '../../../test/support/virtualClock';

installVirtualClock();

const SEED = 7;
// Four baths make a record of two blocks.
const NEW_PROGRAMS = generateMaximumSet(SEED)
  .programs.slice(0, 5)
  .map(program => ({ ...program, baths: program.baths.slice(0, 4) }));
const OLD_PROGRAMS = createProgramsFixture(3);
const OLD_MEMORY = dumpMemory(createController('SP-60', OLD_PROGRAMS));
const NEW_MEMORY = dumpMemory(createController('SP-60', NEW_PROGRAMS));

// Ten blocks sent, the commit, ten blocks read back, and the directory.
const WRITE_FRAME_COUNT = 22;
// Four status requests, ten blocks, and the directory.
const READ_FRAME_COUNT = 15;

/** What the controller may hold for each outcome that the app reports. */
const ALLOWED_MEMORY = {
  done: [NEW_MEMORY],
  new: [NEW_MEMORY],
  old: [OLD_MEMORY],
  unknown: [OLD_MEMORY, NEW_MEMORY],
};

/** A persistent fault also hits every later frame, so the retry of a request fails too. */
const FAULTS = [
  { type: 'cancel', isPersistent: false },
  ...['disconnect', 'disconnectBeforeResponse', 'powerLoss'].map(type => ({
    type,
    isPersistent: false,
  })),
  ...['dropResponse', 'corruptRequest', 'corruptResponse'].flatMap(type => [
    { type, isPersistent: false },
    { type, isPersistent: true },
  ]),
];

function scheduleFault({ controller, transferStore }, { type, isPersistent }, frameIndex: number) {
  if (type === 'cancel') {
    controller.onRequest = request =>
      request.requestIndex === frameIndex && transferStore.getState().cancelTransfer();
  } else {
    controller.injectFault(type, request => request.requestIndex >= frameIndex, { isPersistent });
  }
}

function removeFaults({ controller }) {
  controller.onRequest = null;
  controller.clearFaults();
}

async function connectForWrite() {
  const set = createSetFixture({ programs: NEW_PROGRAMS });
  return {
    set,
    ...(await connectStores({
      sets: [set],
      controllers: [createController('SP-60', OLD_PROGRAMS)],
    })),
  };
}

async function connectForRead() {
  const set = createSetFixture({ programs: OLD_PROGRAMS });
  return {
    set,
    ...(await connectStores({
      sets: [set],
      controllers: [createController('SP-60', NEW_PROGRAMS)],
    })),
  };
}

test('the sweep covers every frame of an undisturbed write', async () => {
  const app = await connectForWrite();

  await app.writeSet(app.set);

  expect(app.controller.requests).toHaveLength(WRITE_FRAME_COUNT);
});

test('the sweep covers every frame of an undisturbed read', async () => {
  const app = await connectForRead();

  await app.readMemory(app.set);

  expect(app.controller.requests).toHaveLength(READ_FRAME_COUNT);
});

describe.each(FAULTS)('$type, isPersistent=$isPersistent', fault => {
  describe.each(listIntegers({ min: 0, max: WRITE_FRAME_COUNT - 1 }))(
    'at frame %i of a write',
    frameIndex => {
      test('the controller holds all old or all new programs, as the app reports', async () => {
        const app = await connectForWrite();
        scheduleFault(app, fault, frameIndex);

        const transfer = await app.writeSet(app.set);

        const outcome =
          transfer.status === 'done' ? 'done' : transfer.job.procedure.getMemoryState();
        expect(ALLOWED_MEMORY[outcome]).toContainEqual(dumpMemory(app.controller));
      });

      test('a retry ends with the bytes of an undisturbed write', async () => {
        const app = await connectForWrite();
        scheduleFault(app, fault, frameIndex);
        const firstAttempt = await app.writeSet(app.set);
        removeFaults(app);

        const lastAttempt =
          firstAttempt.status === 'failed' ? await app.retryTransfer() : firstAttempt;

        expect(lastAttempt.status).toBe('done');
        expect(dumpMemory(app.controller)).toEqual(NEW_MEMORY);
      });
    }
  );

  test.each(listIntegers({ min: 0, max: READ_FRAME_COUNT - 1 }))(
    'at frame %i of a read, the set changes only if the read completes',
    async frameIndex => {
      const app = await connectForRead();
      scheduleFault(app, fault, frameIndex);

      const transfer = await app.readMemory(app.set);

      const [storedSet] = await app.readStoredSets();
      expect(dumpMemory(createController('SP-60', storedSet.programs))).toEqual(
        transfer.status === 'done' ? NEW_MEMORY : OLD_MEMORY
      );
    }
  );
});
