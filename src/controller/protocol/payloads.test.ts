import { fromHex, toHex } from '@exodus/bytes/hex.js';
import { ByteReader } from './bytes';
import {
  decodeCounters,
  decodeDirectory,
  decodeHandshake,
  decodeParams,
  encodeDirectory,
  encodeParams,
} from './payloads';

function createReader(hex: string) {
  return new ByteReader(fromHex(hex.replaceAll(' ', '')));
}

test('decodes a handshake', () => {
  expect(decodeHandshake(createReader('57574c43 01 0192 00 01 00f4 08'))).toEqual({
    modelId: 402,
    isRunning: false,
    isBatteryFree: true,
    maxPacketLength: 244,
    maxRequestsInFlight: 8,
  });
});

test.each([
  ['another version', '57574c43 02 0192 00 01 00f4 08'],
  ['no requests in flight', '57574c43 01 0192 00 01 00f4 00'],
  ['a missing field', '57574c43 01 0192'],
])('rejects a handshake with %s', (_description, hex) => {
  expect(() => decodeHandshake(createReader(hex))).toThrow(RangeError);
});

test('encodes a directory', () => {
  expect(
    toHex(encodeDirectory({ revision: 258, entries: [{ slot: 3, length: 598, crc: 0xdeadbeef }] }))
  ).toBe('00000102030256deadbeef');
});

test.each([
  ['slot 31', '00000001 1f 0010 00000001'],
  ['a repeated slot', '00000001 02 0010 00000001 02 0010 00000001'],
  ['a record longer than a slot', '00000001 01 0601 00000001'],
])('rejects a directory with %s', (_description, hex) => {
  expect(() => decodeDirectory(createReader(hex))).toThrow(RangeError);
});

test('decodes counters', () => {
  expect(decodeCounters(createReader('000047e2 0000268f 000001b8'))).toEqual({
    programsRun: 18402,
    workingHours: 9871,
    sinceService: 440,
  });
});

test('encodes parameters', () => {
  expect(
    toHex(
      encodeParams({
        tempRegMode: 'proportional',
        hysteresisC: 3,
        serviceInterval: 500,
        language: 'NL',
      })
    )
  ).toBe('010301f404');
});

test('rejects parameters with an unknown language', () => {
  expect(() => decodeParams(createReader('00 03 01f4 06'))).toThrow('language');
});
