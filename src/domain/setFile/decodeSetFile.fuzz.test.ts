import { readFileSync } from 'fs';
import fc from 'fast-check';
import { createProgramSet, programSetSchema } from '../programSet';
import { decodeSetFile } from './decodeSetFile';

const HOTEL_JSON = JSON.parse(readFileSync('test/fixtures/hotel.washset', 'utf8'));
const HOTEL_BYTES = Buffer.from(JSON.stringify(HOTEL_JSON));

/** Returns "refused" or "imported", or the offending reason or schema error. */
function classifyOutcome(bytes: Uint8Array) {
  const result = decodeSetFile(bytes);
  if (!result.isValid) {
    const isOneSentence = /^[A-Z].{10,200}\.$/.test(result.reason);
    return isOneSentence && !/undefined|\[object/.test(result.reason) ? 'refused' : result.reason;
  }
  const set = createProgramSet(result.content, 'imported');
  return programSetSchema.safeParse(set).error?.message ?? 'imported';
}

/** Serialises the sample with one node, counted in document order, replaced. */
function replaceNode(nodeIndex: number, replacement: unknown) {
  let visitedCount = 0;
  return Buffer.from(
    JSON.stringify(HOTEL_JSON, (_, value) => (visitedCount++ === nodeIndex ? replacement : value))
  );
}

describe('decodeSetFile on a corrupt file', () => {
  test('refuses a file truncated at any offset', () => {
    const outcomes = Array.from(HOTEL_BYTES.keys(), offset =>
      classifyOutcome(HOTEL_BYTES.subarray(0, offset))
    );

    expect(new Set(outcomes)).toEqual(new Set(['refused']));
  });

  test('a mutated byte gives a refusal or a schema-valid set', () => {
    const mutationArbitrary = fc.tuple(fc.nat(HOTEL_BYTES.length - 1), fc.nat(255));

    const outcomes = fc
      .sample(mutationArbitrary, { seed: 1, numRuns: 1500 })
      .map(([offset, byte]) => Buffer.from(HOTEL_BYTES).fill(byte, offset, offset + 1))
      .map(classifyOutcome);

    expect(new Set(outcomes)).toEqual(new Set(['refused', 'imported']));
  });

  test('a mutated JSON value gives a refusal or a schema-valid set', () => {
    const valueArbitrary = fc.oneof(fc.jsonValue(), fc.integer({ min: -2, max: 1300 }), fc.nat(12));

    const outcomes = fc
      .sample(fc.tuple(fc.nat(250), valueArbitrary), { seed: 1, numRuns: 500 })
      .map(([nodeIndex, value]) => replaceNode(nodeIndex, value))
      .map(classifyOutcome);

    expect(new Set(outcomes)).toEqual(new Set(['refused', 'imported']));
  });
});
