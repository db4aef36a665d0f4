import {
  createBathsFixture,
  createProgramFixture,
  createSetFixture,
  createSpin,
  HE_110,
  SP_60,
  VIEW_ONLY_PROGRAM,
} from '../../test/support/fixtures';
import { changeSetModel, copySetForModel, previewModelChange } from './modelChange';
import { listBaths } from './program';
import { revalidatePrograms, type ProgramSet } from './programSet';

const KEEP_SPINS = { shouldRaiseSpins: false };

function createSetWithSpins(modelCode: string, ...spinRpms: number[]) {
  return createSetFixture({
    modelCode,
    programs: [createProgramFixture({ baths: createBathsFixture(...spinRpms.map(createSpin)) })],
  });
}

function listSpinRpms(set: ProgramSet) {
  return listBaths(set.programs).map(bath => bath.spinRpm);
}

test('a slower model clamps only the speeds above its maximum', () => {
  expect(
    listSpinRpms(changeSetModel(createSetWithSpins('SP-60', 300, 500), HE_110, KEEP_SPINS))
  ).toEqual([300, 400]);
});

test('the preview lists each clamped speed with its program and bath', () => {
  expect(previewModelChange(createSetWithSpins('SP-60', 300, 500), HE_110).clampedSpeeds).toEqual([
    {
      slot: 1,
      programName: 'Program 1',
      bathIndex: 1,
      bathName: 'Wash',
      field: 'spinRpm',
      oldRpm: 500,
      newRpm: 400,
    },
  ]);
});

test('a faster model keeps every speed by default', () => {
  expect(
    listSpinRpms(changeSetModel(createSetWithSpins('HE-110', 300, 400), SP_60, KEEP_SPINS))
  ).toEqual([300, 400]);
});

test('shouldRaiseSpins raises only the spins at the old maximum', () => {
  expect(
    listSpinRpms(
      changeSetModel(createSetWithSpins('HE-110', 300, 400), SP_60, { shouldRaiseSpins: true })
    )
  ).toEqual([300, 1000]);
});

test('a view-only program is invalid on another model', () => {
  const set = createSetFixture({ programs: [VIEW_ONLY_PROGRAM] });

  expect(revalidatePrograms(changeSetModel(set, HE_110, KEEP_SPINS), set).programs[0].valid).toBe(
    false
  );
});

test('a copy for another model keeps its name within 40 characters', () => {
  const set = createSetFixture({ name: 'A'.repeat(40) });

  expect(copySetForModel(set, HE_110, KEEP_SPINS).name).toBe(`${'A'.repeat(31)} (HE-110)`);
});
