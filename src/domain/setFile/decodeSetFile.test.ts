import { readFileSync } from 'fs';
import { createBathFixture, createProgramFixture } from '../../../test/support/fixtures';
import type { Bath } from '../bath';
import { createProgramSet } from '../programSet';
import { decodeSetFile } from './decodeSetFile';

const HOTEL_TEXT = readFileSync('test/fixtures/hotel.washset', 'utf8');
const HOTEL_JSON = JSON.parse(HOTEL_TEXT);
const HOTEL_RESULT = {
  isValid: true,
  content: HOTEL_JSON.set,
  unknownModelCode: null,
  clampedSpeeds: [],
};

function decodeWithSetFields(fields: object) {
  const json = { ...HOTEL_JSON, set: { ...HOTEL_JSON.set, ...fields } };
  return decodeSetFile(Buffer.from(JSON.stringify(json)));
}

function decodeWithBaths(baths: Partial<Bath>[], modelCode = 'SP-60') {
  const program = createProgramFixture({ baths: baths.map(createBathFixture) });
  return decodeWithSetFields({ modelCode, programs: [program] });
}

/** Serialises the sample with the entries of each object transformed. */
function serializeWithEntries(transform: (entries: [string, unknown][]) => [string, unknown][]) {
  return JSON.stringify(HOTEL_JSON, (_, value) =>
    typeof value === 'object' && value && !Array.isArray(value)
      ? Object.fromEntries(transform(Object.entries(value)))
      : value
  );
}

function padToByteCount(byteCount: number) {
  const bytes = Buffer.alloc(byteCount, ' ');
  bytes.write(HOTEL_TEXT);
  return bytes;
}

describe('decodeSetFile imports the sample', () => {
  test.each([
    ['as it is', Buffer.from(HOTEL_TEXT)],
    ['as UTF-8 with a byte-order mark', Buffer.from(`\ufeff${HOTEL_TEXT}`)],
    ['as UTF-16LE', Buffer.from(`\ufeff${HOTEL_TEXT}`, 'utf16le')],
    ['as UTF-16BE', Buffer.from(`\ufeff${HOTEL_TEXT}`, 'utf16le').swap16()],
    ['with CRLF', Buffer.from(HOTEL_TEXT.replaceAll('\n', '\r\n'))],
    ['without indentation', Buffer.from(JSON.stringify(HOTEL_JSON))],
    ['with tab indentation', Buffer.from(JSON.stringify(HOTEL_JSON, null, '\t'))],
    ['with reversed keys', Buffer.from(serializeWithEntries(entries => entries.reverse()))],
    ['with extra keys', Buffer.from(serializeWithEntries(entries => [...entries, ['id', 7]]))],
    ['with spaces around a name', Buffer.from(HOTEL_TEXT.replace('"Towels"', '" Towels "'))],
    ['padded to exactly 2 MB', padToByteCount(2_097_152)],
  ])('%s', (_, bytes) => {
    expect(decodeSetFile(bytes)).toEqual(HOTEL_RESULT);
  });
});

describe('decodeSetFile refuses', () => {
  test.each([
    ['plain text', Buffer.from('Towels, 60 °C')],
    ['binary data', Buffer.from([0xff, 0xd8, 0xff, 0xe0])],
    ['JSON of another format', Buffer.from('{"format":"other","schemaVersion":1}')],
    ['JSON null', Buffer.from('null')],
  ])('%s', (_, bytes) => {
    expect(decodeSetFile(bytes)).toEqual({
      isValid: false,
      reason: 'It is not a Washwright program set.',
    });
  });

  test.each([
    ['an empty file', Buffer.alloc(0), 'The file is empty.'],
    ['a truncated file', Buffer.from(HOTEL_TEXT.slice(0, 3000)), 'cut short or damaged'],
    ['a file one byte over 2 MB', padToByteCount(2_097_153), 'larger than 2 MB'],
    ['invalid UTF-8', Buffer.from(HOTEL_TEXT.replace('–', '-'), 'latin1'), 'not saved as UTF-8'],
  ])('%s', (_, bytes, cause) => {
    expect(decodeSetFile(bytes)).toEqual({
      isValid: false,
      reason: expect.stringContaining(cause),
    });
  });
});

describe('decodeSetFile', () => {
  test('imports an unknown model as no model and reports its code', () => {
    expect(decodeWithSetFields({ modelCode: 'ZX-9' })).toMatchObject({
      content: { modelCode: null },
      unknownModelCode: 'ZX-9',
    });
  });

  test.each([
    ['SP-60', 1000],
    ['ZX-9', 1050],
  ])('clamps 1200 rpm on model %s to %i and reports it', (modelCode, expectedRpm) => {
    const bath = { drainType: 'spinHigh', spinRpm: 1200, spinDurationMin: 4 } as const;

    expect(decodeWithBaths([bath], modelCode)).toMatchObject({
      content: { programs: [{ baths: [{ spinRpm: expectedRpm }] }] },
      clampedSpeeds: [{ oldRpm: 1200, newRpm: expectedRpm }],
    });
  });

  test('sorts programs by slot', () => {
    const programs = [createProgramFixture({ slot: 9 }), createProgramFixture({ slot: 4 })];

    expect(decodeWithSetFields({ programs })).toMatchObject({
      content: { programs: [{ slot: 4 }, { slot: 9 }] },
    });
  });

  test('renumbers bath indexes that repeat or have gaps', () => {
    expect(decodeWithBaths([{ index: 1 }, { index: 1 }, { index: 5 }])).toMatchObject({
      content: { programs: [{ baths: [{ index: 0 }, { index: 1 }, { index: 2 }] }] },
    });
  });

  test('clears the spin fields of a drain that does not spin', () => {
    expect(decodeWithBaths([{ spinRpm: 1200, spinDurationMin: 4 }])).toMatchObject({
      content: { programs: [{ baths: [{ spinRpm: null, spinDurationMin: null }] }] },
      clampedSpeeds: [],
    });
  });

  test('imports an in-range program that fails validation as invalid', () => {
    const result = decodeWithBaths([{ levelPct: 0, tempC: 60 }]);

    expect(result.isValid && createProgramSet(result.content, 'imported')).toMatchObject({
      programs: [{ valid: false }],
    });
  });
});
