import fc from 'fast-check';
import {
  AGITATION_IDS,
  DRAIN_TYPES,
  FILL_TYPES,
  clearUnusedSpinFields,
  reindexBaths,
  type Bath,
} from '@/domain/bath';
import { CHEMICAL_TYPES } from '@/domain/channelAssignment';
import { DOSING_MODES } from '@/domain/dosing';
import {
  CHANNEL_COUNT,
  MAX_BATH_COUNT,
  MAX_NAME_LENGTH,
  MAX_RECORD_LENGTH,
  MAX_SET_NAME_LENGTH,
  MAX_SITE_NOTE_LENGTH,
  RANGES,
} from '@/domain/limits';
import { getRpmRange, MACHINE_MODELS, type MachineModel } from '@/domain/machineModels';
import type { EditableContent } from '@/domain/program';
import { sortBySlot, type SetContent } from '@/domain/programSet';
import { validateBath } from '@/domain/validation/validateBath';
import { isError } from '@/domain/validation/validationIssue';

const modelArbitrary = fc.constantFrom(...MACHINE_MODELS);

/** Trimmed text: printable ASCII, or any Unicode code points. */
function createTextArbitrary(maxLength: number) {
  return fc
    .constantFrom('grapheme-ascii', 'binary')
    .chain(unit => fc.string({ unit, maxLength, size: 'max' }))
    .map(text => text.trim());
}

function createNameArbitrary(maxLength = MAX_NAME_LENGTH) {
  return createTextArbitrary(maxLength).filter(name => name !== '');
}

const doseStepArbitrary = fc.record({
  channel: fc.integer(RANGES.channel),
  durationSec: fc.integer(RANGES.durationSec),
  enabled: fc.boolean(),
});

const dosingArbitrary = fc.record(
  {
    mode: fc.constantFrom(...DOSING_MODES),
    parallelSec: fc.integer(RANGES.parallelSec),
    steps: fc
      .uniqueArray(doseStepArbitrary, { selector: step => step.channel, maxLength: CHANNEL_COUNT })
      .map(steps => steps.map((step, index) => ({ ...step, order: index + 1 }))),
  },
  { noNullPrototype: true }
);

const channelAssignmentArbitrary = fc.record({
  channel: fc.integer(RANGES.channel),
  name: createNameArbitrary(),
  chemicalType: fc.constantFrom(...CHEMICAL_TYPES),
  flowRateMlPerMin: fc.option(fc.integer(RANGES.flowRateMlPerMin)),
});

const viewOnlyProgramArbitrary = fc.record({
  slot: fc.integer(RANGES.slot),
  name: createNameArbitrary(),
  rawRecord: fc
    .uint8Array({ minLength: 1, maxLength: MAX_RECORD_LENGTH, size: 'max' })
    .map(bytes => Buffer.from(bytes).toString('base64')),
  modelCode: modelArbitrary.map(model => model.code),
});

/** Each field is in range, but the bath may fail validation. */
function createBathArbitrary(model: MachineModel | null): fc.Arbitrary<Bath> {
  return fc
    .record({
      index: fc.constant(0),
      name: createNameArbitrary(),
      fillType: fc.constantFrom(...FILL_TYPES),
      levelPct: fc.integer(RANGES.levelPct),
      tempC: fc.integer(RANGES.tempC),
      agitationId: fc.constantFrom(...AGITATION_IDS),
      rpmWash: fc.integer(getRpmRange(model)),
      durationMin: fc.integer(RANGES.durationMin),
      dosing: dosingArbitrary,
      drainType: fc.constantFrom(...DRAIN_TYPES),
      spinRpm: fc.integer(getRpmRange(model)),
      spinDurationMin: fc.integer(RANGES.spinDurationMin),
    })
    .map(clearUnusedSpinFields);
}

function createProgramArbitrary(bathArbitrary: fc.Arbitrary<Bath>): fc.Arbitrary<EditableContent> {
  return fc.record(
    {
      slot: fc.integer(RANGES.slot),
      name: createNameArbitrary(),
      baths: fc.array(bathArbitrary, { minLength: 1, maxLength: MAX_BATH_COUNT }).map(reindexBaths),
    },
    { noNullPrototype: true }
  );
}

/** Programs that pass validation on the model, in a set without channel assignments. */
export function createValidProgramArbitrary(model: MachineModel): fc.Arbitrary<EditableContent> {
  return createProgramArbitrary(
    createBathArbitrary(model).filter(bath => !validateBath(bath, model).some(isError))
  );
}

/** Any set that the app can store, including invalid and view-only programs. */
export const setContentArbitrary: fc.Arbitrary<SetContent> = fc
  .option(modelArbitrary)
  .chain(model =>
    fc.record({
      name: createNameArbitrary(MAX_SET_NAME_LENGTH),
      siteNote: createTextArbitrary(MAX_SITE_NOTE_LENGTH),
      modelCode: fc.constant(model?.code ?? null),
      channelAssignments: fc.uniqueArray(channelAssignmentArbitrary, {
        selector: assignment => assignment.channel,
        maxLength: CHANNEL_COUNT,
      }),
      programs: fc
        .uniqueArray(
          fc.oneof(createProgramArbitrary(createBathArbitrary(model)), viewOnlyProgramArbitrary),
          { selector: program => program.slot }
        )
        .map(sortBySlot),
    })
  );
