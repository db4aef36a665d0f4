import { readFileSync } from 'fs';
import { decodeSetFile } from './decodeSetFile';

const HOTEL_TEXT = readFileSync('test/fixtures/hotel.washset', 'utf8');
const BATH_PATH = 'set.programs.0.baths.1';

/** Decodes the sample with one value replaced. An undefined value removes its key. */
function decodeWithValue(path: string, value: unknown) {
  const json = JSON.parse(HOTEL_TEXT);
  const keys = path.split('.');
  const lastKey = keys.pop()!;
  keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  return decodeSetFile(Buffer.from(JSON.stringify(json)));
}

function listKeyPaths(value: unknown, prefix: string): string[] {
  return Object.entries(typeof value === 'object' && value ? value : {}).flatMap(([key, child]) => [
    ...(Array.isArray(value) ? [] : [prefix + key]),
    ...listKeyPaths(child, `${prefix}${key}.`),
  ]);
}

describe('the reason for a refused value', () => {
  test.each([
    [
      'schemaVersion',
      2,
      'It comes from a newer Washwright (file version 2). Update the app to open it.',
    ],
    ['schemaVersion', 0, 'This app reads file version 1, not 0.'],
    ['schemaVersion', undefined, 'The file version is missing.'],
    ['set', undefined, 'The program set is missing.'],
    ['set.name', '  ', 'The set name must be text of 1 to 40 characters.'],
    ['set.siteNote', 'a'.repeat(201), 'The site note must be text of up to 200 characters.'],
    ['set.channelAssignments.4.channel', 2, 'Channel 2 is in the chemical list twice.'],
    ['set.channelAssignments.1.name', null, 'Chemical entry 2: the name is missing.'],
    [
      'set.programs',
      Array(31).fill(0),
      'The program list must be at most 30 programs long, not 31.',
    ],
    ['set.programs.2.slot', 2, 'Slot 2 is in the program list twice.'],
    [
      'set.programs.2.slot',
      31,
      'Program entry 3: the slot must be a whole number from 1 to 30, not 31.',
    ],
    [
      'set.programs.2.name',
      'a'.repeat(21),
      'Program 6: the name must be text of 1 to 20 characters.',
    ],
    ['set.programs.2.baths', [], 'Program 6: the bath list must be 1 to 12 baths long, not 0.'],
    [
      'set.programs.2.baths',
      Array(13).fill(0),
      'Program 6: the bath list must be 1 to 12 baths long, not 13.',
    ],
    ['set.programs.2.baths.0', null, 'Program 6, bath 1: the entry is missing.'],
    [
      'set.programs.2.baths.0.index',
      2,
      'Program 6: the baths are not listed in the order of their index numbers.',
    ],
    [
      'set.programs.2',
      { slot: 6, name: 'Ozone', rawRecord: 'not base64', modelCode: 'SP-60' },
      'Program 6: the view-only data must be 1 to 1,536 bytes in base64, not "not base64".',
    ],
  ])('names the cause for %s (case %#)', (path, value, reason) => {
    expect(decodeWithValue(path, value)).toEqual({ isValid: false, reason });
  });

  test.each([
    ['tempC', 95, 'the temperature must be a whole number from 0 to 90 °C, not 95'],
    ['levelPct', -1, 'the water level must be a whole number from 0 to 100%, not -1'],
    ['durationMin', 2.5, 'the bath time must be a whole number from 1 to 60 min, not 2.5'],
    ['rpmWash', 'fast', 'the wash speed must be a whole number of rpm, not "fast"'],
    ['fillType', 'warm', 'the fill type must be cold, hot, mixed or recirculate, not "warm"'],
    ['dosing.steps.1.channel', 2, 'channel 2 is in the dose list twice'],
    ['dosing.steps', Array(9).fill(0), 'the dose list must be at most 8 doses long, not 9'],
  ])('names the program, the bath and the limits of %s', (path, value, cause) => {
    expect(decodeWithValue(`${BATH_PATH}.${path}`, value)).toEqual({
      isValid: false,
      reason: `Program 1, bath 2: ${cause}.`,
    });
  });

  test('names the dose of an out-of-range dosing time', () => {
    expect(decodeWithValue(`${BATH_PATH}.dosing.steps.1.durationSec`, 601)).toEqual({
      isValid: false,
      reason:
        'Program 1, bath 2, dose 2: the dosing time must be a whole number from 1 to 600 s, not 601.',
    });
  });

  test('names any missing key by its label, so that no default replaces it', () => {
    const paths = listKeyPaths(JSON.parse(HOTEL_TEXT).set, 'set.');

    expect(paths).toContain(`${BATH_PATH}.dosing.steps.0.enabled`);
    for (const path of paths) {
      expect({ path, ...decodeWithValue(path, undefined) }).toEqual({
        path,
        isValid: false,
        reason: expect.stringMatching(/the (?!entry)[a-z/ ]+ is missing\.$/i),
      });
    }
  });
});
