import type { ProgramContent } from '@/domain/program';
import { createController } from '../../../dev/samples/sampleMachines';
import {
  createBathsFixture,
  createProgramFixture,
  createSetFixture,
  HE_110,
  SP_60,
  VIEW_ONLY_PROGRAM,
} from '../../../test/support/fixtures';
import { createWritePlan, eraseRetainedSlots, getCommitEntries } from './writePlan';

const PROGRAM = createProgramFixture();
const INVALID_PROGRAM = createProgramFixture({ baths: createBathsFixture({ levelPct: 0 }) });

function planWrite(machinePrograms: ProgramContent[], programs: ProgramContent[]) {
  return createWritePlan(
    createSetFixture({ programs }),
    SP_60,
    createController('SP-60', machinePrograms).memory.getDirectory()
  );
}

test.each([
  ['a program for an empty slot', 'added', [], [PROGRAM]],
  ['a program with other bytes', 'modified', [PROGRAM], [{ ...PROGRAM, name: 'Towels' }]],
  [
    'a speed that rounds to the stored raw value',
    'unchanged',
    [PROGRAM],
    [{ ...PROGRAM, baths: createBathsFixture({ rpmWash: 41 }) }],
  ],
  ['an invalid program', 'skipped', [PROGRAM], [INVALID_PROGRAM]],
  [
    'a view-only program of another model',
    'skipped',
    [],
    [{ ...VIEW_ONLY_PROGRAM, modelCode: 'HE-110' }],
  ],
  ['a slot that the set leaves empty', 'retained', [PROGRAM], []],
])('%s is %s', (_description, status, machinePrograms, programs) => {
  expect(planWrite(machinePrograms, programs).slots).toMatchObject([{ slot: 1, status }]);
});

test('erasing commits a retained slot with length 0', () => {
  expect(getCommitEntries(eraseRetainedSlots(planWrite([PROGRAM], [])))).toEqual([
    { slot: 1, length: 0, crc: 0 },
  ]);
});

test('erasing never touches a skipped slot', () => {
  expect(getCommitEntries(eraseRetainedSlots(planWrite([PROGRAM], [INVALID_PROGRAM])))).toEqual([]);
});

test('a set is never planned for a controller of another model', () => {
  expect(() => createWritePlan(createSetFixture(), HE_110, { revision: 0, entries: [] })).toThrow(
    'modelCode=SP-60'
  );
});
