import fc from 'fast-check';
import { MACHINE_MODELS } from '@/domain/machineModels';
import { isEditable, isViewOnly } from '@/domain/program';
import { createValidProgramArbitrary } from '../../../test/support/arbitraries';
import {
  createBathsFixture,
  createParallelDosing,
  createProgramFixture,
  createSeriesDosing,
  HE_110,
  SP_60,
  VIEW_ONLY_PROGRAM,
} from '../../../test/support/fixtures';
import { convertToEditable, decodeProgram } from './decodeProgram';
import { encodeProgram } from './encodeProgram';
import { parseRecord } from './parseRecord';

const PROGRAM = createProgramFixture({
  name: 'Thé',
  baths: createBathsFixture({
    name: 'W',
    fillType: 'hot',
    levelPct: 35,
    tempC: 45,
    agitationId: 'heavy',
    rpmWash: 40,
    durationMin: 9,
    drainType: 'spinHigh',
    spinRpm: 500,
    spinDurationMin: 4,
    dosing: createSeriesDosing([2, 1], 260),
  }),
});

// Calculated from docs/protocol.md for the SP-60.
const RECORD = Uint8Array.from([
  ...[4, 0x54, 0x68, 0xc3, 0xa9], // "Thé"
  1, // bath count
  ...[1, 0x57], // "W"
  1, // hot
  12, // round(35 / 100 × 34)
  45, // °C
  2, // heavy
  10, // round(40 / 1000 × 255)
  9, // min
  2, // spinHigh
  128, // round(500 / 1000 × 255)
  4, // min
  ...[1, 2], // series, two doses
  ...[0x21, 0x04], // channel 2, 260 s
  ...[0x11, 0x04], // channel 1, 260 s
]);
const FILL_OFFSET = 8;
const LEVEL_OFFSET = 9;

function encodeDosing(dosing) {
  return encodeProgram(createProgramFixture({ baths: createBathsFixture({ dosing }) }), SP_60);
}

test('encodes the byte fixture', () => {
  expect(encodeProgram(PROGRAM, SP_60)).toEqual(RECORD);
});

test('decodes the byte fixture', () => {
  expect(decodeProgram({ slot: 1, record: RECORD }, SP_60)).toEqual(PROGRAM);
});

test.each(MACHINE_MODELS)(
  'any valid program on $code decodes as editable and encodes alike',
  model => {
    fc.assert(
      fc.property(createValidProgramArbitrary(model), program => {
        const record = encodeProgram(program, model);
        const decodedProgram = decodeProgram({ slot: program.slot, record }, model);
        expect(isEditable(decodedProgram)).toBe(true);
        expect(encodeProgram(decodedProgram, model).join()).toBe(record.join());
      }),
      { seed: 1, numRuns: 20 }
    );
  }
);

test.each(MACHINE_MODELS)(
  'a record with any byte changed encodes back verbatim on $code',
  model => {
    fc.assert(
      fc.property(fc.nat(RECORD.length - 1), fc.nat(255), (offset, byte) => {
        const record = RECORD.with(offset, byte);
        expect([...encodeProgram(decodeProgram({ slot: 1, record }, model), model)]).toEqual([
          ...record,
        ]);
      }),
      { seed: 1 }
    );
  }
);

test('the longest program takes 1378 bytes of its 1536-byte slot', () => {
  const name = '🧺'.repeat(20);
  const baths = createBathsFixture(
    ...Array(12).fill({ name, dosing: createSeriesDosing([1, 2, 3, 4, 5, 6, 7, 8]) })
  );

  expect(encodeProgram({ slot: 1, name, baths }, SP_60)).toHaveLength(1378);
});

test('the order of parallel channels does not affect the record', () => {
  expect(encodeDosing(createParallelDosing([5, 4], 10))).toEqual(
    encodeDosing(createParallelDosing([4, 5], 10))
  );
});

test('the dosing mode does not affect the record if no channel is on', () => {
  expect(encodeDosing(createSeriesDosing([]))).toEqual(encodeDosing(createParallelDosing([], 30)));
});

test.each([
  ['an unknown phase code', RECORD.with(FILL_OFFSET, 7)],
  ['a level out of range', RECORD.with(LEVEL_OFFSET, 200)],
  ['heating without water', RECORD.with(LEVEL_OFFSET, 0)],
  ['a trailing byte', Uint8Array.of(...RECORD, 0)],
  ['a missing byte', RECORD.subarray(0, -1)],
])('a record with %s is view-only', (_description, record) => {
  expect(isViewOnly(decodeProgram({ slot: 1, record }, SP_60))).toBe(true);
});

test('an unknown phase code is parsed as its raw value', () => {
  expect(parseRecord(RECORD.with(FILL_OFFSET, 7), SP_60).baths).toMatchObject([
    { fillType: 7, tempC: 45 },
  ]);
});

test('a record whose fields are all in range converts to an editable copy', () => {
  expect(convertToEditable(parseRecord(Uint8Array.of(...RECORD, 0), SP_60), 1)).toEqual(PROGRAM);
});

test('a record with an unknown code has no editable copy', () => {
  expect(convertToEditable(parseRecord(RECORD.with(FILL_OFFSET, 7), SP_60), 1)).toBeNull();
});

test('a view-only program is never encoded for another model', () => {
  expect(() => encodeProgram(VIEW_ONLY_PROGRAM, HE_110)).toThrow('modelCode=SP-60');
});
