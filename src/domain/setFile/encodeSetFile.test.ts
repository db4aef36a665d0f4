import { readFileSync } from 'fs';
import fc from 'fast-check';
import {
  createValidProgramArbitrary,
  setContentArbitrary,
} from '../../../test/support/arbitraries';
import {
  createBathsFixture,
  createSeriesDosing,
  createSetFixture,
  SP_60,
} from '../../../test/support/fixtures';
import { CHANNELS, SLOTS } from '../limits';
import { createProgramSet } from '../programSet';
import { decodeSetFile } from './decodeSetFile';
import { encodeSetFile } from './encodeSetFile';

describe('encodeSetFile', () => {
  test('reproduces the sample file from a stored set, without ids, timestamps or validity', () => {
    const expectedText = readFileSync('test/fixtures/hotel.washset', 'utf8');
    const set = createProgramSet(JSON.parse(expectedText).set, 'local');

    expect(Buffer.from(encodeSetFile(set)).toString()).toBe(expectedText);
  });

  test('export then import loses no field', () => {
    fc.assert(
      fc.property(setContentArbitrary, content => {
        expect(decodeSetFile(encodeSetFile(content))).toEqual({
          isValid: true,
          content,
          unknownModelCode: null,
          clampedSpeeds: [],
        });
      }),
      { seed: 1 }
    );
  });

  test('a valid program is still valid after export and import', () => {
    fc.assert(
      fc.property(createValidProgramArbitrary(SP_60), program => {
        const result = decodeSetFile(encodeSetFile(createSetFixture({ programs: [program] })));

        expect(result.isValid && createProgramSet(result.content, 'imported')).toMatchObject({
          programs: [{ valid: true }],
        });
      }),
      { seed: 1, numRuns: 50 }
    );
  });

  test('the largest set stays within the import size limit', () => {
    const name = '🧺'.repeat(20);
    const bath = { name, dosing: createSeriesDosing(CHANNELS, 600) };
    const baths = createBathsFixture(...Array(12).fill(bath));
    const set = createSetFixture({ programs: SLOTS.map(slot => ({ slot, name, baths })) });

    expect(decodeSetFile(encodeSetFile(set)).isValid).toBe(true);
  });
});
