import { reindexBaths, type Bath } from '@/domain/bath';
import type { Dosing } from '@/domain/dosing';
import { findModelByCode } from '@/domain/machineModels';
import type { EditableContent } from '@/domain/program';
import { createProgramSet, type SetContent } from '@/domain/programSet';

/** maxRpm 1000, levelRawMax 34 */
export const SP_60 = findModelByCode('SP-60')!;
/** maxRpm 400, levelRawMax 53 */
export const HE_110 = findModelByCode('HE-110')!;

export function createBathFixture(overrides: Partial<Bath> = {}): Bath {
  return {
    index: 0,
    name: 'Wash',
    fillType: 'mixed',
    levelPct: 50,
    tempC: 40,
    agitationId: 'normal',
    rpmWash: 40,
    durationMin: 5,
    dosing: { mode: 'parallel', parallelSec: 0, steps: [] },
    drainType: 'normal',
    spinRpm: null,
    spinDurationMin: null,
    ...overrides,
  };
}

/** One bath per argument, indexed in order. */
export function createBathsFixture(...overrides: Partial<Bath>[]): Bath[] {
  return reindexBaths(overrides.map(createBathFixture));
}

/** Fires the channels in the given order, each for durationSec. */
export function createSeriesDosing(channels: number[], durationSec = 10): Dosing {
  const steps = channels.map((channel, index) => ({
    channel,
    order: index + 1,
    durationSec,
    enabled: true,
  }));
  return { mode: 'series', parallelSec: 0, steps };
}

export function createParallelDosing(channels: number[], parallelSec: number): Dosing {
  return { ...createSeriesDosing(channels), mode: 'parallel', parallelSec };
}

export function createProgramFixture(overrides: Partial<EditableContent> = {}): EditableContent {
  const slot = overrides.slot ?? 1;
  return { slot, name: `Program ${slot}`, baths: [createBathFixture()], ...overrides };
}

/** Programs named "Program 1" … in slots 1 to programCount. */
export function createProgramsFixture(programCount: number): EditableContent[] {
  return Array.from({ length: programCount }, (_, index) =>
    createProgramFixture({ slot: index + 1 })
  );
}

export function createSetFixture(overrides: Partial<SetContent> = {}) {
  return createProgramSet(
    {
      name: 'Hotel',
      siteNote: '',
      modelCode: 'SP-60',
      channelAssignments: [],
      programs: [],
      ...overrides,
    },
    'local'
  );
}

export function createSpin(spinRpm: number): Partial<Bath> {
  return { drainType: 'spinHigh', spinRpm, spinDurationMin: 5 };
}

/** Its record is the name "Odd" and a bath count of 0. */
export const VIEW_ONLY_PROGRAM = {
  slot: 1,
  name: 'Odd',
  rawRecord: 'A09kZAA=',
  modelCode: 'SP-60',
};
